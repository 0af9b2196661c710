import { memo } from 'react';
import { View as NativeView } from 'react-native';

import { Pill, placedAt, useCanvasFontPx } from '@/components/canvas/Pill';
import { useFormat } from '@/contexts/format';
import { usePlan, usePlanCanvas } from '@/hooks/usePlan';
import type { View } from '@/services/canvas/camera';
import { openView } from '@/services/canvas/canvas';
import { idsOf } from '@/services/collections';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { placeLabels } from '@/services/drawing/labels';
import type { Scene } from '@/services/drawing/scene';
import { nameOf } from '@/services/plan/describe';
import { handlesOf } from '@/services/plan/handles';
import { showsHandles } from '@/services/plan/hitTest';
import { groundOf } from '@/services/plan/selectors';

import { Handles, handleSpot } from './Handles';

/** What lies over the drawing: handles, and the names that make way for them. */
export const Annotations = memo(function Annotations({
  scene,
  view,
}: {
  readonly scene: Scene;
  readonly view: View;
}) {
  const format = useFormat();
  const catalogue = usePlan((state) => state.catalogue);
  const coveredPx = usePlanCanvas((state) => state.coveredPx);
  const ground = usePlan(groundOf);
  const handles = usePlan(showsHandles)
    ? handlesOf(scene.selected, openView({ ...view, coveredPx }), ground, scene.day)
    : [];
  const labels = placeLabels({
    plantings: scene.plantings,
    selection: idsOf(scene.selected),
    view,
    fontPx: useCanvasFontPx('tiny'),
    taken: handles.map((handle) => handleSpot(handle, view.camera)),
    textOf: (planting) => nameOf(format, { catalogue }, [planting]),
  });
  return (
    <>
      <Handles handles={handles} camera={view.camera} />
      {labels.map((label) => (
        <NativeView key={label.id} style={placedAt(label)}>
          <Pill text={label.text} variant="tiny" ground={PLAN_COLORS.label} />
        </NativeView>
      ))}
    </>
  );
});

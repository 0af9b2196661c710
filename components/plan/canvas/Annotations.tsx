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
import { nameOf } from '@/services/plan/describe';
import { handlesOf } from '@/services/plan/handles';
import { showsHandles } from '@/services/plan/hitTest';
import type { Scene } from '@/services/plan/scene';
import { groundOf } from '@/services/plan/selectors';
import type { PlanSymbol } from '@/services/plan/symbols';

import { Handles, handleSpot } from './Handles';
import { Symbols } from './Symbols';

interface Props {
  readonly scene: Scene;
  readonly symbols: readonly PlanSymbol[];
  readonly view: View;
}

/** What lies over the drawing: symbols, handles, and the names that make way for them. */
export const Annotations = memo(function Annotations({ scene, symbols, view }: Props) {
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
    ground,
    fontPx: useCanvasFontPx('tiny'),
    taken: [...symbols, ...handles.map((handle) => handleSpot(handle, view.camera))],
    textOf: (planting) => nameOf(format, { catalogue }, [planting]),
  });
  return (
    <>
      <Symbols symbols={symbols} />
      <Handles handles={handles} camera={view.camera} />
      {labels.map((label) => (
        <NativeView key={label.id} style={placedAt(label)}>
          <Pill text={label.text} variant="tiny" ground={PLAN_COLORS.label} />
        </NativeView>
      ))}
    </>
  );
});

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CameraLayer } from '@/components/canvas/CameraLayer';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { usePlanEditor } from '@/contexts/planEditor';
import { useDrawnView, type CameraOf } from '@/hooks/useDrawnView';
import { usePlan, usePlanCanvas } from '@/hooks/usePlan';
import { toScreen } from '@/services/canvas/camera';
import { previewOf } from '@/services/canvas/canvas';
import { idsOf } from '@/services/collections';
import { drawHatching, drawSelection } from '@/services/drawing/marks';
import { drawPlantings } from '@/services/drawing/plants';
import type { Planting } from '@/services/model/planting';
import { liftedOf, type Lifted, type Preview } from '@/services/plan/preview';
import { boundsOf } from '@/services/rules/footprint';

/** A move is shown by sliding this layer's camera, so the plantings are drawn once, where they were picked up. */
const carryingCamera: CameraOf<Preview> = (state) => {
  const preview = previewOf(state);
  return preview?.kind === 'move'
    ? { ...state.camera, ...toScreen(state.camera, preview.offset) }
    : state.camera;
};

/** Those of the plantings that `pick` finds in the live preview. The list changes only when its members do. */
function useThoseOf(plantings: readonly Planting[], pick: (lifted: Lifted) => readonly Planting[]) {
  return usePlanCanvas(
    useShallow((state) => {
      const lifted = liftedOf(previewOf(state));
      const ids = idsOf(lifted ? pick(lifted) : []);
      return plantings.filter(({ id }) => ids.has(id));
    }),
  );
}

export function LiftedPlantings({ plantings }: { readonly plantings: readonly Planting[] }) {
  const { canvas } = usePlanEditor();
  const catalogue = usePlan((state) => state.catalogue);
  const view = useDrawnView(
    canvas,
    useMemo(() => boundsOf(plantings), [plantings]),
    carryingCamera,
  );
  const hatched = useThoseOf(plantings, ({ misfits }) => misfits.map(({ planting }) => planting));

  const plants = useMemo(() => drawPlantings(plantings, catalogue, view), [plantings, catalogue, view]);
  const outlines = useMemo(() => drawSelection(plantings, view), [plantings, view]);
  return (
    <CameraLayer canvas={canvas} cameraOf={carryingCamera} drawn={view.camera}>
      <Drawing viewport={view.viewport}>
        <Inks inks={plants} />
        <Inks inks={drawHatching(hatched, view)} />
        <Inks inks={outlines} />
      </Drawing>
    </CameraLayer>
  );
}

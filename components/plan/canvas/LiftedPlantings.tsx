import { useMemo } from 'react';

import { CameraLayer } from '@/components/canvas/CameraLayer';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { OwnPlantPictures } from '@/components/canvas/OwnPlantPictures';
import { usePlanEditor } from '@/contexts/planEditor';
import { useDrawnView, type CameraOf } from '@/hooks/useDrawnView';
import { usePlan } from '@/hooks/usePlan';
import { toScreen, type View } from '@/services/canvas/camera';
import { previewOf } from '@/services/canvas/canvas';
import { drawVerdict } from '@/services/drawing/feedback';
import { drawSelection } from '@/services/drawing/marks';
import { drawPlantings } from '@/services/drawing/plants';
import type { Planting } from '@/services/model/planting';
import { liftedOf, type Preview } from '@/services/plan/preview';
import { boundsOf } from '@/services/rules/footprint';

import { useDragSample } from './DragSample';

/** A move is shown by sliding this layer's camera, so the plantings are drawn once, where they were picked up. */
const carryingCamera: CameraOf<Preview> = (state) => {
  const preview = previewOf(state);
  return preview?.kind === 'move'
    ? { ...state.camera, ...toScreen(state.camera, preview.offset) }
    : state.camera;
};

interface Props {
  readonly plantings: readonly Planting[];
}

/** How the plantings fare where they are now, drawn where they were picked up. */
function Verdict({ plantings, view }: Props & { readonly view: View }) {
  const lifted = liftedOf(previewOf(useDragSample()));
  return lifted && <Inks inks={drawVerdict(plantings, lifted, view)} />;
}

export function LiftedPlantings({ plantings }: Props) {
  const { canvas } = usePlanEditor();
  const catalogue = usePlan((state) => state.catalogue);
  const view = useDrawnView(
    canvas,
    useMemo(() => boundsOf(plantings), [plantings]),
    carryingCamera,
  );

  const plants = useMemo(() => drawPlantings(plantings, catalogue, view), [plantings, catalogue, view]);
  const outlines = useMemo(() => drawSelection(plantings, view), [plantings, view]);
  return (
    <CameraLayer canvas={canvas} cameraOf={carryingCamera} drawn={view.camera}>
      <Drawing viewport={view.viewport}>
        <Inks inks={plants} />
        <Verdict plantings={plantings} view={view} />
        <Inks inks={outlines} />
      </Drawing>
      <OwnPlantPictures plantings={plantings} view={view} />
    </CameraLayer>
  );
}

import { memo, useMemo } from 'react';

import { BedGround } from '@/components/canvas/BedGround';
import { CameraLayer } from '@/components/canvas/CameraLayer';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { OwnPlantPictures } from '@/components/canvas/OwnPlantPictures';
import { usePlanEditor } from '@/contexts/planEditor';
import { liveCamera, useDrawnView } from '@/hooks/useDrawnView';
import { usePlan } from '@/hooks/usePlan';
import { useRestingScene } from '@/hooks/useRestingScene';
import { drawPlantings } from '@/services/drawing/plants';
import { drawMarks } from '@/services/drawing/scene';
import { boxAround } from '@/services/geometry/box';
import { shownOutlineOf } from '@/services/plan/selectors';
import { placeSymbols } from '@/services/plan/symbols';

import { Annotations } from './Annotations';
import { BedMeasures } from './BedMeasures';

/** The bed and all that rests in it. It is drawn again after an edit, but not while a finger moves. */
export const StillLayer = memo(function StillLayer() {
  const { canvas } = usePlanEditor();
  const outline = usePlan(shownOutlineOf);
  const catalogue = usePlan((state) => state.catalogue);
  const scene = useRestingScene();
  const view = useDrawnView(
    canvas,
    useMemo(() => boxAround(outline), [outline]),
    liveCamera,
  );

  const { plantings, proposed, advice } = scene;
  const plants = useMemo(
    () => drawPlantings([...plantings, ...proposed], catalogue, view),
    [plantings, proposed, catalogue, view],
  );
  const symbols = useMemo(() => placeSymbols(advice, view), [advice, view]);
  const marks = useMemo(() => drawMarks(scene, symbols, view), [scene, symbols, view]);
  return (
    <CameraLayer canvas={canvas} cameraOf={liveCamera} drawn={view.camera}>
      <BedMeasures outline={outline} view={view} />
      <Drawing viewport={view.viewport}>
        <BedGround outline={outline} view={view} />
        <Inks inks={plants} />
        <Inks inks={marks} />
      </Drawing>
      <OwnPlantPictures plantings={plantings} view={view} />
      <Annotations scene={scene} symbols={symbols} view={view} />
    </CameraLayer>
  );
});

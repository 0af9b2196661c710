import { useMemo } from 'react';

import { BedGround } from '@/components/canvas/BedGround';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { useColors } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useCatalogue } from '@/hooks/useGarden';
import { useLiveOutline, useShape, useShapeView, useSideMarks } from '@/hooks/useShape';
import { drawHatching } from '@/services/drawing/marks';
import { drawCorners, drawSideMarks, drawSketch } from '@/services/drawing/outline';
import { drawPlantings } from '@/services/drawing/plants';
import type { Planting } from '@/services/model/planting';

export interface Planted {
  readonly plantings: readonly Planting[];
  /** Those that the outline on the screen no longer holds. */
  readonly leftOut: readonly Planting[];
}

export function ShapeCanvas({ planted }: { readonly planted?: Planted }) {
  const { units } = useFormat();
  const colors = useColors();
  const catalogue = useCatalogue();
  const view = useShapeView();
  const { vertices } = useLiveOutline(useShapeEditor());
  const isClosed = useShape((state) => state.isClosed);
  const marks = useSideMarks();
  const plantings = planted?.plantings;
  const plants = useMemo(() => drawPlantings(plantings ?? [], catalogue, view), [plantings, catalogue, view]);
  return (
    <Drawing viewport={view.viewport}>
      {isClosed ? (
        <BedGround outline={vertices} view={view} />
      ) : (
        <Inks inks={drawSketch(vertices, view, units, colors.line)} />
      )}
      <Inks inks={plants} />
      <Inks
        inks={[
          ...drawHatching(planted?.leftOut ?? [], view),
          ...drawSideMarks(vertices, marks, view),
          ...drawCorners(vertices, isClosed, view),
        ]}
      />
    </Drawing>
  );
}

import { memo } from 'react';
import { Polygon as SvgPolygon } from 'react-native-svg';

import { useFormat } from '@/contexts/format';
import { toScreen, type View } from '@/services/canvas/camera';
import { drawGrid, drawTimber } from '@/services/drawing/bed';
import { PLAN_COLORS } from '@/services/drawing/ink';
import type { Polygon } from '@/services/geometry/polygon';

import { Inks } from './Inks';

interface Props {
  readonly outline: Polygon;
  readonly view: View;
  readonly isThumbnail?: boolean;
}

export const BedGround = memo(function BedGround({ outline, view, isThumbnail }: Props) {
  const { units } = useFormat();
  const points = outline
    .map((corner) => toScreen(view.camera, corner))
    .map(({ left, top }) => `${left},${top}`);
  return (
    <>
      <Inks inks={drawTimber(view, outline)} />
      <SvgPolygon
        testID={isThumbnail ? undefined : 'bed-soil'}
        points={points.join(' ')}
        fill={PLAN_COLORS.soil}
      />
      {!isThumbnail && <Inks inks={drawGrid(view, outline, units)} />}
    </>
  );
});

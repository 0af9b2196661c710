import type { View } from '../canvas/camera';
import { idsOf, unique } from '../collections';
import { drawGuides } from './guides';
import { PLAN_COLORS, type Ink } from './ink';
import { drawHatching, outlinesPath } from './marks';
import { polygonPath } from './paths';
import { boxCorners } from '../geometry/box';
import type { Planting } from '../model/planting';
import type { Lifted, Preview } from '../plan/preview';

export function drawFeedback(preview: Preview, view: View): Ink[] {
  const { line: stroke, veil } = PLAN_COLORS.selection;
  if (preview.kind === 'box') {
    return [
      {
        id: 'box',
        d: polygonPath(view.camera, boxCorners(preview.box)),
        fill: veil,
        stroke,
        strokeWidth: 1.5,
      },
      { id: 'caught', d: outlinesPath(preview.caught, view, 1), stroke, strokeWidth: 2 },
    ];
  }
  const overlapped = unique(preview.misfits.flatMap((misfit) => misfit.overlapped));
  return [
    ...drawHatching(overlapped, view),
    ...(preview.kind === 'move' ? drawGuides(preview, view.camera) : []),
  ];
}

export function drawVerdict(plantings: readonly Planting[], { misfits }: Lifted, view: View): Ink[] {
  const offenderIds = idsOf(misfits.map(({ planting }) => planting));
  return drawHatching(
    plantings.filter(({ id }) => offenderIds.has(id)),
    view,
  );
}

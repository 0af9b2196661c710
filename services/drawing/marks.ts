import { PLAN_COLORS, type Ink } from './ink';
import { innerOutlines, inView, outerOutlines } from './outlines';
import { polygonPath, segmentsPath } from './paths';
import { stripesInCircle, stripesInPolygon } from './stripes';
import { visibleBox, type View } from '../canvas/camera';
import { rotate } from '../geometry/angle';
import { add } from '../geometry/point';
import type { Planting } from '../model/planting';
import { selectionBoxOf } from '../plan/handles';
import { footprintOf, rectangleOf } from '../rules/footprint';

const HATCH_PX = 7;
const GROUP_BOX_OUTSET_PX = 5;

export function drawHatching(plantings: readonly Planting[], view: View): Ink[] {
  const visible = visibleBox(view);
  const lines = inView(plantings, view)
    .map(footprintOf)
    .flatMap((footprint) => {
      const stripes = {
        degrees: -45,
        spacingCm: HATCH_PX / view.camera.pxPerCm,
        anchor: footprint.center,
        visible,
      };
      return footprint.kind === 'circle'
        ? stripesInCircle(footprint, stripes)
        : stripesInPolygon(footprint.corners, stripes);
    });
  return [
    {
      id: 'hatch-edge',
      d: innerOutlines(plantings, view),
      fill: PLAN_COLORS.veil,
      stroke: PLAN_COLORS.bad.line,
    },
    {
      id: 'hatch',
      d: segmentsPath(view.camera, lines),
      stroke: PLAN_COLORS.bad.line,
      strokeWidth: 2,
      isSharp: true,
    },
  ];
}

/** For what is not in the ground yet. */
export const drawDashed = (id: string, plantings: readonly Planting[], view: View, stroke: string): Ink => ({
  id,
  d: innerOutlines(plantings, view),
  fill: PLAN_COLORS.veil,
  stroke,
  strokeWidth: 1.5,
  dash: '5 5',
});

export function drawSelection(selected: readonly Planting[], view: View): Ink[] {
  const stroke = PLAN_COLORS.selection.line;
  const rings = { id: 'selection', d: outerOutlines(selected, view), stroke, strokeWidth: 2 };
  if (selected.length < 2) return [rings];

  const { center, rotationDeg, width, depth } = selectionBoxOf(selected);
  const margin = (2 * GROUP_BOX_OUTSET_PX) / view.camera.pxPerCm;
  const corners = rectangleOf({ width: width + margin, depth: depth + margin }).map((corner) =>
    add(center, rotate(corner, rotationDeg)),
  );
  return [
    rings,
    { id: 'selection-box', d: polygonPath(view.camera, corners), stroke, strokeWidth: 1.5, dash: '4 5' },
  ];
}

import { PLAN_COLORS, type Ink } from './ink';
import { polygonPath, segmentsPath } from './paths';
import { stripesInPolygon } from './stripes';
import { visibleBox, type View } from '../canvas/camera';
import { boxAround } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';
import { clamp } from '../geometry/scalar';
import { CM_PER_INCH, type Units } from '../measures/units';

const TIMBER_CM = 4.5;
const MIN_GRID_PX = 11;
const MAX_SCALE_BAR_PX = 90;

const inches = (values: number[]) => values.map((value) => value * CM_PER_INCH);

/** Each divides the next, so that the bolder lines fall on the finer ones. */
const GRID_STEPS_CM: Record<Units, number[]> = {
  metric: [1, 5, 10, 50, 100, 500, 1000, 5000],
  imperial: inches([1, 3, 12, 48, 240, 1200]),
};

const SCALE_BARS_CM: Record<Units, number[]> = {
  metric: [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000],
  imperial: inches([1, 2, 3, 6, 12, 24, 60, 120, 240, 600]),
};

export const scaleBarCm = (pxPerCm: number, units: Units): number =>
  Math.max(...SCALE_BARS_CM[units].filter((cm) => cm * pxPerCm <= MAX_SCALE_BAR_PX));

export const timberPx = ({ camera }: View): number => clamp(TIMBER_CM * camera.pxPerCm, 3, 14);

/** Goes under the soil, which hides the inner half of the stroke: a bed's lengths are inside measurements. */
export function drawTimber(view: View, outline: Polygon): Ink[] {
  const d = polygonPath(view.camera, outline);
  const strokeWidth = 2 * timberPx(view);
  return [
    { id: 'timber-edge', d, stroke: PLAN_COLORS.timberEdge, strokeWidth: strokeWidth + 2, isSharp: true },
    { id: 'timber', d, stroke: PLAN_COLORS.timber, strokeWidth, isSharp: true },
  ];
}

export function drawGrid(view: View, outline: Polygon, units: Units, origin?: Point): Ink[] {
  const { minX, minY } = boxAround(outline);
  const anchor = origin ?? { x: minX, y: minY };
  const visible = visibleBox(view);
  const steps = GRID_STEPS_CM[units].filter((cm) => cm * view.camera.pxPerCm >= MIN_GRID_PX).slice(0, 2);
  return steps.map((spacingCm, index) => ({
    id: `grid-${index}`,
    d: segmentsPath(
      view.camera,
      [0, 90].flatMap((degrees) => stripesInPolygon(outline, { degrees, spacingCm, anchor, visible })),
    ),
    stroke: index ? PLAN_COLORS.gridMajor : PLAN_COLORS.grid,
  }));
}

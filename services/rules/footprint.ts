import { rotate } from '../geometry/angle';
import { boxAround, boxCorners, boxHeight, boxWidth, unionOf, type Box } from '../geometry/box';
import { circleFootprint, polygonFootprint, type Footprint } from '../geometry/footprint';
import { add, mean, type Point } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';

/** Centimetres along a planting's own axes: `width` along its rows, `depth` across them. */
export interface Size {
  readonly width: number;
  readonly depth: number;
}

export const sizeOf = perObject(({ polygon, spacing }: Planting): Size => {
  if (!polygon) return { width: spacing.inRow, depth: spacing.inRow };
  const box = boxAround(polygon);
  return { width: boxWidth(box), depth: boxHeight(box) };
});

/** An upright rectangle around the origin: the form in which an area is stored. */
export const rectangleOf = ({ width, depth }: Size): Polygon =>
  boxCorners({ minX: -width / 2, minY: -depth / 2, maxX: width / 2, maxY: depth / 2 });

export const footprintOf = perObject((planting: Planting): Footprint => {
  const { center, polygon, rotationDeg, spacing } = planting;
  if (!polygon) return circleFootprint(center, spacing.inRow / 2);
  return polygonFootprint(
    rectangleOf(sizeOf(planting)).map((corner) => add(center, rotate(corner, rotationDeg))),
  );
});

export const boundsOf = (plantings: readonly Planting[]): Box =>
  unionOf(plantings.map((planting) => footprintOf(planting).box));

/** The point that a group turns about. */
export const pivotOf = (plantings: readonly Planting[]): Point => mean(plantings.map(({ center }) => center));

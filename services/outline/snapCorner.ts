import { minBy } from '../collections';
import type { Point } from '../geometry/point';
import { roundToStep } from '../geometry/scalar';

interface CornerSnap {
  /** The corner goes a whole number of steps from here. */
  readonly from: Point;
  readonly stepCm: number;
  /** Corners that it lines up with when it comes within reach, which makes square sides easy to draw. */
  readonly inLineWith: readonly Point[];
  readonly reachCm: number;
}

export function snapCorner(wanted: Point, { from, stepCm, inLineWith, reachCm }: CornerSnap): Point {
  const snap = (axis: 'x' | 'y') => {
    const offBy = (corner: Point) => Math.abs(corner[axis] - wanted[axis]);
    const nearest = minBy(inLineWith, offBy);
    return nearest && offBy(nearest) <= reachCm
      ? nearest[axis]
      : from[axis] + roundToStep(wanted[axis] - from[axis], stepCm);
  };
  return { x: snap('x'), y: snap('y') };
}

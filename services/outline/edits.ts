import { minBy, sortBy } from '../collections';
import { headingOf, problemOfOutline, type OutlineProblem } from './problems';
import { boxAround, boxWidth } from '../geometry/box';
import { intersectCurves } from '../geometry/curve';
import { add, distance, dot, scale, subtract, type Point } from '../geometry/point';
import { cornerAt, edgesOf, type Polygon } from '../geometry/polygon';
import { segmentLength, type Segment } from '../geometry/segment';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Outline } from '../model/bed';

export const sideAt = (corners: Polygon, index: number): Segment => ({
  from: cornerAt(corners, index),
  to: cornerAt(corners, index + 1),
});

/** Unless the outline is free, the two neighbouring corners follow, so that every corner stays square. */
export function moveCorner({ shapeType, vertices }: Outline, index: number, target: Point): Outline {
  const moved = cornerAt(vertices, index);
  const neighbours =
    shapeType === 'free' ? [] : [cornerAt(vertices, index - 1), cornerAt(vertices, index + 1)];
  const follow = (corner: Point) => {
    const { x, y } = subtract(corner, moved);
    return Math.abs(x) < Math.abs(y) ? { ...corner, x: target.x } : { ...corner, y: target.y };
  };
  return {
    shapeType,
    vertices: vertices.map((corner) =>
      corner === moved ? target : neighbours.includes(corner) ? follow(corner) : corner,
    ),
  };
}

/** A U's outer width changes the path between its arms, not an arm. */
function moveRightArm({ shapeType, vertices }: Outline, shift: number): Outline {
  const arm = sortBy(vertices, ({ x }) => -x).slice(0, 4);
  return {
    shapeType,
    vertices: vertices.map((corner) => (arm.includes(corner) ? { ...corner, x: corner.x + shift } : corner)),
  };
}

/**
 * A free outline moves the side's end corner. A square one moves the right or lower end, so that
 * plantings, which are measured from the top left, stay where they are in the bed.
 */
export function setSideLength(outline: Outline, index: number, lengthCm: number, keepsNext = false): Outline {
  const side = sideAt(outline.vertices, index);
  if (lengthCm === segmentLength(side)) return outline;
  const reach = scale(headingOf(side), lengthCm);
  if (outline.shapeType === 'free') {
    // Otherwise typing the last side of an outline would always spoil the first.
    const next = sideAt(outline.vertices, index + 1);
    const bothHold = keepsNext
      ? intersectCurves(
          { center: side.from, radius: lengthCm },
          { center: next.to, radius: segmentLength(next) },
        )
      : [];
    return moveCorner(
      outline,
      index + 1,
      minBy(bothHold, (corner) => distance(corner, side.to)) ?? add(side.from, reach),
    );
  }
  if (
    outline.shapeType === 'U' &&
    Math.abs(side.to.x - side.from.x) === boxWidth(boxAround(outline.vertices))
  )
    return moveRightArm(outline, lengthCm - segmentLength(side));
  const movesEnd = reach.x + reach.y > 0;
  return movesEnd
    ? moveCorner(outline, index + 1, add(side.from, reach))
    : moveCorner(outline, index, subtract(side.to, reach));
}

/** The indices of the sides whose lengths differ between two states of one outline. */
export const changedSides = (before: Outline, after: Outline): number[] =>
  edgesOf(before.vertices).flatMap((side, index) =>
    Math.abs(segmentLength(side) - segmentLength(sideAt(after.vertices, index))) > TOLERANCE_CM ? index : [],
  );

/** The other sides that change when one is typed. */
export function sidesThatFollow(outline: Outline, index: number, keepsNext = false): number[] {
  const longer = setSideLength(outline, index, segmentLength(sideAt(outline.vertices, index)) + 5, keepsNext);
  return changedSides(outline, longer).filter((side) => side !== index);
}

export function problemOfEdit(before: Outline, after: Outline): OutlineProblem | null {
  // A side pushed through zero comes out long enough on the other side, but the L is then no longer an L.
  const isTurnedRound = (side: Segment, index: number) =>
    dot(headingOf(side), headingOf(sideAt(after.vertices, index))) <= 0;
  if (before.shapeType !== 'free' && edgesOf(before.vertices).some(isTurnedRound)) return 'sideTooShort';
  return problemOfOutline(after.vertices);
}

/** The same shape with its top left at the origin. Only for a bed without plantings, which would not move with it. */
export function atOrigin({ shapeType, vertices }: Outline): Outline {
  const { minX, minY } = boxAround(vertices);
  return { shapeType, vertices: vertices.map((corner) => subtract(corner, { x: minX, y: minY })) };
}

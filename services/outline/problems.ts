import { dot, subtract, unit } from '../geometry/point';
import { edgesOf, type Polygon } from '../geometry/polygon';
import { distanceToSegment, intersectSegments, segmentLength, type Segment } from '../geometry/segment';
import { TOLERANCE_CM } from '../geometry/tolerance';
import { MAX_CORNERS, MAX_SIDE_CM, MIN_SIDE_CM } from '../model/limits';

export type OutlineProblem =
  'tooFewCorners' | 'tooManyCorners' | 'sideTooShort' | 'sideTooLong' | 'foldsBack' | 'crossesItself';

/** Two sides that meet at under about one degree enclose no soil. */
const FOLDED_COSINE = -0.9998;

export const headingOf = ({ from, to }: Segment) => unit(subtract(to, from));

const meet = (a: Segment, b: Segment) =>
  intersectSegments(a, b) !== null ||
  Math.min(
    distanceToSegment(a.from, b),
    distanceToSegment(a.to, b),
    distanceToSegment(b.from, a),
    distanceToSegment(b.to, a),
  ) < TOLERANCE_CM;

function problemOf(corners: Polygon, sides: readonly Segment[]): OutlineProblem | null {
  if (corners.length > MAX_CORNERS) return 'tooManyCorners';
  if (sides.some((side) => segmentLength(side) < MIN_SIDE_CM - TOLERANCE_CM)) return 'sideTooShort';
  if (sides.some((side) => segmentLength(side) > MAX_SIDE_CM + TOLERANCE_CM)) return 'sideTooLong';

  const pairs = sides.flatMap((a, index) => sides.slice(index + 1).map((b) => [a, b] as const));
  const shareCorner = (a: Segment, b: Segment) => a.to === b.from || b.to === a.from;
  if (pairs.some(([a, b]) => shareCorner(a, b) && dot(headingOf(a), headingOf(b)) < FOLDED_COSINE))
    return 'foldsBack';
  return pairs.some(([a, b]) => !shareCorner(a, b) && meet(a, b)) ? 'crossesItself' : null;
}

export const problemOfOutline = (corners: Polygon): OutlineProblem | null =>
  corners.length < 3 ? 'tooFewCorners' : problemOf(corners, edgesOf(corners));

/** For an outline that is still being drawn, and so lacks its closing side. */
export const problemOfSketch = (corners: Polygon): OutlineProblem | null =>
  problemOf(corners, edgesOf(corners).slice(0, -1));

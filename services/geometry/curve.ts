import { add, distance, dot, scale, subtract, unit, type Point } from './point';
import { closestOnSegment, intersectSegments, segmentLength, type Segment } from './segment';
import { TOLERANCE_CM } from './tolerance';

interface Circle {
  readonly center: Point;
  readonly radius: number;
}

/** A piece of an outline. */
export type Curve = Segment | Circle;

export function closestOnCurve(point: Point, curve: Curve): Point {
  if ('from' in curve) return closestOnSegment(point, curve);
  const outward = distance(point, curve.center) ? unit(subtract(point, curve.center)) : { x: 1, y: 0 };
  return add(curve.center, scale(outward, curve.radius));
}

const eitherSide = (middle: Point, along: Point, squaredReach: number): Point[] =>
  [1, -1].map((sign) => add(middle, scale(along, sign * Math.sqrt(Math.max(0, squaredReach)))));

function intersectCircles(a: Circle, b: Circle): Point[] {
  const apart = distance(a.center, b.center);
  if (apart > a.radius + b.radius + TOLERANCE_CM || apart <= Math.abs(a.radius - b.radius) + 1e-9) return [];
  const towards = unit(subtract(b.center, a.center));
  const toChord = (a.radius ** 2 - b.radius ** 2 + apart ** 2) / (2 * apart);
  const alongChord = { x: -towards.y, y: towards.x };
  return eitherSide(add(a.center, scale(towards, toChord)), alongChord, a.radius ** 2 - toChord ** 2);
}

function intersectSegmentAndCircle(segment: Segment, { center, radius }: Circle): Point[] {
  const along = unit(subtract(segment.to, segment.from));
  const positionOf = (point: Point) => dot(subtract(point, segment.from), along);
  const foot = add(segment.from, scale(along, positionOf(center)));
  const apart = distance(foot, center);
  if (apart > radius + TOLERANCE_CM) return [];
  return eitherSide(foot, along, radius ** 2 - apart ** 2).filter(
    (point) => positionOf(point) >= 0 && positionOf(point) <= segmentLength(segment),
  );
}

/** Curves that only graze each other, within the tolerance, meet too. */
export function intersectCurves(a: Curve, b: Curve): Point[] {
  if (!('from' in a)) return 'from' in b ? intersectSegmentAndCircle(b, a) : intersectCircles(a, b);
  if (!('from' in b)) return intersectSegmentAndCircle(a, b);
  const point = intersectSegments(a, b);
  return point ? [point] : [];
}

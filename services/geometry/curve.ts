import { add, distance, scale, subtract, unit, type Point } from './point';
import { closestOnSegment, intersectSegments, type Segment } from './segment';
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

const halfChord = (radius: number, toChord: number) =>
  Math.sqrt(Math.max(0, radius * radius - toChord * toChord));

// A search for free soil intersects thousands of curves, so these two work on bare numbers.

function intersectCircles(a: Circle, b: Circle): Point[] {
  const apart = distance(a.center, b.center);
  if (apart > a.radius + b.radius + TOLERANCE_CM || apart <= Math.abs(a.radius - b.radius) + 1e-9) return [];
  const cos = (b.center.x - a.center.x) / apart;
  const sin = (b.center.y - a.center.y) / apart;
  const toChord = (a.radius * a.radius - b.radius * b.radius + apart * apart) / (2 * apart);
  const half = halfChord(a.radius, toChord);
  const x = a.center.x + cos * toChord;
  const y = a.center.y + sin * toChord;
  return [
    { x: x - sin * half, y: y + cos * half },
    { x: x + sin * half, y: y - cos * half },
  ];
}

function intersectSegmentAndCircle({ from, to }: Segment, { center, radius }: Circle): Point[] {
  const size = distance(from, to);
  const cos = (to.x - from.x) / size;
  const sin = (to.y - from.y) / size;
  const toChord = (center.y - from.y) * cos - (center.x - from.x) * sin;
  if (!size || Math.abs(toChord) > radius + TOLERANCE_CM) return [];
  const middle = (center.x - from.x) * cos + (center.y - from.y) * sin;
  const half = halfChord(radius, toChord);
  return [middle + half, middle - half]
    .filter((along) => along >= 0 && along <= size)
    .map((along) => ({ x: from.x + cos * along, y: from.y + sin * along }));
}

/** Curves that only graze each other, within the tolerance, meet too. */
export function intersectCurves(a: Curve, b: Curve): Point[] {
  if (!('from' in a)) return 'from' in b ? intersectSegmentAndCircle(b, a) : intersectCircles(a, b);
  if (!('from' in b)) return intersectSegmentAndCircle(a, b);
  const point = intersectSegments(a, b);
  return point ? [point] : [];
}

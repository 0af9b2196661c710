import { add, cross, distance, scale, subtract, type Point } from './point';
import { clamp } from './scalar';

export interface Segment {
  readonly from: Point;
  readonly to: Point;
}

export const segmentLength = ({ from, to }: Segment): number => distance(from, to);

export function closestOnSegment(point: Point, { from, to }: Segment): Point {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const share = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return { x: from.x + dx * share, y: from.y + dy * share };
}

export const distanceToSegment = (point: Point, segment: Segment): number =>
  distance(point, closestOnSegment(point, segment));

/** Where two segments meet, ends included. Parallel segments have no single such point. */
export function intersectSegments(a: Segment, b: Segment): Point | null {
  const alongA = subtract(a.to, a.from);
  const alongB = subtract(b.to, b.from);
  const turn = cross(alongA, alongB);
  if (Math.abs(turn) < 1e-9) return null;
  const between = subtract(b.from, a.from);
  const shareOfA = cross(between, alongB) / turn;
  const shareOfB = cross(between, alongA) / turn;
  const meet = shareOfA >= 0 && shareOfA <= 1 && shareOfB >= 0 && shareOfB <= 1;
  return meet ? add(a.from, scale(alongA, shareOfA)) : null;
}

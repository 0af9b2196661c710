import { perObject } from '../perObject';
import { cross, subtract, type Point } from './point';
import type { Segment } from './segment';

/** Corners in order, either way round. The last one joins the first. */
export type Polygon = readonly Point[];

/** Indices wrap around, so the corner before the first is the last. */
export function cornerAt(polygon: Polygon, index: number): Point {
  const corner = polygon[((index % polygon.length) + polygon.length) % polygon.length];
  if (!corner) throw new RangeError('A polygon without corners has no corner to return');
  return corner;
}

/** Edge `i` runs from corner `i` to the next. */
export const edgesOf = perObject((polygon: Polygon): readonly Segment[] =>
  polygon.map((from, index) => ({ from, to: cornerAt(polygon, index + 1) })),
);

/** The shoelace formula. Positive when the corners run clockwise on the screen. */
export const signedArea = (polygon: Polygon): number =>
  edgesOf(polygon).reduce((sum, { from, to }) => sum + cross(from, to), 0) / 2;

export const polygonArea = (polygon: Polygon): number => Math.abs(signedArea(polygon));

/** A point exactly on an edge may count either way. */
export function polygonContains(polygon: Polygon, { x, y }: Point): boolean {
  let inside = false;
  let from = cornerAt(polygon, -1);
  for (const to of polygon) {
    const spansHeight = from.y > y !== to.y > y;
    if (spansHeight && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)) inside = !inside;
    from = to;
  }
  return inside;
}

/** Clockwise on the screen. Points on one line give its two ends. */
export function convexHull(points: readonly Point[]): Polygon {
  if (points.length < 3) return points;
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  const halfOf = (run: readonly Point[]) => {
    const half: Point[] = [];
    for (const point of run) {
      const turn = () =>
        cross(subtract(cornerAt(half, -1), cornerAt(half, -2)), subtract(point, cornerAt(half, -1)));
      while (half.length >= 2 && turn() <= 0) half.pop();
      half.push(point);
    }
    return half.slice(0, -1);
  };
  return [...halfOf(sorted), ...halfOf(sorted.reverse())];
}

import { boxAround, boxAt, boxesMeet, shiftBox, type Box } from './box';
import { add, distance, dot, mean, scale, subtract, unit, type Point } from './point';
import { edgesOf, polygonContains, type Polygon } from './polygon';
import { closestOnSegment, distanceToSegment, segmentLength, type Segment } from './segment';
import { TOLERANCE_CM } from './tolerance';

export interface CircleFootprint {
  readonly kind: 'circle';
  readonly center: Point;
  readonly radius: number;
  readonly box: Box;
}

/** A convex polygon; on the plan, a rectangle at any angle. */
export interface PolygonFootprint {
  readonly kind: 'polygon';
  readonly center: Point;
  readonly corners: Polygon;
  readonly box: Box;
}

/** The ground that something takes up. */
export type Footprint = CircleFootprint | PolygonFootprint;

export const circleFootprint = (center: Point, radius: number): CircleFootprint => ({
  kind: 'circle',
  center,
  radius,
  box: boxAt(center, radius),
});

export const polygonFootprint = (corners: Polygon): PolygonFootprint => ({
  kind: 'polygon',
  center: mean(corners),
  corners,
  box: boxAround(corners),
});

export function shiftFootprint(footprint: Footprint, offset: Point): Footprint {
  const center = add(footprint.center, offset);
  if (footprint.kind === 'circle') return circleFootprint(center, footprint.radius);
  const corners = footprint.corners.map((corner) => add(corner, offset));
  return { kind: 'polygon', center, corners, box: shiftBox(footprint.box, offset) };
}

const shortest = (segments: readonly Segment[]): Segment =>
  segments.reduce((best, segment) => (segmentLength(segment) < segmentLength(best) ? segment : best));

/** The point of a footprint's outline that is nearest to `point`. */
export function closestOnOutline(footprint: Footprint, point: Point): Point {
  if (footprint.kind === 'circle') {
    return add(footprint.center, scale(unit(subtract(point, footprint.center)), footprint.radius));
  }
  return shortest(
    edgesOf(footprint.corners).map((edge) => ({ from: point, to: closestOnSegment(point, edge) })),
  ).to;
}

/** The distance from a point to a footprint's outline: negative inside it. */
export function signedDistance(footprint: Footprint, point: Point): number {
  if (footprint.kind === 'circle') return distance(footprint.center, point) - footprint.radius;
  const toOutline = Math.min(...edgesOf(footprint.corners).map((edge) => distanceToSegment(point, edge)));
  return polygonContains(footprint.corners, point) ? -toOutline : toOutline;
}

export type Extent = readonly [min: number, max: number];

function reachAlong(corners: Polygon, axis: Point): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const corner of corners) {
    const along = dot(corner, axis);
    if (along < min) min = along;
    if (along > max) max = along;
  }
  return [min, max];
}

/** The shadow of a footprint on a unit axis. */
export function extentAlong(footprint: Footprint, axis: Point): Extent {
  if (footprint.kind === 'polygon') return reachAlong(footprint.corners, axis);
  const along = dot(footprint.center, axis);
  return [along - footprint.radius, along + footprint.radius];
}

function hasSeparatingEdge(own: Polygon, other: Polygon): boolean {
  return edgesOf(own).some(({ from, to }) => {
    const axis = unit({ x: from.y - to.y, y: to.x - from.x });
    const [ownMin, ownMax] = reachAlong(own, axis);
    const [otherMin, otherMax] = reachAlong(other, axis);
    return ownMax - otherMin <= TOLERANCE_CM || otherMax - ownMin <= TOLERANCE_CM;
  });
}

const convexOverlap = (a: Polygon, b: Polygon): boolean =>
  !hasSeparatingEdge(a, b) && !hasSeparatingEdge(b, a);

/** Whether two footprints share ground. Touching is not overlapping. */
export function overlaps(a: Footprint, b: Footprint): boolean {
  if (!boxesMeet(a.box, b.box)) return false;
  if (a.kind === 'circle') return signedDistance(b, a.center) < a.radius - TOLERANCE_CM;
  if (b.kind === 'circle') return overlaps(b, a);
  return convexOverlap(a.corners, b.corners);
}

/** The shortest line from the outline of `a` to the outline of `b`, for footprints that do not overlap. */
export function bridgeBetween(a: Footprint, b: Footprint): Segment {
  if (a.kind === 'circle') {
    const to = closestOnOutline(b, a.center);
    return { from: closestOnOutline(a, to), to };
  }
  if (b.kind === 'circle') {
    const from = closestOnOutline(a, b.center);
    return { from, to: closestOnOutline(b, from) };
  }
  return shortest([
    ...a.corners.map((from) => ({ from, to: closestOnOutline(b, from) })),
    ...b.corners.map((to) => ({ from: closestOnOutline(a, to), to })),
  ]);
}

/** The free distance between two footprints: zero when they touch or overlap. */
export function gapBetween(a: Footprint, b: Footprint): number {
  if (a.kind === 'circle') return Math.max(0, signedDistance(b, a.center) - a.radius);
  if (b.kind === 'circle') return gapBetween(b, a);
  return overlaps(a, b) ? 0 : segmentLength(bridgeBetween(a, b));
}

/** Whether a wall runs through a footprint, rather than along it or past it. */
function isCutBy(footprint: Footprint, wall: Segment): boolean {
  const { box } = footprint;
  const { from, to } = wall;
  const isFarOff =
    Math.max(from.x, to.x) < box.minX ||
    Math.min(from.x, to.x) > box.maxX ||
    Math.max(from.y, to.y) < box.minY ||
    Math.min(from.y, to.y) > box.maxY;
  if (isFarOff) return false;
  return footprint.kind === 'circle'
    ? distanceToSegment(footprint.center, wall) < footprint.radius - TOLERANCE_CM
    : convexOverlap(footprint.corners, [from, to]);
}

/** Tests the walls and not just the corners: the inner corner of an L can cut a strip whose corners are all inside. */
export const liesInside = (footprint: Footprint, outline: Polygon): boolean =>
  polygonContains(outline, footprint.center) && !edgesOf(outline).some((wall) => isCutBy(footprint, wall));

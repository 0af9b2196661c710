import { boxAround, growBox, type Box } from '../geometry/box';
import type { Curve } from '../geometry/curve';
import type { Footprint } from '../geometry/footprint';
import { add, scale, subtract, unit, type Point } from '../geometry/point';
import { convexHull, edgesOf, polygonContains, type Polygon } from '../geometry/polygon';
import { distanceToSegment, type Segment } from '../geometry/segment';
import { TOLERANCE_CM } from '../geometry/tolerance';

/** Another planting, or a wall. */
export type Obstacle = Footprint | Segment;

/**
 * All the offsets by which a footprint cannot be moved, because it would run into one obstacle: their Minkowski
 * difference, a convex hull with rounded corners. On its rim the two just touch. So every question of where
 * something fits, for one plant or a whole group, becomes one about a single point among blockers.
 */
export interface Blocker {
  readonly hull: Polygon;
  readonly edges: readonly Segment[];
  readonly radius: number;
  readonly box: Box;
  /** Covers the rim. The corners are whole circles, so parts of them lie inside the blocker. */
  readonly rim: readonly Curve[];
}

function coreOf(shape: Obstacle): { points: readonly Point[]; radius: number } {
  if ('from' in shape) return { points: [shape.from, shape.to], radius: 0 };
  return shape.kind === 'circle'
    ? { points: [shape.center], radius: shape.radius }
    : { points: shape.corners, radius: 0 };
}

export function blockerOf(footprint: Footprint, obstacle: Obstacle): Blocker {
  const moving = coreOf(footprint);
  const fixed = coreOf(obstacle);
  const radius = moving.radius + fixed.radius;
  const hull = convexHull(fixed.points.flatMap((to) => moving.points.map((from) => subtract(to, from))));
  const edges = edgesOf(hull);
  const sides = (hull.length > 1 ? edges : []).map(({ from, to }) => {
    const outward = scale(unit({ x: to.y - from.y, y: from.x - to.x }), radius);
    return { from: add(from, outward), to: add(to, outward) };
  });
  const corners = radius ? hull.map((center) => ({ center, radius })) : [];
  return {
    hull,
    edges,
    radius,
    box: growBox(boxAround(hull), radius + TOLERANCE_CM),
    rim: [...sides, ...corners],
  };
}

export function blocks({ hull, edges, radius, box }: Blocker, offset: Point): boolean {
  if (offset.x < box.minX || offset.x > box.maxX || offset.y < box.minY || offset.y > box.maxY) return false;
  let toHull = Infinity;
  for (const edge of edges) toHull = Math.min(toHull, distanceToSegment(offset, edge));
  const isInHull = hull.length > 2 && polygonContains(hull, offset);
  return (isInHull ? -toHull : toHull) < radius - TOLERANCE_CM;
}

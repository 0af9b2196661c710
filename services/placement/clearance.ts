import { minBy, sortBy } from '../collections';
import { AXES, rotate } from '../geometry/angle';
import { boxAround } from '../geometry/box';
import { intersectCurves, type Curve } from '../geometry/curve';
import { extentAlong, signedDistance, type Footprint } from '../geometry/footprint';
import { add, cross, distance, dot, mean, scale, type Point } from '../geometry/point';
import { cornerAt, edgesOf, polygonContains } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { TOLERANCE_CM } from '../geometry/tolerance';
import { MAX_CORNERS, MAX_SIDE_CM } from '../model/limits';
import { occupantsDuring, type Ground } from '../rules/ground';
import type { Span } from '../rules/span';

/** A place to hold a tape against, and the way to pull it. */
export interface Tape {
  readonly from: Point;
  readonly way: Point;
}

/** What a tape shows, up to the first planting or wall. */
export interface Clearance extends Segment, Tape {
  readonly cm: number;
  /** Undefined at a wall. */
  readonly neighbour?: Footprint;
}

const ACROSS_ANY_BED_CM = MAX_SIDE_CM * MAX_CORNERS;

function tipOf(footprint: Footprint, way: Point): Point {
  if (footprint.kind === 'circle') return add(footprint.center, scale(way, footprint.radius));
  const [, furthest] = extentAlong(footprint, way);
  return mean(footprint.corners.filter((corner) => dot(corner, way) > furthest - TOLERANCE_CM));
}

/** Starts where a group reaches furthest that way. Where several members tie, the middle one is taken. */
export function tapeFrom(footprints: readonly Footprint[], way: Point): Tape {
  const tips = footprints.map((footprint) => tipOf(footprint, way));
  const furthest = Math.max(...tips.map((tip) => dot(tip, way)));
  const tied = tips.filter((tip) => dot(tip, way) > furthest - TOLERANCE_CM);
  return {
    way,
    from: cornerAt(
      sortBy(tied, (tip) => cross(way, tip)),
      Math.floor(tied.length / 2),
    ),
  };
}

/** To the right, down, to the left and up. */
export const tapesAround = (footprints: readonly Footprint[]): Tape[] =>
  AXES.map((way) => tapeFrom(footprints, way));

export const shiftTape = ({ from, way }: Tape, offset: Point): Tape => ({ from: add(from, offset), way });

/** Null when the tape starts outside the bed. A planting that it starts inside is passed over. */
export function measureClearance(ground: Ground, { from, way }: Tape, span: Span): Clearance | null {
  // Starting a hair early makes something that touches read as zero, instead of being missed.
  const start = add(from, scale(way, -2 * TOLERANCE_CM));
  if (!polygonContains(ground.outline, start)) return null;

  let to = add(from, scale(way, ACROSS_ANY_BED_CM));
  const firstHit = (curves: readonly Curve[]) =>
    minBy(
      curves.flatMap((curve) => intersectCurves({ from: start, to }, curve)),
      (hit) => distance(hit, start),
    );

  to = firstHit(edgesOf(ground.outline)) ?? from;
  const sideways = rotate(way, 90);
  const lane = dot(from, sideways);
  let neighbour: Footprint | undefined;
  for (const { footprint } of occupantsDuring(ground, boxAround([start, to]), span)) {
    const isBeyond = extentAlong(footprint, way)[0] > dot(to, way);
    const [near, far] = extentAlong(footprint, sideways);
    const isBeside = Math.min(lane - near, far - lane) < TOLERANCE_CM;
    if (isBeyond || isBeside || signedDistance(footprint, start) < 0) continue;
    const hit = firstHit(footprint.kind === 'circle' ? [footprint] : edgesOf(footprint.corners));
    if (hit) [to, neighbour] = [hit, footprint];
  }
  return { from, way, to, cm: distance(from, to), neighbour };
}

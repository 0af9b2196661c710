import { minBy } from '../collections';
import { pitchAlong } from './pitch';
import { AXES, normalizeDegrees, rotate } from '../geometry/angle';
import { boxAround, boxContains, growBox, shiftBox, unionOf } from '../geometry/box';
import { scale, type Point } from '../geometry/point';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting } from '../model/planting';
import { boundsOf, sharedAngle } from '../rules/footprint';
import { fitsAt, type Ground } from '../rules/ground';

export const isRound = (group: readonly Planting[]): boolean =>
  group.length === 1 && group[0]?.shape === 'circle';

/**
 * How far a group's own axes are tilted from the screen's, from −45° up to 45°. A lone round plant has
 * no axes, however its picture is turned.
 */
export function tiltOf(group: readonly Planting[]): number {
  return isRound(group) ? 0 : (normalizeDegrees((sharedAngle(group) ?? 0) + 45) % 90) - 45;
}

/** The offsets of a row at which the group stands on free soil, in order, up to the far end of the bed. */
export function* freeInRow(
  ground: Ground,
  group: readonly Planting[],
  step: Point,
): Generator<Point, undefined> {
  const bounds = boundsOf(group);
  const limits = growBox(unionOf([boxAround(ground.outline), bounds]), TOLERANCE_CM);
  for (let place = 1; ; place++) {
    const offset = scale(step, place);
    if (!boxContains(limits, shiftBox(bounds, offset))) return;
    if (fitsAt(ground, group, offset)) yield offset;
  }
}

/** The length of the unbroken row of copies that fits in one direction. */
function roomAlong(ground: Ground, group: readonly Planting[], way: Point, gapCm: number): number {
  const pitch = pitchAlong(group, way) + gapCm;
  let copies = 0;
  while (fitsAt(ground, group, scale(way, pitch * (copies + 1)))) copies++;
  return copies * pitch;
}

/** The first of the directions with most room, or undefined when no copy fits beside the group. */
export function roomiestWay(
  ground: Ground,
  group: readonly Planting[],
  ways = ownAxes(group),
  gapCm = 0,
): Point | undefined {
  // Whole centimetres, so that rounding error never breaks a tie.
  return minBy(ways, (way) => -Math.round(roomAlong(ground, group, way, gapCm)) || Infinity);
}

const ownAxes = (group: readonly Planting[]): readonly Point[] =>
  AXES.map((axis) => rotate(axis, tiltOf(group)));

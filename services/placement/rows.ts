import { tiltOf } from './axes';
import { minBy } from '../collections';
import { pitchAlong } from './pitch';
import { AXES, rotate } from '../geometry/angle';
import { boxAround, boxContains, growBox, shiftBox, unionOf } from '../geometry/box';
import { scale, type Point } from '../geometry/point';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting } from '../model/planting';
import { boundsOf } from '../rules/footprint';
import { fitsAt, type Ground } from '../rules/ground';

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

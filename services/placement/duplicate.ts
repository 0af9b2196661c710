import { nearestFit } from './nearestFit';
import { pitchAlong } from './pitch';
import { freeInRow, roomiestWay } from './rows';
import { rotate } from '../geometry/angle';
import { liesInside, shiftFootprint } from '../geometry/footprint';
import { length, scale, unit, type Point } from '../geometry/point';
import type { Planting } from '../model/planting';
import { footprintOf } from '../rules/footprint';
import type { Ground } from '../rules/ground';

export interface CopySpot {
  readonly offset: Point;
  /** The step that the copy after this one should try first. */
  readonly nextStep: Point | null;
}

/** Goes on along the row, past whatever is planted in its way, but not through a wall. */
function continueRow(ground: Ground, group: readonly Planting[], step: Point): CopySpot | undefined {
  const isAtWall = group.some(
    (planting) => !liesInside(shiftFootprint(footprintOf(planting), step), ground.outline),
  );
  const offset = isAtWall ? undefined : freeInRow(ground, group, step).next().value;
  return offset && { offset, nextStep: step };
}

/** Turns round into the next row, as a plough does, so that the copy still touches its source. */
function turnIntoNextRow(ground: Ground, group: readonly Planting[], step: Point): CopySpot | undefined {
  const along = unit(step);
  const gapCm = Math.max(0, length(step) - pitchAlong(group, along));
  const way = roomiestWay(ground, group, [rotate(along, 90), rotate(along, -90)], gapCm);
  return way && { offset: scale(way, pitchAlong(group, way) + gapCm), nextStep: scale(step, -1) };
}

function startRow(ground: Ground, group: readonly Planting[]): CopySpot | undefined {
  const way = roomiestWay(ground, group);
  const step = way && scale(way, pitchAlong(group, way));
  return step && { offset: step, nextStep: step };
}

/** Where the next copy of a group goes, given the step of the row so far. Null when the bed has no room. */
export function findCopySpot(
  ground: Ground,
  group: readonly Planting[],
  step: Point | null,
): CopySpot | null {
  const inRow = step && (continueRow(ground, group, step) ?? turnIntoNextRow(ground, group, step));
  const spot = inRow ?? startRow(ground, group);
  if (spot) return spot;
  const offset = nearestFit(ground, group);
  return offset && { offset, nextStep: null };
}

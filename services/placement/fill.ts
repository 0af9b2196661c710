import { groupExtent, isRound, tiltOf } from './axes';
import { minBy, sortBy } from '../collections';
import { direction } from '../geometry/angle';
import { add, dot, scale, type Point } from '../geometry/point';
import { TOLERANCE_CM } from '../geometry/tolerance';
import { MAX_COPIES } from '../model/limits';
import type { Planting } from '../model/planting';
import { fitsAt, type Ground } from '../rules/ground';

/** A grid that leaves its source out of line must hold this many times the plants to be worth it. */
const WORTHWHILE_GAIN = 1.1;

/** The offsets along one axis between which the group stays within the bed's outer size. */
interface Run {
  readonly axis: Point;
  readonly first: number;
  readonly last: number;
  readonly pitch: number;
}

function runAlong(ground: Ground, group: readonly Planting[], axis: Point, gapCm: number): Run {
  const [min, max] = groupExtent(group, axis);
  const walls = ground.outline.map((corner) => dot(corner, axis));
  return { axis, first: Math.min(...walls) - min, last: Math.max(...walls) - max, pitch: max - min + gapCm };
}

/** Every place of the run that is a whole number of pitches from `phase`, nearest to the source first. */
function placesIn({ first, last, pitch }: Run, phase: number) {
  const places = [];
  for (
    let index = Math.ceil((first - TOLERANCE_CM - phase) / pitch);
    phase + index * pitch <= last + TOLERANCE_CM;
    index++
  ) {
    places.push({ index, at: phase + index * pitch });
  }
  return sortBy(places, ({ at }) => Math.abs(at));
}

/**
 * Offsets for copies that cover the free soil. The grid runs through the source, unless one that starts
 * at the walls holds clearly more. Past the limit of copies it stops, one row too late.
 */
export function fillOffsets(
  ground: Ground,
  group: readonly Planting[],
  isStaggered: boolean,
  gapCm: number,
): Point[] {
  function layGrid(rowDegrees: number, alongFromWall: boolean, acrossFromWall: boolean): Point[] {
    const along = runAlong(ground, group, direction(rowDegrees), gapCm);
    const across = runAlong(ground, group, direction(rowDegrees + 90), gapCm);
    // Round plants nest into the hollows of the row before.
    const rows =
      isStaggered && isRound(group) ? { ...across, pitch: (across.pitch * Math.sqrt(3)) / 2 } : across;
    const offsets = [];
    for (const row of placesIn(rows, acrossFromWall ? across.first : 0)) {
      const stagger = isStaggered && row.index % 2 ? along.pitch / 2 : 0;
      for (const { at } of placesIn(along, (alongFromWall ? along.first : 0) + stagger)) {
        const offset = add(scale(along.axis, at), scale(across.axis, row.at));
        if (fitsAt(ground, group, offset)) offsets.push(offset);
      }
      if (offsets.length > MAX_COPIES) break;
    }
    return offsets;
  }

  const tilt = tiltOf(group);
  const rowAngles = isStaggered ? [tilt, tilt - 90] : [tilt];
  const fullest = (grids: Point[][]) => minBy(grids, (grid) => -grid.length) ?? [];
  const inLine = fullest(rowAngles.map((angle) => layGrid(angle, false, false)));
  // Off its own grid, the source would not keep the gap that was asked for.
  if (gapCm || inLine.length > MAX_COPIES) return inLine;

  const fromWalls = fullest(
    rowAngles.flatMap((angle) => [
      layGrid(angle, false, true),
      layGrid(angle, true, false),
      layGrid(angle, true, true),
    ]),
  );
  return fromWalls.length > inLine.length * WORTHWHILE_GAIN ? fromWalls : inLine;
}

import { footprintOf, sizeOf } from './footprint';
import { createGround, occupantsDuring, type Ground } from './ground';
import { isFinishedBy } from './span';
import { boxAround, boxHeight, boxWidth } from '../geometry/box';
import { liesInside, overlaps } from '../geometry/footprint';
import type { Polygon } from '../geometry/polygon';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';

/** Why a planting does not fit. At least one of the two reasons holds. */
export interface Misfit {
  readonly planting: Planting;
  readonly overlapped: readonly Planting[];
  readonly crossesEdge: boolean;
}

function overlappedBy(planting: Planting, ground: Ground): Planting[] {
  const footprint = footprintOf(planting);
  return occupantsDuring(ground, footprint.box, planting)
    .filter((other) => other.planting !== planting && overlaps(footprint, other.footprint))
    .map((other) => other.planting);
}

/** The first planting of a bed that shares ground and time with any of `some`, which are in it too. */
export function findClash(some: readonly Planting[], bed: readonly Planting[]): Planting | undefined {
  const ground = createGround([], bed);
  return some.flatMap((planting) => overlappedBy(planting, ground))[0];
}

/** `formerOutlines` names other outlines that will do for a planting, such as the one that it grew in. */
export function findMisfits(
  ground: Ground,
  plantings: readonly Planting[],
  formerOutlines: (planting: Planting) => readonly Polygon[] = () => [],
): Misfit[] {
  const misfits: Misfit[] = [];
  for (const planting of plantings) {
    const footprint = footprintOf(planting);
    const overlapped = overlappedBy(planting, ground);
    const holdsIt = (outline: Polygon) => liesInside(footprint, outline);
    const crossesEdge = !holdsIt(ground.outline) && !formerOutlines(planting).some(holdsIt);
    if (overlapped.length || crossesEdge) misfits.push({ planting, overlapped, crossesEdge });
  }
  return misfits;
}

/** Both figures, when a planting is broader than the bed is, so that no move or turn can help. */
export function tooBroadFor(outline: Polygon, planting: Planting): { needsCm: number; hasCm: number } | null {
  const { width, depth } = sizeOf(planting);
  const bed = boxAround(outline);
  const needsCm = Math.min(width, depth);
  const hasCm = Math.min(boxWidth(bed), boxHeight(bed));
  return needsCm > hasCm + TOLERANCE_CM ? { needsCm, hasCm } : null;
}

/** The plantings that an outline would cut or leave out, of those not finished by the day. */
export const leftOutBy = (outline: Polygon, plantings: readonly Planting[], day: Day): Planting[] =>
  plantings.filter((planting) => !isFinishedBy(planting, day) && !liesInside(footprintOf(planting), outline));

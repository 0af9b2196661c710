import { movesIn } from './moves';
import { isFinishedBy, type Span } from './span';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';

/** The records that change. Of a planting that was moved, the start is its first spot's, and the end its last one's. */
export function redate(
  plantings: readonly Planting[],
  { plantedOn, finishedOn }: Partial<Span>,
  bed: readonly Planting[],
): Planting[] {
  const { recordsOf, previousOf, nextOf } = movesIn(bed);
  return plantings.flatMap(recordsOf).map((record) => ({
    ...record,
    ...(plantedOn !== undefined && !previousOf(record) && { plantedOn }),
    ...(finishedOn !== undefined && !nextOf(record) && { finishedOn }),
  }));
}

/** Those that finishing on a day applies to: not what has ended by then, nor, unless that leaves none, what starts later. */
export function toFinishOn(
  day: Day,
  plantings: readonly Planting[],
  bed: readonly Planting[],
): readonly Planting[] {
  const started = plantings.filter((planting) => movesIn(bed).lifeOf(planting).plantedOn <= day);
  return started.length ? started.filter((planting) => !isFinishedBy(planting, day)) : plantings;
}

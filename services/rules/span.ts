import { earlierOf, laterOf, type Day } from '../measures/day';
import type { Planting } from '../model/planting';

/** A planting holds its ground from `plantedOn` up to, but not including, `finishedOn`. */
export type Span = Pick<Planting, 'plantedOn' | 'finishedOn'>;

export const onwardsFrom = (day: Day): Span => ({ plantedOn: day, finishedOn: null });

export const isFinishedBy = ({ finishedOn }: Span, day: Day): boolean =>
  finishedOn !== null && finishedOn <= day;

export const holdsGroundOn = (span: Span, day: Day): boolean =>
  span.plantedOn <= day && !isFinishedBy(span, day);

/** Unlike the ground, a harvest may fall on the last day too. */
export const allowsHarvestOn = ({ plantedOn, finishedOn }: Span, day: Day): boolean =>
  plantedOn <= day && day <= (finishedOn ?? day);

export const spanAround = (spans: readonly Span[]): Span =>
  spans.reduce((a, b) => ({
    plantedOn: earlierOf(a.plantedOn, b.plantedOn),
    finishedOn: a.finishedOn && b.finishedOn && laterOf(a.finishedOn, b.finishedOn),
  }));

/** Whether there is a day on which both hold their ground. */
export const shareTime = (a: Span, b: Span): boolean => {
  const start = laterOf(a.plantedOn, b.plantedOn);
  return !isFinishedBy(a, start) && !isFinishedBy(b, start);
};

/** The largest number that hold their ground on any one day. */
export function mostAtOnce(spans: readonly Span[]): number {
  const starts = spans.map(({ plantedOn }) => plantedOn).sort();
  const ends = spans.flatMap(({ finishedOn }) => finishedOn ?? []).sort();
  let ended = 0;
  return starts.reduce((most, day, index) => {
    while (isFinishedBy({ plantedOn: day, finishedOn: ends[ended] ?? null }, day)) ended++;
    return Math.max(most, index + 1 - ended);
  }, 0);
}

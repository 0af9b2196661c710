import { laterOf, type Day } from '../measures/day';
import type { Planting } from '../model/planting';

/** A planting holds its ground from `plantedOn` up to, but not including, `finishedOn`. */
export type Span = Pick<Planting, 'plantedOn' | 'finishedOn'>;

export const isFinishedBy = ({ finishedOn }: Span, day: Day): boolean =>
  finishedOn !== null && finishedOn <= day;

export const holdsGroundOn = (span: Span, day: Day): boolean =>
  span.plantedOn <= day && !isFinishedBy(span, day);

/** Whether there is a day on which both hold their ground. */
export const shareTime = (a: Span, b: Span): boolean => {
  const start = laterOf(a.plantedOn, b.plantedOn);
  return !isFinishedBy(a, start) && !isFinishedBy(b, start);
};

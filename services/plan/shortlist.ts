import { unique } from '../collections';
import { shownOf } from './selectors';
import type { PlanState } from './state';
import type { Plant } from '../model/plant';

const LENGTH = 8;
const MAX_RECENT = 3;

/** What most first beds hold. */
const STAPLES = ['tomato', 'lettuce', 'carrot', 'basil', 'radish', 'strawberry', 'bush-bean', 'marigold'];

/** The plants that are one tap away: the latest ones of this bed, then suggestions. */
export function shortlistOf(state: PlanState): Plant[] {
  const recent = unique(
    shownOf(state)
      .map(({ plantId }) => plantId)
      .reverse(),
  ).slice(0, MAX_RECENT);
  return unique([...recent, ...STAPLES])
    .filter(state.catalogue.has)
    .slice(0, LENGTH)
    .map(state.catalogue.get);
}

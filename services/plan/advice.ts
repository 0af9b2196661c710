import memoizeOne from 'memoize-one';

import { sortBy, uniqueBy } from '../collections';
import { findingsOf, shownSetOf } from './selectors';
import type { PlanState, Selection } from './state';
import type { Planting } from '../model/planting';
import type { Ground } from '../rules/ground';
import { localRule } from '../rules/localRule';
import { linksAround, NEIGHBOUR_REACH_CM, pairKeyOf, type Link } from '../rules/neighbours';

/** What the rules have to say about plantings, beyond whether they fit. None of it blocks Save. */
export interface Advice {
  readonly links: readonly Link[];
}

const allLinksOf = findingsOf(
  ({ catalogue }) => [catalogue],
  (catalogue) =>
    localRule(NEIGHBOUR_REACH_CM, (planting, ground) => linksAround(planting, ground, catalogue)),
);

/** The advice that involves only the plantings that pass a test. */
export const adviceAmong = ({ links }: Advice, passes: (planting: Planting) => boolean): Advice => ({
  links: links.filter(({ planting, other }) => passes(planting) && passes(other)),
});

const amongShown = memoizeOne((links: readonly Link[], shown: ReadonlySet<Planting>) =>
  adviceAmong({ links }, (planting) => shown.has(planting)),
);

export const adviceOf = (state: PlanState): Advice => amongShown(allLinksOf(state), shownSetOf(state));

/** The advice for plantings that are being dragged over the rest of the ground. */
export const adviceInHand = (state: PlanState, ground: Ground, plantings: readonly Planting[]): Advice => ({
  links: plantings
    .flatMap((planting) => linksAround(planting, ground, state.catalogue))
    .filter(({ other }) => shownSetOf(state).has(other)),
});

/** Each reason that concerns some plantings, once: first those between them, and bad before good. */
export function adviceAbout({ links }: Advice, ids: Selection): Advice {
  const concerned = links.filter(({ planting }) => ids.has(planting.id));
  const rank = ({ other, pairing }: Link) => (ids.has(other.id) ? 0 : 2) + (pairing.kind === 'bad' ? 0 : 1);
  return { links: uniqueBy(sortBy(concerned, rank), pairKeyOf) };
}

const aboutSelection = memoizeOne(adviceAbout);

export const selectionAdviceOf = (state: PlanState): Advice =>
  aboutSelection(adviceOf(state), state.selection);

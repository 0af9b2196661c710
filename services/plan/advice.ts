import memoizeOne from 'memoize-one';
import { shallow } from 'zustand/vanilla/shallow';

import { idsOf, sortBy, uniqueBy } from '../collections';
import { findingsOf, groundOf, relocationsOf, shownOf, shownSetOf } from './selectors';
import type { PlanState, Selection } from './state';
import type { Planting } from '../model/planting';
import { cropRotationWarnings, type CropRotationWarning } from '../rules/cropRotation';
import { groundWithout } from '../rules/ground';
import { localRule } from '../rules/localRule';
import { movesIn } from '../rules/moves';
import { linksAround, NEIGHBOUR_REACH_CM, pairKeyOf, type Link } from '../rules/neighbours';

/** What the rules have to say about plantings, beyond whether they fit. None of it blocks Save. */
export interface Advice {
  readonly links: readonly Link[];
  readonly warnings: readonly CropRotationWarning[];
}

const linksOf = findingsOf(
  ({ catalogue }) => [catalogue],
  (catalogue) =>
    localRule(NEIGHBOUR_REACH_CM, (planting, ground) => linksAround(planting, ground, catalogue)),
  shownOf,
);

const sameItems = <Item>([a]: [readonly Item[]], [b]: [readonly Item[]]) => shallow(a, b);
// Few edits touch a record of a move, so the rule below is seldom set up anew.
const movesAmong = memoizeOne(movesIn, sameItems);
const movesOf = memoizeOne((plantings: readonly Planting[]) =>
  movesAmong(plantings.filter((planting) => planting.movedFromId || movesIn(plantings).nextOf(planting))),
);

const warningsOf = findingsOf(
  (state) => [state.catalogue, movesOf(state.draft.plantings), relocationsOf(state), state.today],
  (catalogue, moves, { mayBeMoved }, today) =>
    localRule(0, (planting, ground) =>
      cropRotationWarnings(planting, mayBeMoved(planting) ? today : planting.plantedOn, {
        ground,
        catalogue,
        moves,
      }),
    ),
  shownOf,
);

/** The advice that involves only the plantings that pass a test. */
export const adviceAmong = (
  { links, warnings }: Advice,
  passes: (planting: Planting) => boolean,
): Advice => ({
  links: links.filter(({ planting, other }) => passes(planting) && passes(other)),
  warnings: warnings.filter(({ planting }) => passes(planting)),
});

const amongShown = memoizeOne(
  (links: Advice['links'], warnings: Advice['warnings'], shown: ReadonlySet<Planting>) =>
    adviceAmong({ links, warnings }, (planting) => shown.has(planting)),
);

export const adviceOf = (state: PlanState): Advice =>
  amongShown(linksOf(state), warningsOf(state), shownSetOf(state));

/** The advice for plantings that are being dragged over the rest of the ground. */
export function adviceInHand(state: PlanState, plantings: readonly Planting[]): Advice {
  const { catalogue, draft, today } = state;
  const ground = groundWithout(groundOf(state), idsOf(plantings));
  const startOf = (planting: Planting) =>
    relocationsOf(state).isEstablished(planting) ? today : planting.plantedOn;
  return {
    links: plantings
      .flatMap((planting) => linksAround(planting, ground, catalogue))
      .filter(({ other }) => shownSetOf(state).has(other)),
    warnings: plantings.flatMap((planting) =>
      cropRotationWarnings(planting, startOf(planting), {
        ground,
        catalogue,
        moves: movesOf(draft.plantings),
      }),
    ),
  };
}

/** Each reason that concerns some plantings, once: first those between them, and bad before good. */
export function adviceAbout({ links, warnings }: Advice, ids: Selection): Advice {
  const concerned = links.filter(({ planting }) => ids.has(planting.id));
  const rank = ({ other, pairing }: Link) => (ids.has(other.id) ? 0 : 2) + (pairing.kind === 'bad' ? 0 : 1);
  const latestFirst = sortBy(
    warnings.filter(({ planting }) => ids.has(planting.id)),
    ({ finishedOn }) => finishedOn,
  ).reverse();
  return {
    links: uniqueBy(sortBy(concerned, rank), pairKeyOf),
    warnings: uniqueBy(
      latestFirst,
      ({ kind, planting, earlier }) => `${kind} ${planting.plantId} ${earlier.plantId}`,
    ),
  };
}

const aboutSelection = memoizeOne(adviceAbout);

export const selectionAdviceOf = (state: PlanState): Advice =>
  aboutSelection(adviceOf(state), state.selection);

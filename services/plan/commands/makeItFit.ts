import { showPlantings } from './dates';
import { idsOf, sortBy } from '../../collections';
import type { Planting } from '../../model/planting';
import { nearestFit } from '../../placement/nearestFit';
import { groundWith } from '../../rules/ground';
import { withPlantings } from '../draft';
import { moveAll } from '../edits';
import { misfitsOf } from '../misfits';
import { changesOf, groundOf, groundUnder, selectedOf, shownOf } from '../selectors';
import type { Command, PlanState } from '../state';

/** A search that finds nothing has been through the whole bed. After a few, the bed is taken to be full. */
const MAX_FAILED_SEARCHES = 5;

/** The groups that Make it fit moves, each as one body. */
function groupsToFit(state: PlanState): (readonly Planting[])[] {
  const { selection } = state;
  const ofSelection = misfitsOf(state).filter(({ planting }) => selection.has(planting.id));
  const overlapsItself = ofSelection.some(({ overlapped }) => overlapped.some(({ id }) => selection.has(id)));
  if (ofSelection.length && !overlapsItself) return [selectedOf(state)];

  // Of two that overlap, the one that was edited or added last gives way.
  const shownIds = idsOf(shownOf(state));
  const editedIds = idsOf(changesOf(state).changed);
  const offenders = (ofSelection.length ? ofSelection : misfitsOf(state))
    .map(({ planting }) => planting)
    .reverse();
  return sortBy(
    offenders.filter(({ id }) => shownIds.has(id)),
    ({ id }) => (editedIds.has(id) ? 0 : 1),
  ).map((one) => [one]);
}

export const makeItFit: Command = (state) => {
  if (!misfitsOf(state).length) return {};
  const groups = groupsToFit(state);
  // Offenders that finished before the planting date are first brought into sight.
  if (!groups.length)
    return showPlantings(
      misfitsOf(state)
        .slice(-1)
        .map(({ planting }) => planting),
    )(state);

  const moved: Planting[] = [];
  let failures = 0;
  for (const group of groups) {
    const offset = nearestFit(groundUnder(state, group, groundWith(groundOf(state), moved)), group);
    if (offset) moved.push(...moveAll(group, offset));
    else if (++failures === MAX_FAILED_SEARCHES) break;
  }
  return {
    draft: withPlantings(state.draft, moved),
    reveal: true,
    notice: failures ? 'noPlaceFits' : undefined,
  };
};

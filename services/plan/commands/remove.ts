import { idsOf } from '../../collections';
import { endingUse } from '../../garden/plants';
import type { Harvest } from '../../model/harvest';
import { harvestsOf, recordIdsOf } from '../../rules/moves';
import { withoutPlantings, withPlantings } from '../draft';
import { selectedOf } from '../selectors';
import type { Command, PlanState } from '../state';
/** A planting that was moved in the garden goes with the records of all its spots. */
const recordsToRemove = (state: PlanState) => recordIdsOf(selectedOf(state), state.draft.plantings);

export const harvestsOfSelection = (state: PlanState): Harvest[] =>
  harvestsOf(state.harvests, recordsToRemove(state));

export const giveUpHarvests =
  (harvests: readonly Harvest[]): Command =>
  (state) => ({ givenUpHarvestIds: new Set([...state.givenUpHarvestIds, ...idsOf(harvests)]) });

export const removeWithHarvests: Command = (state) => ({
  ...giveUpHarvests(harvestsOfSelection(state))(state),
  draft: withoutPlantings(state.draft, recordsToRemove(state)),
});

/** Asks first when harvests would go too. Anything else is one undo away. */
export const removeSelection: Command = (state) =>
  harvestsOfSelection(state).length && !state.asOf
    ? { sheet: { name: 'delete' } }
    : removeWithHarvests(state);

export const endUseOf =
  (plantId: string): Command =>
  ({ draft, today, sheet }) => {
    const { finished, droppedIds } = endingUse(draft.plantings, plantId, today);
    return { draft: withoutPlantings(withPlantings(draft, finished), droppedIds), sheet };
  };

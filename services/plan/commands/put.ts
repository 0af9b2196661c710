import { idsOf } from '../../collections';
import type { Planting } from '../../model/planting';
import { withPlantings } from '../draft';
import { selectedOf } from '../selectors';
import type { Change, Command, PlanState } from '../state';

/** Puts new or changed plantings into the draft, and selects them. */
export const put = (state: PlanState, plantings: readonly Planting[]): Change => ({
  draft: withPlantings(state.draft, plantings),
  selection: idsOf(plantings),
});

/** Makes a command that does nothing while nothing is selected. */
export const onSelection =
  (act: (selected: readonly Planting[], state: PlanState) => Change): Command =>
  (state) =>
    selectedOf(state).length ? act(selectedOf(state), state) : {};

export const editSelection = (
  edit: (selected: readonly Planting[], state: PlanState) => readonly Planting[],
): Command =>
  onSelection((selected, state) => ({ draft: withPlantings(state.draft, edit(selected, state)) }));

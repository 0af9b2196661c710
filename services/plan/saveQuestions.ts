import { idsOf } from '../collections';
import { withPlantings } from './draft';
import { changesOf, relocationsOf } from './selectors';
import type { PlanState, Snapshot } from './state';
import type { Harvest } from '../model/harvest';
import type { Planting } from '../model/planting';
import { findClash } from '../rules/fit';
import { harvestsOf } from '../rules/moves';

/** How to take established plantings that have changed place. */
export type Relocation = 'moved' | 'corrected';

/** Harvests that Save would delete without the gardener having agreed, as after undoing a planting. */
export const harvestsAtRisk = (state: PlanState): Harvest[] =>
  harvestsOf(state.harvests, new Set(changesOf(state).removedIds)).filter(
    ({ id }) => !state.givenUpHarvestIds.has(id),
  );

export const possiblyMoved = (state: PlanState): Planting[] =>
  changesOf(state).changed.filter(relocationsOf(state).mayBeMoved);

/** The plan as it is to be saved. Younger plantings that were moved along with established ones count as moved too. */
export function planToSave(state: PlanState, relocation: Relocation): Pick<Snapshot, 'draft' | 'selection'> {
  const { draft, selection, newId } = state;
  if (relocation === 'corrected') return { draft, selection };
  const records = changesOf(state).changed.flatMap((planting) =>
    relocationsOf(state).recordsOfMove(planting, newId),
  );
  const successors = records.filter(({ movedFromId }) => selection.has(movedFromId ?? ''));
  return { draft: withPlantings(draft, records), selection: new Set([...selection, ...idsOf(successors)]) };
}

/** A planting that would have shared its ground in the past, if the edit were taken this way. */
export function clashIf(state: PlanState, relocation: Relocation): Planting | undefined {
  const { plantings } = planToSave(state, relocation).draft;
  const editedIds = idsOf(changesOf(state).changed);
  return findClash(
    plantings.filter(({ id }) => editedIds.has(id)),
    plantings,
  );
}

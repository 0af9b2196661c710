import { byId, idsOf } from '../collections';
import { sameDates, withPlantings } from './draft';
import { changesOf, relocationsOf } from './selectors';
import type { PlanState, Snapshot } from './state';
import type { Harvest } from '../model/harvest';
import type { Planting } from '../model/planting';
import { findClash } from '../rules/fit';
import { harvestsOf, heirsOf } from '../rules/moves';

/** How to take established plantings that have changed place. */
export type Relocation = 'moved' | 'corrected';

/** Harvests that Save would delete without the gardener having agreed, as after undoing a planting. */
export function harvestsAtRisk(state: PlanState): Harvest[] {
  const removedIds = new Set(changesOf(state).removedIds);
  const heirs = heirsOf(removedIds, state.saved.plantings);
  return harvestsOf(state.harvests, removedIds).filter(
    ({ id, plantingId }) => !heirs.has(plantingId) && !state.givenUpHarvestIds.has(id),
  );
}

/** Saved plantings whose dates the draft changes. Undo can do that without any form having checked them. */
export function redatedIn(state: PlanState): Planting[] {
  const saved = byId(state.saved.plantings);
  return changesOf(state).changed.filter(
    (planting) => saved.has(planting.id) && !sameDates(planting, saved.get(planting.id)),
  );
}

export const possiblyMoved = (state: PlanState): Planting[] =>
  changesOf(state).changed.filter(relocationsOf(state).mayBeMoved);

/**
 * Gives a successor to each planting that has left its spot, younger ones too. The undo steps get the same
 * successors, or undoing a later edit would take the old spots out of history again.
 */
export function recordMoves(state: PlanState): Pick<PlanState, keyof Snapshot | 'undoStack'> {
  const withMoves = moveRecorder(state);
  const { past, future } = state.undoStack;
  return { ...withMoves(state), undoStack: { past: past.map(withMoves), future: future.map(withMoves) } };
}

function moveRecorder(state: PlanState): (snapshot: Snapshot) => Snapshot {
  const { hasLeftItsSpot, recordsOfMove } = relocationsOf(state);
  const successorIds = new Map(
    changesOf(state)
      .changed.filter(hasLeftItsSpot)
      .map(({ id }) => [id, state.newId()]),
  );
  return ({ draft, selection }) => {
    const records = draft.plantings.flatMap((planting) => {
      const successorId = successorIds.get(planting.id);
      return successorId ? recordsOfMove(planting, successorId) : [];
    });
    return {
      draft: withPlantings(draft, records),
      selection: new Set([...selection].flatMap((id) => [id, successorIds.get(id) ?? id])),
      trail: null,
    };
  };
}

/** A planting that would have shared its ground in the past, if the edit were taken this way. */
export function clashIf(state: PlanState, relocation: Relocation): Planting | undefined {
  const { plantings } = (relocation === 'moved' ? moveRecorder(state)(state) : state).draft;
  const editedIds = idsOf(changesOf(state).changed);
  return findClash(
    plantings.filter(({ id }) => editedIds.has(id)),
    plantings,
  );
}

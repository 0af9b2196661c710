import { changesBetween, isEmpty, withChanges, type Draft } from './draft';
import { snapshotOf, type PlanState, type Snapshot, type Surroundings } from './state';
import { catalogueWith } from '../catalogue/catalogue';
import { plantingsIn } from '../garden/plantings';
import type { Day } from '../measures/day';
import { outlineOf, type Bed } from '../model/bed';
import type { Garden } from '../model/garden';

export const savedPlanOf = (garden: Garden, bed: Bed): Draft => ({
  outline: outlineOf(bed),
  plantings: plantingsIn(garden, bed.id),
});

export const surroundingsOf = (
  garden: Garden,
  bed: Bed,
  today: Day,
): Omit<Surroundings, 'saved' | 'newId'> => ({
  bed,
  today,
  catalogue: catalogueWith(garden.customPlants),
  units: garden.settings.units,
  isSnapping: garden.settings.snapping ?? true,
});

/**
 * Takes in what was saved elsewhere, such as in another tab. The draft and every undo step keep only their own
 * differences, or the next Save would take those changes back.
 */
export function rebase(state: PlanState, saved: Draft): PlanState {
  if (isEmpty(changesBetween(state.saved, saved))) return state;
  const carryOver = (snapshot: Snapshot) => ({
    ...snapshot,
    draft: withChanges(saved, changesBetween(state.saved, snapshot.draft)),
  });
  const { past, future } = state.undoStack;
  return {
    ...state,
    ...carryOver(snapshotOf(state)),
    saved,
    undoStack: { past: past.map(carryOver), future: future.map(carryOver) },
  };
}

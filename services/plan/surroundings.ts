import { byId } from '../collections';
import { changesBetween, isEmpty, withChanges, type Draft } from './draft';
import { snapshotOf, type PlanState, type Snapshot, type Surroundings } from './state';
import { catalogueWith } from '../catalogue/catalogue';
import { plantingsIn } from '../garden/plantings';
import type { Day } from '../measures/day';
import { outlineOf, type Bed } from '../model/bed';
import type { Garden } from '../model/garden';
import type { Planting } from '../model/planting';
import { movesIn } from '../rules/moves';
import type { Span } from '../rules/span';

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
  harvests: garden.harvests,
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
  const [before, now] = [byId(state.saved.plantings), byId(saved.plantings)];
  // A planting can be moved here and given new dates elsewhere, and then keeps both.
  const withTheirDates = (own: Planting): Planting => {
    const pick = <End extends keyof Span>(end: End) =>
      (own[end] === before.get(own.id)?.[end] ? (now.get(own.id) ?? own) : own)[end];
    return { ...own, plantedOn: pick('plantedOn'), finishedOn: pick('finishedOn') };
  };
  // An edit of a record that was deleted elsewhere, or left behind by a move, has nothing to apply to.
  const isOvertaken = (own: Planting) =>
    (before.has(own.id) && !now.has(own.id)) ||
    (movesIn(saved.plantings).nextOf(own) && !movesIn(state.saved.plantings).nextOf(own));
  const carryOver = (snapshot: Snapshot) => {
    const own = changesBetween(state.saved, snapshot.draft);
    return {
      ...snapshot,
      draft: withChanges(saved, {
        ...own,
        changed: own.changed.filter((each) => !isOvertaken(each)).map(withTheirDates),
      }),
    };
  };
  const { past, future } = state.undoStack;
  return {
    ...state,
    ...carryOver(snapshotOf(state)),
    saved,
    undoStack: { past: past.map(carryOver), future: future.map(carryOver) },
  };
}

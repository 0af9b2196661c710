import memoizeOne from 'memoize-one';

import { byId, idsOf } from '../collections';
import { sameSpot, type Draft } from './draft';
import { addDays, type Day } from '../measures/day';
import type { Planting } from '../model/planting';
import { movesIn } from '../rules/moves';
import { holdsGroundOn } from '../rules/span';

/** After standing for longer than this, a planting that changes place may really have been dug up and moved. */
const SETTLING_DAYS = 14;

/** Tells, from the saved plan, which edits may be moves in the garden and not corrections. */
export const relocationsFrom = memoizeOne((saved: Draft, today: Day) => {
  // The draft may finish a planting today, and have moved it as well.
  const isStanding = ({ plantedOn, finishedOn }: Planting) =>
    plantedOn < today && (finishedOn ?? today) >= today;
  const standing = byId(
    saved.plantings.filter((planting) => isStanding(planting) && holdsGroundOn(planting, today)),
  );
  const settledBefore = addDays(today, -SETTLING_DAYS);

  const savedOf = (planting: Planting) => (isStanding(planting) ? standing.get(planting.id) : undefined);
  const establishedIds = idsOf(
    [...standing.values()].filter((each) => movesIn(saved.plantings).lifeOf(each).plantedOn < settledBefore),
  );
  const isEstablished = (planting: Planting) => isStanding(planting) && establishedIds.has(planting.id);
  const hasLeftItsSpot = (planting: Planting) => !sameSpot(planting, savedOf(planting) ?? planting);

  return {
    isEstablished,
    hasLeftItsSpot,
    /** Until Save asks, such a planting is taken to stand on its new spot only from today. */
    mayBeMoved: (planting: Planting) => isEstablished(planting) && hasLeftItsSpot(planting),
    /** The old record, which finishes today, and its successor. None if the planting has stayed where it was. */
    recordsOfMove(planting: Planting, successorId: string): Planting[] {
      const old = savedOf(planting);
      if (!old || !hasLeftItsSpot(planting)) return [];
      return [
        { ...old, plantedOn: planting.plantedOn, finishedOn: today },
        { ...planting, id: successorId, plantedOn: today, movedFromId: old.id },
      ];
    },
  };
});

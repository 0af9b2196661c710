import { byId, idsOf } from '../collections';
import type { Harvest } from '../model/harvest';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import type { Span } from './span';

/** A planting that was moved in the garden has one record for each spot. This joins them up again. */
export const movesIn = perObject((plantings: readonly Planting[]) => {
  const successors = new Map(
    plantings.flatMap((each) => (each.movedFromId ? [[each.movedFromId, each] as const] : [])),
  );
  const leftSpots = byId(plantings.filter(({ id }) => successors.has(id)));
  const previousOf = ({ movedFromId }: Planting) => leftSpots.get(movedFromId ?? '');
  const nextOf = ({ id }: Planting) => successors.get(id);

  function follow(start: Planting, step: typeof nextOf): Planting[] {
    const chain: Planting[] = [];
    for (let at = step(start); at && !chain.includes(at); at = step(at)) chain.push(at);
    return chain;
  }
  /** All the records of one planting, oldest first. */
  const recordsOf = (planting: Planting) => [
    ...follow(planting, previousOf).reverse(),
    planting,
    ...follow(planting, nextOf),
  ];

  const latestOf = (planting: Planting) => follow(planting, nextOf).at(-1) ?? planting;

  return {
    previousOf,
    latestOf,
    nextOf,
    recordsOf,
    /** From when it first went in until it finished, wherever it stood. */
    lifeOf: (planting: Planting): Span => ({
      plantedOn: (follow(planting, previousOf).at(-1) ?? planting).plantedOn,
      finishedOn: latestOf(planting).finishedOn,
    }),
  };
});

export type Moves = ReturnType<typeof movesIn>;

/** The ids of some plantings' records at all their spots. */
export const recordIdsOf = (some: readonly Planting[], all: readonly Planting[]): Set<string> =>
  idsOf(some.flatMap(movesIn(all).recordsOf));

export const harvestsOf = (harvests: readonly Harvest[], plantingIds: ReadonlySet<string>): Harvest[] =>
  harvests.filter(({ plantingId }) => plantingIds.has(plantingId));

/** For each removed record whose planting lives on, as when a move is undone: the record that takes its harvests. */
export function heirsOf(removedIds: ReadonlySet<string>, all: readonly Planting[]): Map<string, string> {
  const removed = all.filter(({ id }) => removedIds.has(id));
  return new Map(
    removed.flatMap((planting) => {
      const heir = movesIn(all)
        .recordsOf(planting)
        .find(({ id }) => !removedIds.has(id));
      return heir ? [[planting.id, heir.id]] : [];
    }),
  );
}

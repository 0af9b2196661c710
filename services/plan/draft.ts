import { byId, idsOf, upsert, without } from '../collections';
import { distance } from '../geometry/point';
import { sameOutline, type Outline } from '../model/bed';
import type { PlanChanges } from '../model/planChanges';
import type { Planting } from '../model/planting';
import { sizeOf } from '../rules/footprint';

/** One state of a bed's plan, with all its plantings: finished, growing and planned. It need not be valid. */
export interface Draft {
  readonly outline: Outline;
  readonly plantings: readonly Planting[];
}

export type DraftChanges = Omit<PlanChanges, 'id'>;

/** Turning there and back leaves rounding error, which is not a change. */
const ROUNDING_ERROR_CM = 1e-6;

export function sameSpot(a: Planting, b: Planting): boolean {
  const [sizeA, sizeB] = [sizeOf(a), sizeOf(b)];
  const errors = [distance(a.center, b.center), sizeA.width - sizeB.width, sizeA.depth - sizeB.depth];
  return a.rotationDeg === b.rotationDeg && errors.every((error) => Math.abs(error) < ROUNDING_ERROR_CM);
}

export const sameDates = (a: Planting, b: Planting | undefined): b is Planting =>
  a.plantedOn === b?.plantedOn && a.finishedOn === b.finishedOn;

export const samePlanting = (a: Planting, b: Planting | undefined): boolean =>
  a === b || (sameDates(a, b) && sameSpot(a, b));

export function changesBetween(before: Draft, after: Draft): DraftChanges {
  const old = byId(before.plantings);
  const keptIds = idsOf(after.plantings);
  return {
    outline: sameOutline(before.outline, after.outline) ? null : after.outline,
    changed: after.plantings.filter((planting) => !samePlanting(planting, old.get(planting.id))),
    removedIds: [...old.keys()].filter((id) => !keptIds.has(id)),
  };
}

export const isEmpty = ({ outline, changed, removedIds }: DraftChanges): boolean =>
  !outline && !changed.length && !removedIds.length;

export const withPlantings = (draft: Draft, plantings: readonly Planting[]): Draft => ({
  ...draft,
  plantings: upsert(draft.plantings, plantings),
});

export const withoutPlantings = (draft: Draft, ids: ReadonlySet<string>): Draft => ({
  ...draft,
  plantings: without(draft.plantings, ({ id }) => ids.has(id)),
});

export const withChanges = (draft: Draft, { outline, changed, removedIds }: DraftChanges): Draft => ({
  ...withoutPlantings(withPlantings(draft, changed), new Set(removedIds)),
  outline: outline ?? draft.outline,
});

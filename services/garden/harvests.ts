import type { Harvest } from '../model/harvest';

export const harvestsOf = (harvests: readonly Harvest[], plantingIds: ReadonlySet<string>): Harvest[] =>
  harvests.filter(({ plantingId }) => plantingIds.has(plantingId));

import type { GardenChange } from '../model/garden';

/** Several changes as one action, which is stored wholly or not at all. */
export const together =
  (...changes: readonly (GardenChange | null)[]): GardenChange =>
  (garden) =>
    changes.reduce((result, change) => change?.(result) ?? result, garden);

import type { Bed } from './bed';
import type { Harvest } from './harvest';
import type { Plant } from './plant';
import type { Planting } from './planting';
import type { Settings } from './settings';

/** Everything that the gardener has saved. */
export interface Garden {
  readonly settings: Settings;
  readonly beds: readonly Bed[];
  readonly customPlants: readonly Plant[];
  readonly plantings: readonly Planting[];
  readonly harvests: readonly Harvest[];
}

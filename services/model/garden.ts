import type { Bed } from './bed';
import type { Harvest } from './harvest';
import type { PlanChanges } from './planChanges';
import type { Plant } from './plant';
import type { Planting } from './planting';
import type { Settings } from './settings';

/** Everything that the device keeps. */
export interface Garden {
  readonly settings: Settings;
  readonly beds: readonly Bed[];
  readonly customPlants: readonly Plant[];
  readonly plantings: readonly Planting[];
  readonly harvests: readonly Harvest[];
  readonly drafts: readonly PlanChanges[];
}

/** One action of the gardener. It is pure, so that it can be applied again to a garden that changed meanwhile. */
export type GardenChange = (garden: Garden) => Garden;

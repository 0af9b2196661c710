import { idsOf, upsert, without } from '../collections';
import type { Garden, GardenChange } from '../model/garden';
import type { Harvest, HarvestUnit } from '../model/harvest';
import { harvestsOf } from '../rules/moves';

export const putHarvest =
  (harvest: Harvest): GardenChange =>
  (garden) => ({ ...garden, harvests: upsert(garden.harvests, [harvest]) });

export const deleteHarvest =
  (harvestId: string): GardenChange =>
  (garden) => ({ ...garden, harvests: without(garden.harvests, ({ id }) => id === harvestId) });

export function lastUnitFor({ plantings, harvests }: Garden, plantId: string): HarvestUnit | undefined {
  return harvestsOf(harvests, idsOf(plantings.filter((planting) => planting.plantId === plantId))).at(-1)
    ?.unit;
}

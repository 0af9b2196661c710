import { groupBy, upsert, without } from '../collections';
import type { Garden, GardenChange } from '../model/garden';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';

const byBed = perObject((plantings: readonly Planting[]) => groupBy(plantings, ({ bedId }) => bedId));

export const plantingsIn = ({ plantings }: Pick<Garden, 'plantings'>, bedId: string): readonly Planting[] =>
  byBed(plantings).get(bedId) ?? [];

export const putPlantings =
  (plantings: readonly Planting[]): GardenChange =>
  (garden) => ({ ...garden, plantings: upsert(garden.plantings, plantings) });

/** Their harvests go with them. */
export const removePlantings =
  (ids: ReadonlySet<string>): GardenChange =>
  (garden) => ({
    ...garden,
    plantings: without(garden.plantings, ({ id }) => ids.has(id)),
    harvests: without(garden.harvests, ({ plantingId }) => ids.has(plantingId)),
  });

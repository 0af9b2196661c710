import { groupBy, upsert, without } from '../collections';
import type { Garden, GardenChange } from '../model/garden';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { harvestsOf, heirsOf } from '../rules/moves';

const byBed = perObject((plantings: readonly Planting[]) => groupBy(plantings, ({ bedId }) => bedId));

export const plantingsIn = ({ plantings }: Pick<Garden, 'plantings'>, bedId: string): readonly Planting[] =>
  byBed(plantings).get(bedId) ?? [];

export const putPlantings =
  (plantings: readonly Planting[]): GardenChange =>
  (garden) => ({ ...garden, plantings: upsert(garden.plantings, plantings) });

/** Their harvests go with them, unless the same planting has a record at another spot. */
export const removePlantings =
  (ids: ReadonlySet<string>): GardenChange =>
  (garden) => {
    const heirs = heirsOf(ids, garden.plantings);
    const handedOn = harvestsOf(garden.harvests, ids).flatMap((harvest) => {
      const plantingId = heirs.get(harvest.plantingId);
      return plantingId ? { ...harvest, plantingId } : [];
    });
    return {
      ...garden,
      plantings: without(garden.plantings, ({ id }) => ids.has(id)),
      harvests: without(upsert(garden.harvests, handedOn), ({ plantingId }) => ids.has(plantingId)),
    };
  };

import { idsOf, upsert, without } from '../collections';
import { putPlantings, removePlantings } from './plantings';
import { changeSettings } from './settings';
import { together } from './together';
import type { Day } from '../measures/day';
import type { Garden, GardenChange } from '../model/garden';
import type { Plant } from '../model/plant';
import type { Planting } from '../model/planting';
import { isFinishedBy } from '../rules/span';

export const setFavourite =
  (plantId: string, isFavourite: boolean): GardenChange =>
  (garden) => {
    const others = (garden.settings.favouritePlantIds ?? []).filter((id) => id !== plantId);
    return changeSettings({ favouritePlantIds: isFavourite ? [...others, plantId] : others })(garden);
  };

export const putCustomPlant =
  (plant: Plant): GardenChange =>
  (garden) => ({ ...garden, customPlants: upsert(garden.customPlants, [plant]) });

/** Saved plantings of a plant, and those in unsaved plans. One that is in both is listed twice. */
export const plantingsOfPlant = ({ plantings, drafts }: Garden, plantId: string): Planting[] =>
  [...plantings, ...drafts.flatMap(({ changed }) => changed)].filter(
    (planting) => planting.plantId === plantId,
  );

/** What it takes to end a plant's use today: those in the ground finish, and those only planned are dropped. */
export function endingUse(plantings: readonly Planting[], plantId: string, today: Day) {
  const inUse = plantings.filter(
    (planting) => planting.plantId === plantId && !isFinishedBy(planting, today),
  );
  return {
    finished: inUse
      .filter(({ plantedOn }) => plantedOn <= today)
      .map((planting) => ({ ...planting, finishedOn: today })),
    droppedIds: idsOf(inUse.filter(({ plantedOn }) => plantedOn > today)),
  };
}

export const endUseOfPlant =
  (plantId: string, today: Day): GardenChange =>
  (garden) => {
    const drafts = garden.drafts.map((draft) => {
      const { finished, droppedIds } = endingUse(draft.changed, plantId, today);
      return { ...draft, changed: without(upsert(draft.changed, finished), ({ id }) => droppedIds.has(id)) };
    });
    const { finished, droppedIds } = endingUse(garden.plantings, plantId, today);
    return together(putPlantings(finished), removePlantings(droppedIds))({ ...garden, drafts });
  };

/** A plant that anything still refers to is only hidden, so that history keeps its name. */
export const deleteCustomPlant =
  (plant: Plant, isRemembered: boolean): GardenChange =>
  (garden) => {
    const rest = setFavourite(plant.id, false)(garden);
    if (isRemembered || plantingsOfPlant(garden, plant.id).length)
      return putCustomPlant({ ...plant, isDeleted: true })(rest);
    return { ...rest, customPlants: without(garden.customPlants, ({ id }) => id === plant.id) };
  };

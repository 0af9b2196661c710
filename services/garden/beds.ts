import { idsOf, upsert, without } from '../collections';
import { plantingsIn, removePlantings } from './plantings';
import { addDays, type Day } from '../measures/day';
import { outlineOf, sameOutline, type Bed, type Outline } from '../model/bed';
import type { Garden, GardenChange } from '../model/garden';
import { isFinishedBy } from '../rules/span';

export const findBed = (garden: Garden, bedId: string): Bed | undefined =>
  garden.beds.find(({ id }) => id === bedId);

export const putBed =
  (bed: Bed): GardenChange =>
  (garden) => ({ ...garden, beds: upsert(garden.beds, [bed]) });

export const renameBed =
  (bedId: string, name: string): GardenChange =>
  (garden) => {
    const bed = findBed(garden, bedId);
    return bed ? putBed({ ...bed, name })(garden) : garden;
  };

export const reshapeBed =
  (bedId: string, outline: Outline, today: Day): GardenChange =>
  (garden) => {
    const bed = findBed(garden, bedId);
    if (!bed || sameOutline(bed, outline)) return garden;

    // An outline that never lasted a night was a first try, not a part of the bed's history.
    const lastDay = addDays(today, -1);
    const earlier = bed.earlierOutlines ?? [];
    const hasPast =
      bed.createdAt < today || plantingsIn(garden, bedId).some((planting) => isFinishedBy(planting, today));
    const isHistory = hasPast && earlier.every((old) => old.lastDay < lastDay);
    const history = isHistory && { earlierOutlines: [...earlier, { ...outlineOf(bed), lastDay }] };
    return putBed({ ...bed, ...outlineOf(outline), ...history })(garden);
  };

export const deleteBed =
  (bedId: string): GardenChange =>
  (garden) => ({
    ...removePlantings(idsOf(plantingsIn(garden, bedId)))(garden),
    beds: without(garden.beds, ({ id }) => id === bedId),
    drafts: without(garden.drafts, ({ id }) => id === bedId),
  });

export function unusedBedName(beds: readonly Bed[], nameFor: (number: number) => string): string {
  const taken = new Set(beds.map(({ name }) => name));
  let number = beds.length + 1;
  while (taken.has(nameFor(number))) number++;
  return nameFor(number);
}

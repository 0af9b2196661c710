import { upsert, without } from '../collections';
import { findBed, reshapeBed } from './beds';
import { putPlantings, removePlantings } from './plantings';
import { together } from './together';
import type { Day } from '../measures/day';
import type { Garden, GardenChange } from '../model/garden';
import type { PlanChanges } from '../model/planChanges';

/** Another browser tab may have deleted the bed while its plan was open here. */
const ifBedExists =
  (bedId: string, change: GardenChange): GardenChange =>
  (garden) =>
    findBed(garden, bedId) ? change(garden) : garden;

export const findDraft = ({ drafts }: Garden, bedId: string): PlanChanges | undefined =>
  drafts.find(({ id }) => id === bedId);

export const keepDraft = (changes: PlanChanges): GardenChange =>
  ifBedExists(changes.id, (garden) => ({ ...garden, drafts: upsert(garden.drafts, [changes]) }));

export const dropDraft =
  (bedId: string): GardenChange =>
  (garden) => ({ ...garden, drafts: without(garden.drafts, ({ id }) => id === bedId) });

export const savePlan = ({ id, outline, changed, removedIds }: PlanChanges, today: Day): GardenChange =>
  ifBedExists(
    id,
    together(
      putPlantings(changed),
      removePlantings(new Set(removedIds)),
      outline && reshapeBed(id, outline, today),
      dropDraft(id),
    ),
  );

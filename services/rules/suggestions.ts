import { pairingOf } from '../catalogue/pairings';
import { sortBy } from '../collections';
import type { Calendar } from './calendar';
import type { Plant, Task } from '../model/plant';

const SUITABILITIES = ['good', 'inSeason', 'neutral', 'bad'] as const;
export type Suitability = (typeof SUITABILITIES)[number];

export interface Suggestion {
  readonly plant: Plant;
  readonly suitability: Suitability;
  /** The plants of the bed that make it a good or a bad neighbour. */
  readonly reasons: readonly Plant[];
  /** The way to start it whose window is open today. */
  readonly task?: Task;
}

export function suggestionFor(
  plant: Plant,
  bedPlants: readonly Plant[],
  calendar: Calendar | null,
): Suggestion {
  const task = calendar?.openTasks(plant).find((open) => open !== 'harvest');
  for (const kind of ['bad', 'good'] as const) {
    const reasons = bedPlants.filter((other) => pairingOf(plant, other)?.kind === kind);
    if (reasons.length) return { plant, suitability: kind, reasons, task };
  }
  return { plant, suitability: task ? 'inSeason' : 'neutral', reasons: [], task };
}

/** Most suitable first. Among good neighbours, those in season lead, then those that suit more of the bed. */
export function suggest(
  plants: readonly Plant[],
  bedPlants: readonly Plant[],
  calendar: Calendar | null,
): Suggestion[] {
  const merit = ({ suitability, reasons, task }: Suggestion) =>
    suitability === 'good' ? reasons.length + (task ? bedPlants.length : 0) : 0;
  const byMerit = sortBy(
    plants.map((plant) => suggestionFor(plant, bedPlants, calendar)),
    (each) => -merit(each),
  );
  return sortBy(byMerit, ({ suitability }) => SUITABILITIES.indexOf(suitability));
}

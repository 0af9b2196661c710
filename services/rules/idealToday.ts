import { groupBy, sortBy, unique } from '../collections';
import type { Calendar } from './calendar';
import { movesIn } from './moves';
import { holdsGroundOn, isFinishedBy } from './span';
import { addMonths } from '../measures/day';
import { periodsOf, type Plant, type Task } from '../model/plant';
import type { Planting } from '../model/planting';

const SOURCES = ['beds', 'favourites', 'catalogue'] as const;

/** A planting that went in longer than this before a window opened is not waiting for that window. */
const ESTABLISHED_MONTHS = 6;

/** A harvest that starts this late, like that of asparagus, belongs to the season after planting. */
const SECOND_SEASON_WEEK = 44;

export interface TodayTask {
  readonly plant: Plant;
  readonly task: Task;
  readonly source: (typeof SOURCES)[number];
  readonly bedIds: readonly string[];
}

/** Every open window: first for plants in beds, then for favourites, then for the rest. */
export function idealToday(
  plants: readonly Plant[],
  plantings: readonly Planting[],
  favouriteIds: readonly string[] | undefined,
  calendar: Calendar,
): TodayTask[] {
  const { today } = calendar;
  const { lifeOf } = movesIn(plantings);
  const current = groupBy(
    plantings.filter((planting) => !isFinishedBy(planting, today)),
    ({ plantId }) => plantId,
  );

  const tasks = plants.flatMap((plant) => {
    const open = calendar.openTasks(plant);
    const own = current.get(plant.id) ?? [];
    return periodsOf(plant).flatMap(({ task, period }): TodayTask[] => {
      if (!open.includes(task)) return [];
      const settledBefore = own.length
        ? addMonths(calendar.windowOf(period).from, -ESTABLISHED_MONTHS)
        : today;
      const isEstablished = (each: Planting) => lifeOf(each).plantedOn < settledBefore;
      const isRipe = (each: Planting) =>
        holdsGroundOn(each, today) && (period.startWeek < SECOND_SEASON_WEEK || isEstablished(each));
      const concerned = own.filter((each) => (task === 'harvest' ? isRipe(each) : !isEstablished(each)));
      if (task === 'harvest' && !concerned.length) return [];
      const source = concerned.length
        ? 'beds'
        : favouriteIds?.includes(plant.id)
          ? 'favourites'
          : 'catalogue';
      return [{ plant, task, source, bedIds: unique(concerned.map(({ bedId }) => bedId)) }];
    });
  });
  return sortBy(tasks, ({ source }) => SOURCES.indexOf(source));
}

/** The number of different plants whose sowing task names the bed. */
export const countToSow = (tasks: readonly TodayTask[], bedId: string): number =>
  unique(
    tasks
      .filter(({ task, bedIds }) => (task === 'sowIndoor' || task === 'sowDirect') && bedIds.includes(bedId))
      .map(({ plant }) => plant),
  ).length;

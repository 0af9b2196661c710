import memoizeOne from 'memoize-one';

import { useFormat } from '@/contexts/format';
import { catalogueWith } from '@/services/catalogue/catalogue';
import { idealToday, type TodayTask } from '@/services/rules/idealToday';

import { useCalendar } from './useCalendar';
import { useGarden } from './useGarden';

const NO_TASKS: readonly TodayTask[] = [];

// Shared, since every bed's card asks.
const tasksFor = memoizeOne(idealToday);

export function useIdealToday(): readonly TodayTask[] {
  const { byName } = useFormat();
  const calendar = useCalendar();
  return useGarden(({ customPlants, plantings, settings }) =>
    calendar
      ? tasksFor(byName(catalogueWith(customPlants).plants), plantings, settings.favouritePlantIds, calendar)
      : NO_TASKS,
  );
}

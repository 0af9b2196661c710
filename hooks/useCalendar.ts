import memoizeOne from 'memoize-one';

import { createCalendar, type Calendar } from '@/services/rules/calendar';

import { useGarden } from './useGarden';
import { useToday } from './useToday';

const calendarFor = memoizeOne(createCalendar);

/** Null until the gardener has set a last frost. */
export function useCalendar(): Calendar | null {
  const today = useToday();
  return useGarden(
    ({ settings: { lastFrost, hemisphere } }) => lastFrost && calendarFor(lastFrost, hemisphere, today),
  );
}

import { minBy } from '../collections';
import { addDays, dayIn, daysBetween, yearOf, type Day } from '../measures/day';
import { TASKS, type Period, type Plant, type Task } from '../model/plant';
import type { Hemisphere, MonthDay } from '../model/settings';

/** Both days are included. */
export interface Window {
  readonly from: Day;
  readonly to: Day;
}

/** A garden's year starts in midwinter. */
const FIRST_MONTH: Record<Hemisphere, number> = { N: 1, S: 7 };

/** A period reaches from a year before its frost to two after it, so these frosts can all bear on this year. */
const YEARS_AROUND = [2, 1, 0, -1, -2, -3];

/** Turns weeks from the last frost into dates around one day. It counts in days from today until a date is asked for. */
export function createCalendar(frost: MonthDay, hemisphere: Hemisphere, today: Day) {
  const fromToday = (year: number, { month, day }: MonthDay) => daysBetween(today, dayIn(year, month, day));
  const frosts = YEARS_AROUND.map((years) => fromToday(yearOf(today) + years, frost));

  const newYear = { month: FIRST_MONTH[hemisphere], day: 1 };
  const startYear = yearOf(today) - (fromToday(yearOf(today), newYear) > 0 ? 1 : 0);
  const yearStart = fromToday(startYear, newYear);
  const yearLength = fromToday(startYear + 1, newYear) - yearStart;
  const shareOfYear = (days: number) => (days - yearStart) / yearLength;

  const runsOf = ({ startWeek, endWeek }: Period) =>
    frosts.map((at) => ({ first: at + 7 * startWeek, last: at + 7 * endWeek }));
  const openRun = (period: Period) => runsOf(period).find(({ first, last }) => first <= 0 && last >= 0);

  return {
    today,
    firstMonth: newYear.month,
    todayShare: shareOfYear(0.5),
    openTasks: ({ periods }: Plant): Task[] =>
      TASKS.filter((task) => periods[task] && openRun(periods[task])),
    /** The window that is open today, or else the one that opens in this garden year. */
    windowOf(period: Period): Window {
      const run = openRun(period) ?? minBy(runsOf(period), ({ first }) => Math.abs(shareOfYear(first) - 0.5));
      return { from: addDays(today, run?.first ?? 0), to: addDays(today, run?.last ?? 0) };
    },
    /** The parts of this garden year that a period covers, each from 0 to 1. */
    sharesOf: (period: Period) =>
      runsOf(period)
        .map(({ first, last }) => ({
          from: Math.max(0, shareOfYear(first)),
          to: Math.min(1, shareOfYear(last + 1)),
        }))
        .filter(({ from, to }) => from < to),
  };
}

export type Calendar = ReturnType<typeof createCalendar>;

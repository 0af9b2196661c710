import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day as `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;

export const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

/** The start of the day, in local time. */
export const toDate = (day: Day): Date => parseISO(day);

export const addDays = (day: Day, days: number): Day => toDay(addDaysToDate(toDate(day), days));

export const addMonths = (day: Day, months: number): Day => toDay(addMonthsToDate(toDate(day), months));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(toDate(to), toDate(from));

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const monthOf = (day: Day): number => Number(day.slice(5, 7));

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

/** For days that have no year, since every day exists in it. */
export const LEAP_YEAR = 2024;

export const mostDaysIn = (month: number): number => new Date(LEAP_YEAR, month, 0).getDate();

/** A day past the month's end means its last one: 29 February is the 28th in most years. */
export const dayIn = (year: number, month: number, day: number): Day =>
  earlierOf(toDay(new Date(year, month - 1, day)), toDay(new Date(year, month, 0)));

/** The six whole weeks that a calendar shows for a day's month. Sunday is weekday 0. */
export function monthPage(day: Day, firstWeekday: number): Day[] {
  const first = dayIn(yearOf(day), monthOf(day), 1);
  const lead = (toDate(first).getDay() - firstWeekday + 7) % 7;
  return Array.from({ length: 6 * 7 }, (_, index) => addDays(first, index - lead));
}

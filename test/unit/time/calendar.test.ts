import * as fc from 'fast-check';

import { BUNDLED_PLANTS, catalogueWith } from '@/services/catalogue/catalogue';
import { addDays, daysBetween, monthPage, toDay } from '@/services/measures/day';
import { createCalendar } from '@/services/rules/calendar';
import { countToSow, idealToday } from '@/services/rules/idealToday';

import { aCustomPlant, single, tomato } from '../../support/records';

const isOpen = (month, day, startWeek, endWeek, today, hemisphere = 'N') =>
  createCalendar({ month, day }, hemisphere, today).openTasks(
    aCustomPlant({ periods: { sowDirect: { startWeek, endWeek } } }),
  ).length > 0;

test('a day is the local one, from its first minute to its last', () => {
  expect([0, 18, 23].map((hour) => toDay(new Date(2027, 11, 31, hour, 59)))).toEqual(
    Array(3).fill('2027-12-31'),
  );
});

test('days are counted on the calendar, across changes of the clocks', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1500, max: 1500 }), (days) => {
      const day = new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
      expect([addDays('2027-01-01', days), daysBetween('2027-01-01', day)]).toEqual([day, days]);
    }),
  );
});

test('a month’s page starts on the first day of the week', () => {
  expect([0, 1].map((weekday) => monthPage('2027-03-31', weekday)[0])).toEqual(['2027-02-28', '2027-03-01']);
});

test('an autumn window counts back from next year’s frost', () => {
  expect(isOpen(4, 9, -26, -24, '2027-10-15')).toBe(true);
});

test.each(['N', 'S'])(
  'a window stays open for 99 days across the new year, in hemisphere %s',
  (hemisphere) => {
    const open = Array.from({ length: 365 }, (_, index) => addDays('2026-07-01', index)).filter((day) =>
      isOpen(10, 15, 10, 24, day, hemisphere),
    );
    expect([open.length, open[0], open.at(-1)]).toEqual([99, '2026-12-24', '2027-04-01']);
  },
);

test('windows reach from 52 weeks before a frost to 104 after it', () => {
  expect([isOpen(5, 1, -52, -52, '2026-05-02'), isOpen(5, 1, 104, 104, '2027-04-29')]).toEqual([true, true]);
});

test('a frost on 29 February falls on the 28th in other years', () => {
  expect(
    ['2027-02-28', '2027-03-01', '2028-02-28', '2028-02-29'].map((day) => isOpen(2, 29, 0, 0, day)),
  ).toEqual([true, false, false, true]);
});

test('a southern garden year runs from July, and its dates follow the frost of that spring', () => {
  const calendar = createCalendar({ month: 9, day: 15 }, 'S', '2027-01-08');
  expect(calendar.firstMonth).toBe(7);
  expect(calendar.todayShare).toBeCloseTo(0.52, 1);
  expect(calendar.windowOf({ startWeek: 0, endWeek: 2 })).toEqual({ from: '2026-09-15', to: '2026-09-29' });
  expect(calendar.sharesOf({ startWeek: -14, endWeek: -8 })).toMatchObject([{ to: 1 }, { from: 0 }]);
});

describe('Ideal today', () => {
  const on = (today) => createCalendar({ month: 4, day: 20 }, 'N', today);

  test('lists plants in beds, then favourites, then the rest, and counts each plant once for a bed', () => {
    const planned = [tomato(0, 0, { plantedOn: '2027-05-01' }), tomato(60, 0, { plantedOn: '2027-05-01' })];
    const tasks = idealToday(BUNDLED_PLANTS, planned, ['basil'], on('2027-03-20'));
    expect(tasks.slice(0, 3)).toMatchObject([
      { plant: { id: 'tomato' }, task: 'sowIndoor', bedIds: ['bed'] },
      { plant: { id: 'basil' }, source: 'favourites', bedIds: [] },
      { source: 'catalogue' },
    ]);
    expect(tasks.filter(({ task }) => task === 'harvest')).toEqual([]);
    expect(countToSow(tasks, 'bed')).toBe(1);
  });

  test('has asparagus harvested only from its second season', () => {
    const harvestsFor = (plantedOn) =>
      idealToday(
        [catalogueWith([]).get('asparagus')],
        [single('asparagus', 45, 0, 0, { plantedOn })],
        [],
        on('2027-04-25'),
      ).filter(({ task }) => task === 'harvest').length;
    expect(['2026-04-01', '2027-04-01'].map(harvestsFor)).toEqual([1, 0]);
  });

  test('gives a strawberry of last August only a harvest task in June', () => {
    const plantings = [single('strawberry', 30, 0, 0, { plantedOn: '2026-08-15' })];
    const tasksOn = (today) => idealToday([catalogueWith([]).get('strawberry')], plantings, [], on(today));
    expect(tasksOn('2027-06-15')).toMatchObject([{ task: 'harvest', bedIds: ['bed'] }]);
    expect(tasksOn('2027-04-10')).toMatchObject([{ task: 'transplant', bedIds: [] }]);
  });
});

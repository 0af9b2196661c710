import { sampleGarden } from '@/dev/sampleGarden';
import { datesProblem } from '@/services/forms/dates';
import { harvestForm } from '@/services/forms/harvest';
import { findMisfits } from '@/services/rules/fit';
import { createGround } from '@/services/rules/ground';
import { journalOf, lineMates } from '@/services/rules/journal';
import { yearSummary } from '@/services/rules/summary';

import { formatFor } from '../../support/format';
import { aHarvest, lettuce, TODAY, tomato } from '../../support/records';

describe('a harvest', () => {
  function enter(typed) {
    const life = { plantedOn: '2027-04-01', finishedOn: '2027-05-01' };
    const { data, error } = harvestForm(formatFor(), life, TODAY).safeParse({
      date: '2027-04-01',
      amount: '1',
      unit: 'kg',
      note: '',
      ...typed,
    });
    return data ?? error.issues[0].message;
  }

  test('takes 1.1 and 1,15, and the planting’s last day', () => {
    expect([enter({ amount: '1.1' }).amount, enter({ amount: '1,15', date: '2027-05-01' }).amount]).toEqual([
      1.1, 1.15,
    ]);
  });

  test.each([
    [{ amount: '0' }, /more than zero/],
    [{ amount: '1.234' }, /at most two decimals/],
    [{ amount: '0.125' }, /at most two decimals/],
    [{ amount: 'abc' }, /not a number/],
    [{ amount: '' }, /Enter a number/],
    [{ date: '2027-05-02' }, /outside the planting’s dates/],
    [{ date: '2027-05-11' }, /still ahead/],
    [{ note: 'x'.repeat(501) }, /at most 500/],
  ])('is refused with its cause: case %#', (typed, cause) => expect(enter(typed)).toMatch(cause));

  test('is singular for 0 and 1.5 in French', () => {
    expect([0, 1.5, 2].map((amount) => formatFor('fr').harvest({ amount, unit: 'bunch' }))).toEqual([
      '0 botte',
      '1,5 botte',
      '2 bottes',
    ]);
  });

  test('keeps its planting’s dates around it', () => {
    const planting = lettuce(50, 50, { plantedOn: '2027-04-01' });
    const problem = (finishedOn) =>
      datesProblem(formatFor(), [{ ...planting, finishedOn }], [planting], [aHarvest(planting)]);
    expect(['2027-03-31', '2027-05-09', TODAY].map(problem)).toEqual([
      expect.stringMatching(/before the start/),
      expect.stringMatching(/harvest of May 10/),
      undefined,
    ]);
  });
});

test('the journal is newest first, has one line for eighteen lettuces, and nothing from the future', () => {
  const lettuces = Array.from({ length: 18 }, () =>
    lettuce(0, 0, { plantedOn: '2027-03-01', finishedOn: '2027-05-01' }),
  );
  const plantings = [
    ...lettuces,
    tomato(0, 0, { plantedOn: '2027-05-11' }),
    tomato(0, 0, { plantedOn: '2027-04-01', finishedOn: '2027-09-01' }),
  ];
  const journal = journalOf(plantings, [aHarvest(lettuces[3], { date: '2027-05-01' })], TODAY);
  expect(journal.map(({ date, type, plantCount }) => `${date} ${type} ${plantCount}`)).toEqual([
    '2027-05-01 finished 18',
    '2027-05-01 harvested 1',
    '2027-04-01 planted 1',
    '2027-03-01 planted 18',
  ]);
  expect(lineMates('planted', journal[3].planting, plantings)).toEqual(lettuces);
});

test('the summary converts only grams and kilograms, and gives each measure its own scale', () => {
  const planting = tomato(0, 0);
  const harvests = [
    ['2027-01-01', 1.1, 'kg'],
    ['2027-12-31', 0.2, 'g'],
    ['2026-12-31', 4, 'kg'],
    ['2027-07-01', 0.1, 'unit'],
    ['2027-07-01', 0.2, 'unit'],
    ['2025-07-01', 9, 'bunch'],
  ].map(([date, amount, unit]) => aHarvest(planting, { date, amount, unit }));
  expect(yearSummary([planting], harvests, 2027)).toEqual([
    { plantId: 'tomato', measure: 'g', amount: 1100.2, previousAmount: 4000, fullScale: 4000 },
    { plantId: 'tomato', measure: 'unit', amount: 0.3, previousAmount: 0, fullScale: 0.3 },
  ]);
});

test.each(['2027-01-08', '2028-03-30'])('everything in the sample garden of %s fits', (today) => {
  const { beds, plantings } = sampleGarden(today);
  const misfits = beds.flatMap(({ id, vertices }) => {
    const own = plantings.filter(({ bedId }) => bedId === id);
    return findMisfits(createGround(vertices, own), own);
  });
  expect([beds.length, misfits]).toEqual([3, []]);
});

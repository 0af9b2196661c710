import { gapBetween } from '@/services/geometry/footprint';
import { duplicate } from '@/services/plan/commands/duplicate';
import { adjustRepeat, applyRepeat, repeatPreviewOf, startRepeat } from '@/services/plan/commands/repeat';
import { selectAll } from '@/services/plan/commands/select';
import { footprintOf } from '@/services/rules/footprint';

import { centersOf, driveBed, openPlan } from '../../support/planDriver';
import {
  aBed,
  aHarvest,
  carrots,
  lettuce,
  rectangle,
  single,
  tomato,
  U_CORNERS,
} from '../../support/records';

async function withFirstSelected(plantings, garden) {
  const plan = await openPlan(plantings, garden);
  plan.select(plantings[0]);
  return plan;
}

describe('Duplicate', () => {
  test('lays a straight touching row, starts the next at the wall, and so fills the bed', async () => {
    const plan = await withFirstSelected([lettuce(15, 15)]);
    plan.times(5, duplicate);
    expect(plan.centers()).toEqual([15, 45, 75, 105, 135, 165].map((x) => [x, 15]));
    plan.times(2, duplicate);
    expect(plan.centers().slice(6)).toEqual([
      [165, 45],
      [135, 45],
    ]);
    plan.times(10, duplicate);
    expect([plan.plantings().length, plan.hatched(), plan.notices]).toEqual([18, [], []]);
  });

  test('goes the way with most room', async () => {
    const plan = await withFirstSelected([lettuce(170, 50)]);
    plan.run(duplicate);
    expect(centersOf(plan.selected())).toEqual([[140, 50]]);
  });

  test('repeats the step by which the last copy was moved', async () => {
    const plan = await withFirstSelected([lettuce(15, 15)]);
    plan.run(duplicate);
    plan.drag([45, 15], [55, 15]);
    plan.run(duplicate);
    expect(plan.centers()).toEqual([
      [15, 15],
      [55, 15],
      [95, 15],
    ]);
  });

  test('follows a turned area’s own axes', async () => {
    const plan = await withFirstSelected([carrots(30, 20, 30, 25, { rotationDeg: 15 })]);
    plan.run(duplicate);
    const [source, copy] = plan.plantings();
    expect(Math.atan2(copy.center.y - 25, copy.center.x - 30)).toBeCloseTo(Math.PI / 12);
    expect(gapBetween(footprintOf(source), footprintOf(copy))).toBeCloseTo(0);
    expect(plan.hatched()).toEqual([]);
  });

  test('with no room leaves the copy offset and hatched, and says so', async () => {
    const plan = await withFirstSelected([lettuce(15, 15)], { bed: { vertices: rectangle(40, 40) } });
    plan.run(duplicate);
    expect([centersOf(plan.selected()), plan.hatched().length, plan.notices]).toEqual([
      [[25, 25]],
      2,
      ['noRoom'],
    ]);
  });

  test('leaves the source its id, place and harvests', async () => {
    const source = lettuce(15, 15, { plantedOn: '2027-04-01', finishedOn: '2027-07-01' });
    const harvest = aHarvest(source);
    const plan = await withFirstSelected([source], { harvests: [harvest] });
    plan.run(duplicate);
    await plan.save();
    const { plantings, harvests } = plan.runtime.state().garden;
    expect([plantings[0], harvests]).toEqual([source, [harvest]]);
    expect(plantings[1]).toMatchObject({ plantedOn: '2027-05-10', finishedOn: '2027-07-01' });
  });
});

describe('Repeat', () => {
  async function preview(plantings, options, bed = {}) {
    const plan = await withFirstSelected(plantings, { bed });
    plan.run(startRepeat);
    plan.run(adjustRepeat(options));
    return { plan, ...repeatPreviewOf(plan.state()) };
  }

  test('previews a full row through the source, and applies it as one step', async () => {
    const { plan, copies } = await preview([lettuce(105, 50)], {});
    expect([copies.length, plan.plantings().length]).toEqual([5, 1]);
    plan.run(applyRepeat);
    expect([plan.centers().slice(1), plan.steps(), plan.selected().length]).toEqual([
      centersOf(copies),
      1,
      6,
    ]);
  });

  test('takes a direction, a gap and a count, and goes around what is planted', async () => {
    const { copies } = await preview([lettuce(15, 25), tomato(95, 25)], {
      direction: 'right',
      gapCm: 10,
      count: 2,
    });
    expect(centersOf(copies)).toEqual([
      [55, 25],
      [135, 25],
    ]);
  });

  test.each([
    ['squares', 36],
    ['staggered', 45],
  ])('fills a 240 × 120 bed with 25 cm plants in %s', async (pattern, total) => {
    const { plan } = await preview(
      [single('basil', 25, 12.5, 12.5)],
      { pattern },
      { vertices: rectangle(240, 120) },
    );
    plan.run(applyRepeat);
    expect([plan.plantings().length, plan.hatched()]).toEqual([total, []]);
  });

  test('fills both arms of a U', async () => {
    const { copies } = await preview(
      [single('cucumber', 40, 20, 20)],
      { pattern: 'squares' },
      { vertices: U_CORNERS },
    );
    expect(copies).toHaveLength(23);
  });

  test('previews no more than 500 copies, and says that more would fit', async () => {
    const { copies, isCapped } = await preview(
      [lettuce(15, 15)],
      { pattern: 'squares' },
      { vertices: rectangle(2000, 2000) },
    );
    expect([copies.length, isCapped]).toEqual([500, true]);
  });
});

test('a copied arrangement is pasted into another bed, on free soil', async () => {
  const other = aBed({ id: 'other', vertices: rectangle(100, 100) });
  const plan = await openPlan([lettuce(140, 20), lettuce(180, 60)], { beds: [aBed(), other] });
  plan.run(selectAll);
  plan.copy();
  const otherPlan = driveBed(plan.runtime, other);
  otherPlan.paste();
  expect(otherPlan.centers()).toEqual([
    [45, 20],
    [85, 60],
  ]);
  expect(otherPlan.selected().map(({ bedId }) => bedId)).toEqual(['other', 'other']);
});

test('Alt drags a copy, and Duplicate carries on from it', async () => {
  const plan = await openPlan([lettuce(15, 15)]);
  plan.drag([15, 15], [60, 15], { alt: true, isMouse: true });
  plan.run(duplicate);
  expect(plan.centers()).toEqual([
    [15, 15],
    [60, 15],
    [105, 15],
  ]);
});

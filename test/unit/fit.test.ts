import { fitCamera } from '@/services/canvas/camera';
import { drawPlantings } from '@/services/drawing/plants';
import { boxAround } from '@/services/geometry/box';
import { resizeTo, rotateBy, setOutline } from '@/services/plan/commands/reshape';
import { misfitText } from '@/services/plan/describe';
import { canSave } from '@/services/plan/misfits';
import { countInArea } from '@/services/rules/count';

import { formatFor } from '../support/format';
import { openPlan } from '../support/planDriver';
import { carrots, L_CORNERS, lettuce, rectangle, single } from '../support/records';

test('30 × 20 carrots are 24 at each of the 24 angles', async () => {
  const plan = await openPlan([carrots(10, 10, 100, 50)]);
  plan.tap([100, 50]);
  for (let step = 0; step < 24; step++) {
    plan.run(rotateBy(15));
    plan.run(resizeTo({ width: 30, depth: 20 }));
    expect(plan.plantings()[0].count).toBe(24);
  }
});

test('an area counts whole plants, at least one, and none if a side is below the spacing', () => {
  const spacing = { inRow: 10, betweenRows: 15 };
  expect(countInArea({ width: 49, depth: 30 }, spacing)).toBe(9);
  expect(countInArea({ width: 10, depth: 10 }, spacing)).toBe(1);
  expect(countInArea({ width: 200, depth: 9 }, spacing)).toBe(0);
  expect(countInArea({ width: 3 * 7.62, depth: 7 * 7.62 }, { inRow: 7.62, betweenRows: 7.62 })).toBe(21);
});

test('eight touching 12 in plants fit along an 8 ft bed', async () => {
  const row = Array.from({ length: 8 }, (_, index) => single('lettuce', 30.48, 15.24 + index * 30.48, 15.24));
  const plan = await openPlan(row, { bed: { vertices: rectangle(8 * 30.48, 4 * 30.48) } });
  expect(plan.hatched()).toEqual([]);
});

test('an area flush in a corner still fits after a half turn', async () => {
  const plan = await openPlan([carrots(30, 20, 15, 10)]);
  plan.tap([15, 10]);
  plan.times(12, rotateBy(15));
  expect(plan.hatched()).toEqual([]);
});

test('a strip across the inner corner of an L is hatched, although its corners are inside', async () => {
  const plan = await openPlan([carrots(100, 10, 85, 85, { rotationDeg: 135 })], {
    bed: { vertices: L_CORNERS },
  });
  expect(plan.hatched()).toHaveLength(1);
});

test('a 90 cm plant in an 80 cm bed is hatched, with both figures in the reason', async () => {
  const plan = await openPlan([single('zucchini', 90, 100, 40)], { bed: { vertices: rectangle(200, 80) } });
  plan.tap([100, 40]);
  expect(misfitText(formatFor(), plan.state())).toBe('Needs 90 cm, but the bed is only 80 cm wide');
});

test('a 2,000 × 2,000 bed of carrots holds 160,000, and is drawn as a few rows', async () => {
  const vertices = rectangle(2000, 2000);
  const plan = await openPlan([carrots(30, 20, 15, 10)], { bed: { vertices } });
  plan.tap([15, 10]);
  plan.run(resizeTo({ width: 2000, depth: 2000 }));
  expect(plan.plantings()[0].count).toBe(160_000);
  expect(plan.hatched()).toEqual([]);

  const viewport = { width: 390, height: 700 };
  const inks = drawPlantings(plan.plantings(), plan.state().catalogue, {
    viewport,
    camera: fitCamera(boxAround(vertices), viewport, 36),
  });
  expect(inks.map(({ d }) => d).join('').length).toBeLessThan(10_000);
});

test('a smaller outline moves nothing, hatches what it cuts, and ignores finished crops', async () => {
  const finished = lettuce(180, 20, { plantedOn: '2026-05-01', finishedOn: '2026-07-01' });
  const plantings = [lettuce(20, 20), lettuce(170, 70), finished];
  const plan = await openPlan(plantings);
  plan.run(setOutline({ shapeType: 'rect', vertices: rectangle(150, 100) }));
  expect(plan.plantings()).toEqual(plantings);
  expect(plan.hatched()).toEqual([plantings[1]]);
  expect(canSave(plan.state())).toBe(false);

  plan.drag([170, 70], [100, 70]);
  expect(await plan.save()).toBe(true);
  expect(plan.runtime.state().garden.beds[0]).toMatchObject({
    vertices: rectangle(150, 100),
    earlierOutlines: [{ vertices: rectangle(200, 100), lastDay: '2027-05-09' }],
  });
});

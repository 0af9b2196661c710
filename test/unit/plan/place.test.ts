import { arm, placeAnywhere } from '@/services/plan/commands/place';
import { undo } from '@/services/plan/commands/undo';
import { canSave } from '@/services/plan/misfits';
import { sizeOf } from '@/services/rules/footprint';

import { openPlan } from '../../support/planDriver';
import { lettuce, rectangle, single } from '../../support/records';

test('a single stays armed, and settles against a wall or neighbour that is just too near', async () => {
  const plan = await openPlan();
  plan.run(arm('lettuce'));
  plan.tap([1, 1]);
  plan.tap([36, 15]);
  plan.tap([120.3, 60.2]);
  expect(plan.centers()).toEqual([
    [15, 15],
    [45, 15],
    [120, 60],
  ]);
  expect(plan.hatched()).toEqual([]);
});

test('an area is placed once, in whole cells, and selected', async () => {
  const plan = await openPlan();
  plan.run(arm('carrot'));
  plan.tap([100, 50]);
  expect(plan.selected().map(sizeOf)).toEqual([{ width: 30, depth: 20 }]);
  plan.tap([20, 90]);
  expect(plan.plantings()).toHaveLength(1);
});

test('a tap on another planting gives a hatched placement, which cannot be saved', async () => {
  const plan = await openPlan([lettuce(50, 50)]);
  plan.run(arm('basil'));
  plan.tap([60, 50]);
  expect(plan.hatched()).toHaveLength(2);
  expect(canSave(plan.state())).toBe(false);
  await plan.save();
  expect(plan.runtime.state().garden.plantings).toHaveLength(1);
});

test('a tap outside the bed places nothing, and says why', async () => {
  const plan = await openPlan();
  plan.run(arm('basil'));
  plan.tap([100, -40]);
  expect([plan.plantings(), plan.notices]).toEqual([[], ['outsideBed']]);
});

test('no handles remain after placing and undoing', async () => {
  const plan = await openPlan();
  plan.run(arm('carrot'));
  plan.tap([100, 50]);
  plan.run(undo);
  expect(plan.handles()).toEqual([]);
});

test('basil is placed between two distant plants that were selected', async () => {
  const plan = await openPlan([lettuce(20, 50), lettuce(180, 50)]);
  plan.select(...plan.plantings());
  plan.run(arm('basil'));
  plan.tap([100, 50]);
  expect(plan.plantings()[2]).toMatchObject({ plantId: 'basil', center: { x: 100, y: 50 } });
});

test('placing without a touch starts in the top left corner', async () => {
  const plan = await openPlan();
  plan.times(4, placeAnywhere('lettuce'));
  expect(plan.centers()[0]).toEqual([15, 15]);
  expect(plan.hatched()).toEqual([]);
});

test('a bed takes 3,000 plantings at one time, whatever grew there before', async () => {
  const grid = Array.from({ length: 2999 }, (_, index) =>
    single('chives', 20, 10 + 20 * (index % 60), 10 + 20 * Math.floor(index / 60)),
  );
  const gone = lettuce(1800, 1800, { plantedOn: '2025-04-01', finishedOn: '2025-06-01' });
  const plan = await openPlan([...grid, gone], { bed: { vertices: rectangle(2000, 2000) } });
  plan.run(arm('lettuce'));
  plan.tap([1500, 1500]);
  plan.tap([1700, 1500]);
  expect([plan.plantings().length, plan.notices]).toEqual([3001, ['tooManyPlantings']]);
});

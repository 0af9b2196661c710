import { duplicate } from '@/services/plan/commands/duplicate';
import { toggleSelectMode } from '@/services/plan/commands/modes';
import { arm } from '@/services/plan/commands/place';
import { rotateBy } from '@/services/plan/commands/reshape';
import { pickFromList, selectAlike } from '@/services/plan/commands/select';
import { undo } from '@/services/plan/commands/undo';
import { pressKey } from '@/services/plan/keys';
import { sizeOf } from '@/services/rules/footprint';

import { openPlan } from '../../support/planDriver';
import { carrots, lettuce, tomato } from '../../support/records';

const UNSNAPPED = { settings: { snapping: false } };

const shifted = ({ left, top }, right, down = 0) => ({ left: left + right, top: top + down });

test.each([0.5, 1, 8])('a tap with a 3 px wobble selects and does not move, at zoom %d', async (zoom) => {
  const plan = await openPlan([lettuce(100, 50)]);
  plan.canvas.zoom(zoom, plan.px([100, 50]));
  plan.press([100, 50]);
  plan.movePx(shifted(plan.px([100, 50]), 3));
  plan.release();
  expect([plan.selected().length, plan.centers(), plan.steps()]).toEqual([1, [[100, 50]], 0]);
});

test.each([
  [false, 'pressed'],
  [true, 'dragging'],
])('after 5 px, with isMouse %s, the gesture is %s', async (isMouse, name) => {
  const plan = await openPlan([lettuce(100, 50)]);
  plan.press([100, 50], { isMouse });
  plan.movePx(shifted(plan.px([100, 50]), 5));
  expect(plan.view().gesture.name).toBe(name);
});

test('the grabbed point stays under the finger', async () => {
  const plan = await openPlan([lettuce(50, 50)], UNSNAPPED);
  plan.drag([60, 45], [100.5, 60]);
  expect(plan.centers()).toEqual([[90.5, 65]]);
});

test('a selected area that is 15 px wide moves and keeps its size, from anywhere on its target', async () => {
  const plan = await openPlan([carrots(10, 10, 60, 50)], UNSNAPPED);
  plan.tap([60, 50]);
  plan.drag([72, 50], [112, 50]);
  expect(plan.centers()).toEqual([[100, 50]]);
  expect(sizeOf(plan.plantings()[0])).toEqual({ width: 10, depth: 10 });
});

test('a drag of one pixel at a time is one move, and opens nothing', async () => {
  const plan = await openPlan([lettuce(50, 50)]);
  const start = plan.px([50, 50]);
  plan.pressPx(start);
  for (let px = 1; px <= 20; px++) {
    plan.movePx(shifted(start, px));
    plan.canvas.tick(100);
  }
  plan.release();
  expect([plan.steps(), plan.state().sheet]).toEqual([1, null]);
});

test.each([
  ['a second finger', (plan) => [plan.press([150, 80], { id: 1 }), plan.release({ id: 1 })]],
  ['Escape', (plan) => pressKey(plan, { key: 'escape' })],
  ['a system cancel or the app leaving the screen', (plan) => plan.canvas.interrupt()],
  ['turning the device', (plan) => plan.canvas.resize({ width: 500, height: 330 }, 16)],
])('%s puts a drag back to its start', async (_, interrupt) => {
  const plan = await openPlan([lettuce(50, 50)]);
  plan.hold([50, 50], [90, 60]);
  interrupt(plan);
  plan.move([120, 60]);
  plan.release();
  expect([plan.centers(), plan.steps(), plan.selected()]).toEqual([[[50, 50]], 0, []]);
  plan.tap([50, 50]);
  expect(plan.selected()).toHaveLength(1);
});

test.each([false, true])(
  'a pinch that starts on a planting selects and places nothing (armed: %s)',
  async (isArmed) => {
    const plan = await openPlan([lettuce(50, 50)]);
    if (isArmed) plan.run(arm('basil'));
    const before = plan.view().camera.pxPerCm;
    plan.press([50, 50]);
    plan.press([100, 50], { id: 1 });
    plan.move([150, 50], { id: 1 });
    plan.release({ id: 1 });
    plan.release();
    expect([plan.plantings().length, plan.selected()]).toEqual([1, []]);
    expect(plan.view().camera.pxPerCm).toBeCloseTo(2 * before);
  },
);

test('the view does not jump when pinching fingers lift one after the other', async () => {
  const plan = await openPlan();
  const second = plan.px([160, 80]);
  plan.press([50, 50]);
  plan.press([100, 50], { id: 1 });
  plan.movePx(second, { id: 1 });
  const { camera } = plan.view();
  plan.release();
  plan.movePx(second, { id: 1 });
  plan.release({ id: 1 });
  expect(plan.view().camera).toEqual(camera);
});

test('dragging soil pans, but never loses the bed', async () => {
  const plan = await openPlan();
  plan.drag([100, 50], [5000, 50]);
  expect(plan.px([0, 0]).left).toBeCloseTo(390 - 48);
});

test('commands are ignored during a drag, which then ends normally', async () => {
  const plan = await openPlan([lettuce(50, 50)], UNSNAPPED);
  plan.tap([50, 50]);
  plan.hold([50, 50], [90, 60]);
  plan.run(duplicate);
  plan.run(rotateBy(15));
  plan.release();
  expect([plan.centers(), plan.plantings()[0].rotationDeg, plan.steps()]).toEqual([[[90, 60]], 0, 1]);
});

test('a second at the screen edge pans the same distance at 60 and 120 Hz, and carries the planting', async () => {
  async function holdAtEdge(hertz) {
    const plan = await openPlan([lettuce(30, 50)], UNSNAPPED);
    plan.canvas.zoom(6, plan.px([30, 50]));
    const start = plan.px([30, 50]);
    plan.pressPx(start);
    plan.movePx({ ...start, left: 385 });
    for (let frame = 0; frame < hertz; frame++) plan.canvas.tick(1000 / hertz);
    plan.release();
    expect(plan.px(plan.centers()[0]).left).toBeCloseTo(385);
    return start.left - plan.px([30, 50]).left;
  }
  const panned = await holdAtEdge(60);
  expect(panned).toBeGreaterThan(200);
  expect(await holdAtEdge(120)).toBeCloseTo(panned);
});

test('six plants selected by box move together, and one undo returns them', async () => {
  const plan = await openPlan([15, 45, 75, 105, 135, 165].map((x) => lettuce(x, 15)));
  const before = plan.centers();
  plan.run(toggleSelectMode);
  plan.drag([190, 40], [5, 5]);
  plan.drag([75, 15], [75, 35]);
  expect(plan.centers()).toEqual(before.map(([x, y]) => [x, y + 20]));
  plan.run(undo);
  expect([plan.centers(), plan.selected().length]).toEqual([before, 6]);
});

test('Shift adds to the selection and takes away from it, and all of one plant can be selected', async () => {
  const [a, b, c] = [lettuce(20, 20), lettuce(180, 80), tomato(100, 50)];
  const plan = await openPlan([a, b, c]);
  plan.tap([100, 50]);
  plan.tap([20, 20], { shift: true });
  expect(plan.selected()).toEqual([a, c]);
  plan.tap([100, 50], { shift: true });
  plan.run(selectAlike);
  expect(plan.selected()).toEqual([a, b]);
});

test('the empty corner of a turned strip’s bounding box is soil', async () => {
  const plan = await openPlan([carrots(100, 10, 100, 50, { rotationDeg: 45 })]);
  plan.tap([130, 20]);
  expect(plan.selected()).toEqual([]);
  plan.tap([130, 80]);
  expect(plan.selected()).toHaveLength(1);
});

test('the list brings a planting into view', async () => {
  const far = lettuce(185, 85);
  const plan = await openPlan([far]);
  plan.canvas.zoom(5, plan.px([0, 0]));
  plan.run(pickFromList(far.id));
  expect(plan.px([200, 100]).left).toBeLessThan(390);
  expect(plan.px([200, 100]).top).toBeLessThan(720);
});

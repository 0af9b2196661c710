import { rotate } from '@/services/geometry/angle';
import { rotateBy, straighten } from '@/services/plan/commands/reshape';
import { selectAll } from '@/services/plan/commands/select';
import { undo } from '@/services/plan/commands/undo';
import { canSave } from '@/services/plan/misfits';
import { hasChanges } from '@/services/plan/selectors';
import { footprintOf, sizeOf } from '@/services/rules/footprint';

import { openPlan } from '../../support/planDriver';
import { carrots, lettuce } from '../../support/records';

test('the handle turns in 15° steps from where it was grabbed', async () => {
  const plan = await openPlan([carrots(60, 20, 100, 50)]);
  plan.tap([100, 50]);
  const [x, y] = plan.handle('rotate');
  const grabbed = { x: x + 11, y };
  const turnedBy = (degrees) => Object.values(rotate(grabbed, degrees, { x: 100, y: 50 }));
  plan.hold(turnedBy(0), turnedBy(6));
  expect(plan.preview().degrees).toBe(0);
  plan.move(turnedBy(33));
  plan.release();
  expect([plan.plantings()[0].rotationDeg, plan.plantings()[0].count, plan.steps()]).toEqual([30, 48, 1]);
});

test.each([
  ['three steps right and three left', [15, 15, 15, -15, -15, -15]],
  ['24 steps', Array(24).fill(15)],
])('three touching plants are back where they were after %s', async (_, turns) => {
  const plan = await openPlan([lettuce(90, 40), lettuce(120, 40), lettuce(90, 70)]);
  const before = plan.centers();
  plan.run(selectAll);
  for (const degrees of turns) {
    plan.run(rotateBy(degrees));
    expect(plan.hatched()).toEqual([]);
  }
  expect([plan.centers(), hasChanges(plan.state())]).toEqual([before, false]);
});

test('a row of six is hatched after a quarter turn, and one undo restores it', async () => {
  const row = [15, 45, 75, 105, 135, 165].map((x) => lettuce(x, 50));
  const plan = await openPlan(row);
  plan.run(selectAll);
  plan.run(rotateBy(90));
  expect([plan.hatched().length, canSave(plan.state())]).toEqual([4, false]);
  plan.run(undo);
  expect(plan.plantings()).toEqual(row);
});

test('straightening turns a group back as one body', async () => {
  const plan = await openPlan([lettuce(70, 50), carrots(30, 20, 120, 50)]);
  plan.run(selectAll);
  plan.run(rotateBy(45));
  plan.run(straighten);
  expect(hasChanges(plan.state())).toBe(false);
});

test('a slanted pair that was turned is straightened back to where it was', async () => {
  const plan = await openPlan([lettuce(60, 30), lettuce(120, 65)]);
  [selectAll, rotateBy(15), straighten].forEach((command) => plan.run(command));
  expect(hasChanges(plan.state())).toBe(false);
});

test('a level row stays level when it is straightened, however its pictures are turned', async () => {
  const plan = await openPlan([15, 45, 75, 105].map((x) => lettuce(x, 15, { rotationDeg: 15 })));
  const before = plan.centers();
  plan.run(selectAll);
  plan.run(straighten);
  expect([plan.centers(), plan.plantings()[0].rotationDeg]).toEqual([before, 0]);
});

test('widening a turned area goes by whole cells and leaves the opposite edge in place', async () => {
  const area = carrots(30, 20, 100, 50, { rotationDeg: 45 });
  const plan = await openPlan([area]);
  plan.select(area);
  const [x, y] = plan.handle('resize', [1, 0]);
  plan.drag([x, y], [x + 15, y + 15]);

  const [widened] = plan.plantings();
  expect([sizeOf(widened), widened.count]).toEqual([{ width: 50, depth: 20 }, 40]);
  for (const index of [0, 3]) {
    const { x: oldX, y: oldY } = footprintOf(area).corners[index];
    expect(footprintOf(widened).corners[index]).toEqual({ x: expect.closeTo(oldX), y: expect.closeTo(oldY) });
  }
});

test.each([1, 3, 12])(
  'the rotate handle can be reached at each screen edge and angle, at zoom %d',
  async (zoom) => {
    const plan = await openPlan([carrots(60, 20, 100, 50)]);
    plan.canvas.cover(140);
    plan.tap([100, 50]);
    const pxPerCm = plan.view().camera.pxPerCm * zoom;
    for (const left of [0, 195, 390]) {
      for (const top of [0, 290, 580]) {
        plan.canvas.store.setState({
          camera: { pxPerCm, left: left - 100 * pxPerCm, top: top - 50 * pxPerCm },
        });
        for (let step = 0; step < 24; step++) {
          plan.run(rotateBy(15));
          const at = plan.px(plan.handle('rotate'));
          expect(Math.min(at.left, at.top, 390 - at.left, 580 - at.top)).toBeGreaterThan(22);
          plan.pressPx(at);
          plan.movePx({ left: at.left + 10, top: at.top });
          expect(plan.preview().kind).toBe('rotate');
          plan.canvas.interrupt();
        }
      }
    }
  },
);

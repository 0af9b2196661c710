import { savePlan } from '@/services/garden/plans';
import { putPlantings } from '@/services/garden/plantings';
import { duplicate } from '@/services/plan/commands/duplicate';
import { nudge } from '@/services/plan/commands/move';
import { removeSelection } from '@/services/plan/commands/remove';
import { redo, undo } from '@/services/plan/commands/undo';
import { pressKey } from '@/services/plan/keys';
import { hasChanges } from '@/services/plan/selectors';

import { openPlan } from '../../support/planDriver';
import { lettuce, TODAY, tomato } from '../../support/records';

async function withLettuce() {
  const plan = await openPlan([lettuce(15, 15)]);
  plan.tap([15, 15]);
  return plan;
}

test('a held key is one undo step, and the next press is another', async () => {
  const plan = await withLettuce();
  for (const hold of [{}, {}])
    for (let repeat = 0; repeat < 5; repeat++) pressKey(plan, { key: 'arrowright', hold });
  plan.run(undo);
  expect([plan.centers(), plan.steps()]).toEqual([[[20, 15]], 1]);
});

test('the last 100 steps are kept', async () => {
  const plan = await withLettuce();
  plan.times(120, nudge('right', false));
  plan.times(120, undo);
  expect(plan.centers()).toEqual([[35, 15]]);
});

test('undo brings back the selection, and works after Save', async () => {
  const plan = await withLettuce();
  plan.run(removeSelection);
  await plan.save();
  plan.run(undo);
  expect([plan.selected().length, hasChanges(plan.state())]).toEqual([1, true]);
  plan.run(redo);
  expect(hasChanges(plan.state())).toBe(false);
});

test('a killed app reopens on the draft, until it is saved or discarded', async () => {
  const plan = await withLettuce();
  const reopen = async () =>
    (await plan.runtime.garden.flush()) && openPlan([], { services: plan.runtime.services });
  plan.run(duplicate);
  const reopened = await reopen();
  expect(reopened.plantings()).toEqual(plan.plantings());
  expect(reopened.runtime.state().garden.plantings).toHaveLength(1);

  plan.discard();
  expect((await reopen()).plantings()).toHaveLength(1);
});

test('what is saved elsewhere joins the draft, and undo does not take it back', async () => {
  const plan = await withLettuce();
  const fromElsewhere = tomato(150, 60);
  plan.run(duplicate);
  await plan.runtime.garden.apply(putPlantings([fromElsewhere]));
  expect(plan.plantings()).toHaveLength(3);
  plan.run(undo);
  expect([plan.plantings()[1], hasChanges(plan.state())]).toEqual([fromElsewhere, false]);
});

test('a draft that another tab drops is stored again, without edits of what was deleted there', async () => {
  const plan = await withLettuce();
  const [original] = plan.plantings();
  plan.run(nudge('down', true));
  plan.run(duplicate);
  await plan.runtime.garden.apply(
    savePlan({ id: 'bed', outline: null, changed: [], removedIds: [original.id] }, TODAY),
  );
  expect(plan.runtime.state().garden.drafts).toMatchObject([{ changed: [{ center: { x: 45, y: 25 } }] }]);
});

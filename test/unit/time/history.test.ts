import { putHarvest } from '@/services/garden/harvests';
import { putPlantings } from '@/services/garden/plantings';
import { adviceOf } from '@/services/plan/advice';
import { setDates, setPlantingDate, viewAsOf } from '@/services/plan/commands/dates';
import { duplicate } from '@/services/plan/commands/duplicate';
import { nudge } from '@/services/plan/commands/move';
import { arm } from '@/services/plan/commands/place';
import { removeSelection, removeWithHarvests } from '@/services/plan/commands/remove';
import { selectAll } from '@/services/plan/commands/select';
import { undo } from '@/services/plan/commands/undo';
import { misfitText } from '@/services/plan/describe';
import { canSave } from '@/services/plan/misfits';
import { clashIf, possiblyMoved } from '@/services/plan/saveQuestions';
import { shownOf, shownOutlineOf } from '@/services/plan/selectors';
import { journalOf } from '@/services/rules/journal';

import { formatFor } from '../../support/format';
import { centersOf, openPlan } from '../../support/planDriver';
import { aCustomPlant, aHarvest, lettuce, rectangle, single, TODAY } from '../../support/records';

const warnings = (plan) => adviceOf(plan.state()).warnings.map(({ kind }) => kind);

const thyme = (x) => single('thyme', 25, x, 50, { plantedOn: '2027-03-01' });

test('beans may follow radishes on the day they finish, and extending the radishes names the clash', async () => {
  const radish = single('radish', 30, 50, 50, { finishedOn: '2027-05-20' });
  const plan = await openPlan([radish]);
  plan.run(setPlantingDate('2027-05-20'));
  plan.run(arm('bush-bean'));
  plan.tap([50, 50]);
  plan.run(setPlantingDate(TODAY));
  expect([centersOf(shownOf(plan.state())), plan.hatched()]).toEqual([
    [
      [50, 50],
      [50, 50],
    ],
    [],
  ]);

  plan.select(radish);
  plan.run(setDates({ finishedOn: '2027-05-21' }));
  expect(misfitText(formatFor(), plan.state())).toBe('Overlaps Bush bean (from May 20, 2027)');
});

test('tapping again goes through the plantings that share a spot', async () => {
  const stacked = [
    lettuce(50, 50, { finishedOn: '2027-06-01' }),
    lettuce(50, 50, { plantedOn: '2027-06-01' }),
  ];
  const plan = await openPlan(stacked);
  const taps = [0, 1, 2].map(() => plan.tap([50, 50]) ?? plan.selected()[0]);
  expect(taps).toEqual([stacked[0], stacked[1], stacked[0]]);
});

describe('crop rotation', () => {
  test('kale after a cabbage that was finished on its first day gets both warnings, and can be saved', async () => {
    const plan = await openPlan([single('cabbage', 45, 50, 50)]);
    plan.tap([50, 50]);
    plan.run(setDates({ finishedOn: TODAY }));
    plan.run(arm('kale'));
    plan.tap([50, 50]);
    expect([warnings(plan), canSave(plan.state())]).toEqual([['family', 'feeder'], true]);

    plan.drag([50, 50], [150, 50]);
    expect(warnings(plan)).toEqual([]);
    plan.times(2, duplicate);
    expect(warnings(plan)).toEqual(['family', 'feeder']);
  });

  test.each([
    ['cabbage', '2024-05-10', ['family']],
    ['cabbage', '2024-05-09', []],
    ['tomato', '2026-05-10', ['feeder']],
    ['tomato', '2026-05-09', []],
  ])('kale after %s that finished on %s: %j', async (plantId, finishedOn, expected) => {
    const plan = await openPlan([
      single(plantId, 45, 50, 50, { plantedOn: '2024-01-01', finishedOn }),
      single('kale', 45, 60, 50),
    ]);
    expect(warnings(plan)).toEqual(expected);
  });

  test('an unknown family matches nothing, and touching is not following', async () => {
    const past = { plantedOn: '2026-05-01', finishedOn: '2026-10-01' };
    const plantings = [
      single('yacon', 40, 30, 50, past),
      single('yacon', 40, 30, 50),
      single('kale', 45, 100, 50, past),
      single('kale', 45, 145, 50),
    ];
    expect(warnings(await openPlan(plantings, { customPlants: [aCustomPlant()] }))).toEqual([]);
  });
});

describe('an established planting that changes place', () => {
  test.each([
    ['2027-04-25', 1],
    ['2027-04-26', 0],
  ])('is asked about only after 14 days: planted on %s', async (plantedOn, count) => {
    const plan = await openPlan([lettuce(50, 50, { plantedOn })]);
    plan.drag([50, 50], [150, 50]);
    expect(possiblyMoved(plan.state())).toHaveLength(count);
  });

  test.each([
    ['moved', 30, 2],
    ['corrected', 150, 1],
  ])('when %s, is at %d in an earlier view, and adds no journal line', async (answer, x, records) => {
    const plan = await openPlan([thyme(30)]);
    plan.drag([30, 50], [150, 50]);
    await plan.save(answer);
    expect(centersOf(plan.selected())).toEqual([[150, 50]]);
    plan.run(viewAsOf('2027-04-01'));
    const { plantings } = plan.runtime.state().garden;
    expect([
      centersOf(shownOf(plan.state())),
      plantings.length,
      journalOf(plantings, [], TODAY).length,
    ]).toEqual([[[x, 50]], records, 1]);
  });

  test('raises no warning over the old spots of those moved with it', async () => {
    const plan = await openPlan([thyme(30), thyme(55)]);
    plan.run(selectAll);
    plan.run(nudge('right', true));
    await plan.save('moved');
    expect([plan.plantings().length, warnings(plan), plan.hatched()]).toEqual([4, [], []]);
  });

  test('can move to where a crop has finished since, but cannot always have stood there', async () => {
    const gone = lettuce(150, 50, { plantedOn: '2027-03-15', finishedOn: '2027-05-01' });
    const plan = await openPlan([thyme(30), gone]);
    plan.hold([30, 50], [150, 50]);
    expect(plan.preview().misfits).toEqual([]);
    plan.release();
    expect([plan.hatched(), clashIf(plan.state(), 'moved'), clashIf(plan.state(), 'corrected')]).toEqual([
      [],
      undefined,
      gone,
    ]);
  });

  test('is deleted with its old spot and its harvests, after asking', async () => {
    const planting = thyme(30);
    const plan = await openPlan([planting], { harvests: [aHarvest(planting)] });
    plan.drag([30, 50], [150, 50]);
    await plan.save('moved');
    plan.run(removeSelection);
    expect([plan.state().sheet.name, plan.plantings().length]).toEqual(['delete', 2]);
    plan.run(removeWithHarvests);
    await plan.save();
    expect(plan.runtime.state().garden).toMatchObject({ plantings: [], harvests: [] });
  });

  test('keeps its old spot when a later edit is undone, and its harvests when the move is', async () => {
    const plan = await openPlan([thyme(30)]);
    const stored = () => plan.runtime.state().garden;
    plan.drag([30, 50], [150, 50]);
    plan.run(duplicate);
    await plan.save('moved');
    plan.run(undo);
    await plan.save();
    expect(centersOf(stored().plantings)).toEqual([
      [30, 50],
      [150, 50],
    ]);

    await plan.runtime.garden.apply(putHarvest(aHarvest(stored().plantings[1])));
    plan.run(undo);
    await plan.save();
    expect(stored()).toMatchObject({
      plantings: [{ finishedOn: null }],
      harvests: [{ plantingId: stored().plantings[0].id }],
    });
  });

  test('is one planting to its dates, and is asked about again soon after a move', async () => {
    const old = { ...thyme(30), finishedOn: '2027-05-05' };
    const plan = await openPlan([old, { ...thyme(90), plantedOn: '2027-05-05', movedFromId: old.id }]);
    plan.drag([90, 50], [150, 50]);
    plan.run(setDates({ plantedOn: '2027-02-15', finishedOn: '2027-09-01' }));
    expect(plan.plantings()).toMatchObject([
      { plantedOn: '2027-02-15', finishedOn: '2027-05-05' },
      { plantedOn: '2027-05-05', finishedOn: '2027-09-01' },
    ]);
    expect(possiblyMoved(plan.state())).toHaveLength(1);
  });

  test('is asked about even if it is finished in the same Save', async () => {
    const plan = await openPlan([thyme(30)]);
    plan.drag([30, 50], [150, 50]);
    plan.run(setDates({ finishedOn: TODAY }, 'finish'));
    expect(possiblyMoved(plan.state())).toHaveLength(1);
  });

  test('keeps dates that are changed elsewhere before it is saved', async () => {
    const planting = thyme(30);
    const plan = await openPlan([planting]);
    plan.drag([30, 50], [150, 50]);
    await plan.runtime.garden.apply(putPlantings([{ ...planting, plantedOn: '2027-02-01' }]));
    expect(plan.plantings()).toMatchObject([{ center: { x: 150 }, plantedOn: '2027-02-01' }]);
  });
});

test('finishing a selection lengthens no crop, and leaves alone what starts later', async () => {
  const plan = await openPlan([
    thyme(30),
    lettuce(90, 50, { finishedOn: '2027-06-01' }),
    lettuce(150, 50, { plantedOn: '2027-08-01' }),
  ]);
  plan.run(selectAll);
  plan.run(setDates({ finishedOn: '2027-07-01' }, 'finish'));
  expect(plan.plantings().map(({ finishedOn }) => finishedOn)).toEqual(['2027-07-01', '2027-06-01', null]);
});

test('undoing a harvested planting cannot be saved without a confirmation', async () => {
  const plan = await openPlan();
  plan.run(arm('lettuce'));
  plan.tap([50, 50]);
  await plan.save();
  await plan.runtime.garden.apply(putHarvest(aHarvest(plan.plantings()[0])));
  plan.run(undo);
  expect([await plan.save(), plan.runtime.state().garden.harvests.length]).toEqual([false, 1]);
});

test('a view of another day has that day’s outline, and takes no edit', async () => {
  const earlierOutlines = [{ shapeType: 'rect', vertices: rectangle(100, 100), lastDay: '2027-03-31' }];
  const plan = await openPlan([thyme(30)], { bed: { earlierOutlines } });
  plan.tap([30, 50]);
  plan.run(duplicate);
  const { draft } = plan.state();
  plan.run(viewAsOf('2027-03-31'));
  plan.tap([30, 50]);
  [duplicate, undo, removeSelection, nudge('left', true)].forEach((command) => plan.run(command));
  expect(plan.state().draft).toBe(draft);
  expect(shownOutlineOf(plan.state())).toEqual(rectangle(100, 100));
  plan.run(viewAsOf('2027-04-01'));
  expect(shownOutlineOf(plan.state())).toEqual(rectangle(200, 100));
});

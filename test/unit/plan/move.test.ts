import { distanceToSegment } from '@/services/geometry/segment';
import { makeItFit } from '@/services/plan/commands/makeItFit';
import { moveTo, nudge } from '@/services/plan/commands/move';
import { spokenResult } from '@/services/plan/describe';
import { hasJustSnapped } from '@/services/plan/preview';

import { SLANTED_CORNERS } from '../../support/arbitraries';
import { formatFor } from '../../support/format';
import { openPlan } from '../../support/planDriver';
import { carrots, lettuce, rectangle, single } from '../../support/records';

const guidesOf = ({ magnets, offset }) =>
  magnets.flatMap((magnet) => magnet.guidesAt(offset)).map(({ kind }) => kind);

describe('a drag snaps', () => {
  test.each([
    ['into a corner', [], [18, 12], [15, 15], ['wall', 'wall']],
    ['to a wall, in whole centimetres along it', [], [60.4, 18], [60, 15], ['wall']],
    ['between two plants', [lettuce(40, 15), lettuce(76, 15)], [59, 41], [58, 39], ['touch', 'touch']],
    ['to a centre line', [lettuce(20, 31.5)], [140.2, 33], [140, 31.5], ['centre']],
    [
      'to the gap of the row',
      [lettuce(15, 15), lettuce(67.5, 15)],
      [122, 16],
      [120, 15],
      ['wall', 'gap', 'gap', 'centre'],
    ],
    ['to whole centimetres in the open', [], [60.4, 33.7], [60, 34], []],
  ])('%s', async (_, others, to, expected, guides) => {
    const plan = await openPlan([lettuce(160, 70), ...others]);
    plan.hold([160, 70], to);
    expect(guidesOf(plan.preview())).toEqual(guides);
    plan.release();
    expect(plan.centers()[0]).toEqual(expected);
  });

  test('to a slanted wall', async () => {
    const plan = await openPlan([lettuce(60, 100)], { bed: { vertices: SLANTED_CORNERS } });
    plan.drag([60, 100], [70, 27]);
    const [from, to] = SLANTED_CORNERS;
    expect(distanceToSegment(plan.plantings()[0].center, { from, to })).toBeCloseTo(15);
  });

  test('with one tick for each new magnet', async () => {
    const plan = await openPlan([lettuce(60, 33)]);
    plan.hold([60, 33], [50, 33]);
    const ticks = [
      [50, 17],
      [60, 17],
    ].map((place) => {
      const before = plan.preview();
      plan.move(place);
      return hasJustSnapped(before, plan.preview());
    });
    expect(ticks).toEqual([true, false]);
  });
});

test('a drag shows what it overlaps, and the nearest distances', async () => {
  const other = lettuce(20, 30);
  const plan = await openPlan([lettuce(160, 70), other]);
  plan.hold([160, 70], [70, 30]);
  expect(plan.preview().clearances.map(({ cm }) => Math.round(cm))).toEqual([20, 15]);
  plan.move([25, 30]);
  expect(plan.preview().misfits[0].overlapped).toEqual([other]);
  plan.release();
  expect(plan.hatched()).toHaveLength(2);
});

test.each([
  ['metric', [51, 40]],
  ['imperial', [50.635, 39.84]],
])('a nudge takes %s steps', async (units, expected) => {
  const plan = await openPlan([lettuce(50, 50)], { settings: { units } });
  plan.tap([50, 50]);
  plan.run(nudge('right', false));
  plan.run(nudge('up', true));
  expect(plan.centers()).toEqual([expected]);
});

test('a typed position is to the stem of a plant and to the edge of an area, and is spoken', async () => {
  const plan = await openPlan([lettuce(50, 50), carrots(30, 20, 150, 50)]);
  plan.tap([150, 50]);
  plan.run(moveTo({ x: 0, y: 80 }));
  plan.select(plan.plantings()[0]);
  plan.run(moveTo({ x: 120.5, y: 15 }));
  expect(plan.centers()).toEqual([
    [120.5, 15],
    [15, 90],
  ]);
  expect(spokenResult(formatFor(), plan.state())).toBe(
    'Lettuce. 120.5 cm from the left, 15 cm from the top. 30 cm · 0° · fits',
  );
});

describe('Make it fit', () => {
  test('takes the nearest free place', async () => {
    const plan = await openPlan([lettuce(110, 50), lettuce(100, 50)]);
    plan.select(plan.plantings()[0]);
    plan.run(makeItFit);
    expect(plan.centers()).toEqual([
      [130, 50],
      [100, 50],
    ]);
  });

  test.each([
    ['plant', single('lettuce', 30.48, 20, 20)],
    ['area', carrots(30.48, 30.48, 20, 20)],
  ])('finds a gap that is exactly large enough for a %s', async (_, planting) => {
    const walls = [carrots(131.3, 30.48, 65.65, 15.24), carrots(38.22, 30.48, 180.89, 15.24)];
    const plan = await openPlan([planting, ...walls], { bed: { vertices: rectangle(200, 30.48) } });
    plan.select(planting);
    plan.run(makeItFit);
    expect([plan.centers()[0], plan.hatched()]).toEqual([[146.54, 15.24], []]);
  });

  test('says when there is no place, and changes nothing', async () => {
    const plan = await openPlan([lettuce(50, 50), carrots(171, 100, 85.5, 50)]);
    plan.select(plan.plantings()[0]);
    plan.run(makeItFit);
    expect([plan.notices, plan.steps()]).toEqual([['noPlaceFits'], 0]);
  });

  test('with nothing selected, sorts out every offender in one step', async () => {
    const plan = await openPlan([lettuce(50, 50), lettuce(55, 50), lettuce(50, 55), lettuce(400, -80)]);
    plan.run(makeItFit);
    expect([plan.hatched(), plan.steps(), plan.centers()[0]]).toEqual([[], 1, [50, 50]]);
  });
});

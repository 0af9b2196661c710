import * as fc from 'fast-check';

import { distance, length } from '@/services/geometry/point';
import { nearestFit } from '@/services/placement/nearestFit';
import { duplicate } from '@/services/plan/commands/duplicate';
import { makeItFit } from '@/services/plan/commands/makeItFit';
import { toggleSelectMode } from '@/services/plan/commands/modes';
import { nudge } from '@/services/plan/commands/move';
import { arm, placeAnywhere } from '@/services/plan/commands/place';
import { removeSelection } from '@/services/plan/commands/remove';
import { adjustRepeat, applyRepeat, startRepeat } from '@/services/plan/commands/repeat';
import { resizeTo, rotateBy, straighten } from '@/services/plan/commands/reshape';
import { selectAll } from '@/services/plan/commands/select';
import { undo } from '@/services/plan/commands/undo';
import { snapshotOf } from '@/services/plan/state';
import { createGround, fitsAt } from '@/services/rules/ground';

import { anyAngle, anyOutline, anyPlace, anyPlanting } from '../../support/arbitraries';
import { openPlan } from '../../support/planDriver';

/** A bed with at least one planting, in which everything fits. */
const anyBed = fc
  .tuple(anyOutline, fc.array(anyPlanting, { minLength: 10, maxLength: 60, size: 'max' }))
  .map(([vertices, tried]) => ({
    vertices,
    plantings: tried.reduce(
      (kept, next) => (fitsAt(createGround(vertices, kept), [next]) ? [...kept, next] : kept),
      [],
    ),
  }))
  .filter(({ plantings }) => plantings.length > 0);

/** Checks a property on random beds, each opened with its first one to three plantings selected. */
const forAnyPlan = (arbitrary, check, numRuns = 100) =>
  fc.assert(
    fc.asyncProperty(
      anyBed,
      fc.integer({ min: 1, max: 3 }),
      arbitrary,
      async ({ vertices, plantings }, count, value) => {
        const plan = await openPlan(plantings, { bed: { vertices } });
        plan.select(...plantings.slice(0, count));
        check(plan, value);
      },
    ),
    { numRuns },
  );

const running = (command) => (plan) => plan.run(command);

const anyRigidEdit = fc.oneof(
  anyAngle.map((degrees) => running(rotateBy(degrees))),
  fc.tuple(fc.constantFrom('left', 'right', 'up', 'down'), fc.boolean()).map((how) => running(nudge(...how))),
);

const anyEdit = fc.oneof(
  anyRigidEdit,
  fc.tuple(anyPlace, anyPlace).map((places) => (plan) => plan.drag(...places)),
  anyPlace.map((place) => (plan) => plan.tap(place)),
  fc
    .constantFrom(
      duplicate,
      makeItFit,
      straighten,
      removeSelection,
      selectAll,
      toggleSelectMode,
      arm('basil'),
      placeAnywhere('carrot'),
      resizeTo({ width: 25, depth: 15 }),
      startRepeat,
      applyRepeat,
    )
    .map(running),
);

test('random pointer sequences end idle once every finger is up', () => {
  const input = fc.record({
    type: fc.constantFrom('press', 'move', 'move', 'release', 'interrupt', 'tick'),
    id: fc.nat(2),
    place: anyPlace,
  });
  return forAnyPlan(fc.array(input, { maxLength: 40, size: 'max' }), (plan, inputs) => {
    for (const { type, id, place } of inputs) {
      if (type === 'interrupt' || type === 'tick') plan.canvas[type](16);
      else if (type === 'release') plan.release({ id });
      else plan[type](place, { id });
    }
    for (const id of [0, 1, 2]) plan.release({ id });
    expect(plan.view().gesture).toEqual({ name: 'idle' });
    expect([...Object.values(plan.view().camera), ...plan.centers().flat()].every(Number.isFinite)).toBe(
      true,
    );
  });
});

test('each undo gives exactly the state before its edit, back to the start', () =>
  forAnyPlan(fc.array(anyEdit, { maxLength: 20, size: 'max' }), (plan, edits) => {
    const start = plan.state().draft;
    const beforeEach = [];
    for (const edit of edits) {
      const before = snapshotOf(plan.state());
      edit(plan);
      if (plan.state().draft !== before.draft) beforeEach.unshift(before);
    }
    for (const before of beforeEach) {
      plan.run(undo);
      expect(snapshotOf(plan.state())).toEqual(before);
    }
    expect([plan.state().draft, plan.steps()]).toEqual([start, 0]);
  }));

test('rigid edits keep distances and counts', () =>
  forAnyPlan(fc.array(anyRigidEdit, { maxLength: 30, size: 'max' }), (plan, edits) => {
    const measures = () =>
      plan.selected().flatMap((a) => [a.count, ...plan.selected().map((b) => distance(a.center, b.center))]);
    const before = measures();
    edits.forEach((edit) => edit(plan));
    expect(measures()).toEqual(before.map((value) => expect.closeTo(value, 8)));
  }));

test('a snap never makes an overlap', () =>
  forAnyPlan(fc.array(anyPlace, { minLength: 20, maxLength: 20 }), (plan, places) => {
    const group = plan.selected();
    const { x, y } = group[0].center;
    const ground = createGround(
      plan.state().draft.outline.vertices,
      plan.plantings().filter((each) => !group.includes(each)),
    );
    plan.run(toggleSelectMode);
    plan.hold([x, y], [x + 50, y]);
    for (const place of places) {
      plan.move(place);
      if (fitsAt(ground, group, { x: place[0] - x, y: place[1] - y }))
        expect(plan.preview().misfits).toEqual([]);
      if (plan.preview().magnets.length) expect(plan.preview().misfits).toEqual([]);
    }
  }));

test('what Duplicate reports as fitting does fit', () =>
  forAnyPlan(fc.nat(), (plan) => {
    for (let copies = 0; copies < 12 && !plan.notices.length; copies++) {
      plan.run(duplicate);
      expect(plan.hatched().length > 0).toBe(plan.notices.includes('noRoom'));
    }
  }));

test('what Repeat adds does fit', () => {
  const options = fc.record({
    pattern: fc.constantFrom('row', 'squares', 'staggered'),
    direction: fc.constantFrom('leftAndRight', 'upAndDown', 'left', 'down'),
    gapCm: fc.constantFrom(0, 0, 2.5),
  });
  return forAnyPlan(options, (plan, chosen) => {
    [startRepeat, adjustRepeat(chosen), applyRepeat].forEach((command) => plan.run(command));
    expect(plan.hatched()).toEqual([]);
  });
});

test('Make it fit always finds a place for what was only pushed off one', () =>
  forAnyPlan(anyPlace, (plan, place) => {
    const { x, y } = plan.selected()[0].center;
    plan.run(toggleSelectMode);
    plan.drag([x, y], place);
    plan.run(makeItFit);
    expect([plan.hatched(), plan.notices]).toEqual([[], []]);
  }));

test('no free place on a 4 cm grid is nearer than the nearest fit', () => {
  fc.assert(
    fc.property(anyBed, anyPlanting, ({ vertices, plantings }, planting) => {
      const ground = createGround(vertices, plantings);
      const found = nearestFit(ground, [planting]);
      const reach = found ? length(found) - 0.1 : 300;
      const nearer = [];
      for (let x = -reach; x <= reach; x += 4) {
        for (let y = -reach; y <= reach; y += 4)
          if (length({ x, y }) < reach && fitsAt(ground, [planting], { x, y })) nearer.push([x, y]);
      }
      expect(nearer).toEqual([]);
    }),
  );
});

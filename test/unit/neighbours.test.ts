import { BUNDLED_PLANTS, catalogueWith } from '@/services/catalogue/catalogue';
import { pairingLookup, pairingOf } from '@/services/catalogue/pairings';
import { drawMarks } from '@/services/drawing/scene';
import { adviceOf } from '@/services/plan/advice';
import { arm } from '@/services/plan/commands/place';
import { undo } from '@/services/plan/commands/undo';
import { sceneOf } from '@/services/plan/scene';
import { placeSymbols } from '@/services/plan/symbols';
import { createCalendar } from '@/services/rules/calendar';
import { framesOf } from '@/services/rules/neighbours';
import { suggest } from '@/services/rules/suggestions';

import { crowdedBed } from '../support/largeGardens';
import { openPlan } from '../support/planDriver';
import { single, TODAY, tomato } from '../support/records';

const { get } = catalogueWith([]);

const frames = (plan) =>
  plan.plantings().map((planting) => framesOf(adviceOf(plan.state()).links).get(planting));

test('a bad pair is red at 10 cm, not at 11, and red again after undo', async () => {
  const plan = await openPlan([tomato(30, 50), single('potato', 30, 80, 50)], {
    settings: { snapping: false },
  });
  expect(frames(plan)).toEqual(['bad', 'bad']);
  plan.hold([80, 50], [120, 50]);
  plan.move([81, 50]);
  plan.release();
  expect(frames(plan)).toEqual([undefined, undefined]);
  plan.run(undo);
  expect(frames(plan)).toEqual(['bad', 'bad']);
});

test('a bad neighbour outweighs a good one, and only while both hold their ground', async () => {
  const [basil, potato] = [
    single('basil', 25, 60, 50),
    single('potato', 30, 140, 50, { finishedOn: '2027-06-01' }),
  ];
  expect(frames(await openPlan([tomato(100, 50), basil, potato]))).toEqual(['bad', 'good', 'bad']);
  expect(frames(await openPlan([tomato(100, 50, { plantedOn: '2027-06-01' }), basil, potato]))).toEqual([
    'good',
    'good',
    undefined,
  ]);
});

test('a frame and a symbol explain, a body selects, and a symbol comes before placing', async () => {
  const plan = await openPlan([tomato(50, 50), single('potato', 30, 90, 50)]);
  plan.tap([25, 50]);
  expect(plan.state().sheet.ids.size).toBe(1);
  plan.tap([50, 50]);
  expect([plan.state().sheet, plan.selected().length]).toEqual([null, 1]);
  plan.run(arm('basil'));
  plan.tap([75, 50]);
  expect([plan.state().sheet.ids.size, plan.plantings().length]).toEqual([2, 2]);
});

test('in a full bed, every frame has a symbol or a small mark', async () => {
  const { plantings, beds } = crowdedBed(50, TODAY);
  const plan = await openPlan(plantings, { beds });
  const scene = sceneOf(plan.state());
  const symbols = placeSymbols(scene.advice, plan.view());
  for (const kind of ['good', 'bad']) {
    const framed = plan.plantings().filter((_, index) => frames(plan)[index] === kind);
    const withSymbol = framed.filter((planting) =>
      symbols.some((symbol) => symbol.kind === kind && symbol.plantings.includes(planting)),
    );
    const marks =
      drawMarks(scene, symbols, plan.view())
        .find(({ id }) => id === `mark-${kind}`)
        .d.split('M').length - 1;
    expect(framed.length).toBeGreaterThan(0);
    expect(withSymbol.length + marks).toBe(framed.length);
  }
});

test('pairings are symmetric, and every variety inherits those of its species', () => {
  const species = (plant) => get(plant.parentSpeciesId ?? plant.id);
  const odd = BUNDLED_PLANTS.flatMap((a) =>
    BUNDLED_PLANTS.filter((b) => pairingOf(a, b) !== pairingOf(species(b), species(a))),
  );
  expect(odd).toEqual([]);
  expect(pairingOf(get('cherry-tomato'), get('basil')).kind).toBe('good');
});

test('a variety’s own pairing comes before its species’', () => {
  const lookUp = pairingLookup([
    { plantA: 'tomato', plantB: 'basil', kind: 'good' },
    { plantA: 'basil', plantB: 'cherry-tomato', kind: 'bad' },
  ]);
  expect(['tomato', 'cherry-tomato'].map((id) => lookUp(get(id), get('basil')).kind)).toEqual([
    'good',
    'bad',
  ]);
});

test('suggestions put good neighbours first, then what is in season, and bad neighbours last', () => {
  const calendar = createCalendar({ month: 5, day: 1 }, 'N', '2027-05-20');
  const suggestions = suggest(
    ['potato', 'lambs-lettuce', 'okra', 'basil'].map(get),
    [get('tomato')],
    calendar,
  );
  const ranks = suggestions.map(({ suitability }) =>
    ['good', 'inSeason', 'neutral', 'bad'].indexOf(suitability),
  );
  expect(ranks).toEqual([...ranks].sort());
  expect(suggestions[0]).toMatchObject({ plant: { id: 'basil' }, reasons: [{ id: 'tomato' }] });
  expect(suggestions.find(({ plant }) => plant.id === 'okra').suitability).toBe('inSeason');
  expect(suggestions[3]).toMatchObject({
    plant: { id: 'potato' },
    suitability: 'bad',
    reasons: [{ id: 'tomato' }],
  });
});

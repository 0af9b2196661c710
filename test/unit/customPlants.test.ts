import { blankPlant, BUNDLED_PLANTS } from '@/services/catalogue/catalogue';
import { lengthText } from '@/services/forms/length';
import { plantForm, plantText } from '@/services/forms/plant';
import { deleteCustomPlant, putCustomPlant } from '@/services/garden/plants';
import { FAMILIES, plantSchema } from '@/services/model/plant';

import { formatFor } from '../support/format';
import { openPlan } from '../support/planDriver';
import { aCustomPlant, single } from '../support/records';

function submit(plant, typed, format = formatFor()) {
  const text = plantText(format, plant);
  const { data, error } = plantForm(format, plant).safeParse({
    ...text,
    ...typed,
    periods: { ...text.periods, ...typed.periods },
  });
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
}

const period = (start, startSide, end, endSide) => ({
  isOn: true,
  start: { weeks: start, side: startSide },
  end: { weeks: end, side: endSide },
});

test('a name and a spacing make a whole plant', () => {
  const plant = submit(blankPlant('new'), {
    name: ' Oca ',
    spacingInRow: { ...lengthText(formatFor(), 1), cm: '22,5' },
  });
  expect(plantSchema.parse(plant)).toMatchObject({
    names: { en: 'Oca' },
    spacingInRow: 22.5,
    spacingBetweenRows: 22.5,
    family: 'unknown',
  });
});

test('weeks are a number plus before or after', () => {
  const { periods } = submit(aCustomPlant(), {
    periods: { sowIndoor: period(' 6', 'before', '0', 'before') },
  });
  expect(periods.sowIndoor).toEqual({ startWeek: -6, endWeek: 0 });
});

test('each fault is named at its own field', () => {
  const periods = {
    sowIndoor: period('2', 'before', '6', 'before'),
    sowDirect: period('53', 'before', '1', 'after'),
    harvest: period('1', 'after', '2,5', 'after'),
  };
  expect(submit(blankPlant('new'), { spacingInRow: lengthText(formatFor(), 0), periods })).toEqual({
    name: 'Enter a name.',
    spacingInRow: 'Enter a value from 1 cm to 2000 cm.',
    'periods.sowIndoor.end.weeks': 'The period cannot end before it starts.',
    'periods.sowDirect.start.weeks': 'It can be at most 52 weeks before or 104 weeks after.',
    'periods.harvest.end.weeks': 'Enter a whole number.',
  });
});

test('saving a plant unchanged, in other units and another language, changes nothing', () => {
  const plant = aCustomPlant({ spacingBetweenRows: 55.55 });
  expect(submit(plant, {}, formatFor('de', 'imperial'))).toEqual(plant);
});

test('every family of the catalogue can be chosen', () => {
  expect(BUNDLED_PLANTS.filter(({ family }) => !FAMILIES.includes(family))).toEqual([]);
});

test('editing a plant resizes no planting, and deleting removes only a plant that nothing refers to', async () => {
  const [used, unused] = [aCustomPlant(), aCustomPlant({ id: 'oca' })];
  const planting = single('yacon', 40, 50, 50);
  const { runtime } = await openPlan([planting], { customPlants: [used, unused] });
  const wider = { ...used, spacingInRow: 90 };
  for (const change of [
    putCustomPlant(wider),
    deleteCustomPlant(wider, false),
    deleteCustomPlant(unused, false),
  ])
    await runtime.garden.apply(change);
  expect(runtime.state().garden).toMatchObject({
    plantings: [planting],
    customPlants: [{ id: 'yacon', isDeleted: true }],
  });
});

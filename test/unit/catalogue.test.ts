import plants from '@/services/catalogue/plants.json';
import { MAX_NAME_LENGTH } from '@/services/model/limits';
import { plantSchema } from '@/services/model/plant';
import { LANGUAGES } from '@/services/model/settings';

const species = plants.filter((plant) => plant.parentSpeciesId === null);
const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the catalogue', () => {
  test('holds 76 species', () => {
    expect(species).toHaveLength(76);
  });

  test('repeats no id', () => {
    expect(repeatsIn(plants.map(({ id }) => id))).toEqual([]);
  });

  test.each(LANGUAGES)('repeats no name in %s', (language) => {
    expect(repeatsIn(plants.map(({ names }) => names[language]))).toEqual([]);
  });

  test('gives each species a picture of its own', () => {
    expect(repeatsIn(species.map(({ picture }) => `${picture.form} ${picture.colors}`))).toEqual([]);
  });

  test.each([
    ['carrot', 'area', 5],
    ['beetroot', 'area', 10],
    ['basil', 'single', 25],
    ['lettuce', 'single', 30],
    ['tomato', 'single', 50],
  ])('places %s as %s at %d cm', (id, placement, spacing) => {
    expect(plants.find((plant) => plant.id === id)).toMatchObject({
      placement,
      spacingInRow: spacing,
      spacingBetweenRows: spacing,
    });
  });
});

describe.each(plants)('$id', (plant) => {
  test('is a valid catalogue plant', () => {
    expect(plantSchema.parse(plant)).toEqual(plant);
    expect(plant).toMatchObject({ isCustom: false, photoUri: null });
  });

  test('is named in four languages', () => {
    for (const language of LANGUAGES) {
      expect(plant.names[language]).toMatch(/^\S.*\S$/);
      expect(plant.names[language].length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
      expect(repeatsIn([plant.names[language], ...(plant.otherNames?.[language] ?? [])])).toEqual([]);
    }
  });

  test('has a row spacing that suits its placement', () => {
    if (plant.placement === 'single') expect(plant.spacingBetweenRows).toBe(plant.spacingInRow);
    else expect(plant.spacingBetweenRows).toBeGreaterThanOrEqual(plant.spacingInRow);
  });

  test('has windows of at least two weeks', () => {
    for (const { startWeek, endWeek } of Object.values(plant.periods).filter(Boolean)) {
      expect(endWeek - startWeek).toBeGreaterThanOrEqual(2);
    }
  });

  test('has windows in a possible order', () => {
    const { sowIndoor, sowDirect, transplant, harvest } = plant.periods;
    if (sowIndoor) {
      expect(transplant.startWeek).toBeGreaterThanOrEqual(sowIndoor.startWeek);
      expect(transplant.endWeek).toBeGreaterThanOrEqual(sowIndoor.endWeek);
    }
    const outdoorStarts = [sowDirect, transplant].filter(Boolean);
    expect(outdoorStarts).not.toHaveLength(0);
    for (const { startWeek, endWeek } of outdoorStarts) {
      expect(harvest.startWeek).toBeGreaterThan(startWeek);
      expect(harvest.endWeek).toBeGreaterThan(endWeek);
    }
  });
});

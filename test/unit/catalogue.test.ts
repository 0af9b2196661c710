import { isDeepStrictEqual } from 'node:util';

import explanations from '@/services/catalogue/explanations.json';
import pairings from '@/services/catalogue/pairings.json';
import plants from '@/services/catalogue/plants.json';
import { MAX_NAME_LENGTH } from '@/services/model/limits';
import { plantSchema } from '@/services/model/plant';
import { LANGUAGES } from '@/services/model/settings';

const MAX_EXPLANATION_LENGTH = 160;

const plantsById = new Map(plants.map((plant) => [plant.id, plant]));
const species = plants.filter((plant) => plant.parentSpeciesId === null);
const varieties = plants.filter((plant) => plant.parentSpeciesId !== null);
const isSpecies = (id) => species.some((plant) => plant.id === id);

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const isText = (text, maxLength) => /^\S.*\S$/.test(text ?? '') && text.length <= maxLength;
const pairOf = ({ plantA, plantB }) => [plantA, plantB].sort().join(' + ');
const namesOf = (plant, language) =>
  [plant.names[language], ...(plant.otherNames?.[language] ?? [])].map((name) => name.toLowerCase());

// Each lists what breaks a rule, so that a failing test names every offender.
const plantsBreaking = (rule, among = plants) => among.filter((plant) => !rule(plant)).map(({ id }) => id);
const varietiesBreaking = (rule) =>
  plantsBreaking((variety) => rule(variety, plantsById.get(variety.parentSpeciesId)), varieties);
const pairingsBreaking = (rule) => pairings.filter((pairing) => !rule(pairing)).map(pairOf);
const explanationsBreaking = (rule) => Object.keys(explanations).filter((key) => !rule(key));

describe('plants', () => {
  test('are 76 species and 24 varieties', () => {
    expect([species.length, varieties.length]).toEqual([76, 24]);
  });

  test('follow the schema and have no other fields', () => {
    const survivesParsing = (plant) => isDeepStrictEqual(plantSchema.safeParse(plant).data, plant);
    expect(plantsBreaking(survivesParsing)).toEqual([]);
  });

  test('are not custom and have no photo', () => {
    expect(plantsBreaking(({ isCustom, photoUri }) => !isCustom && photoUri === null)).toEqual([]);
  });

  test('repeat no id', () => {
    expect(repeatsIn(plants.map(({ id }) => id))).toEqual([]);
  });

  test.each(LANGUAGES)('are named in %s', (language) => {
    expect(plantsBreaking(({ names }) => isText(names[language], MAX_NAME_LENGTH))).toEqual([]);
  });

  test.each(LANGUAGES)('repeat no name in %s', (language) => {
    expect(repeatsIn(plants.map(({ names }) => names[language].toLowerCase()))).toEqual([]);
  });

  test.each(LANGUAGES)('list each of their own names once in %s', (language) => {
    expect(plantsBreaking((plant) => repeatsIn(namesOf(plant, language)).length === 0)).toEqual([]);
  });

  test('each have a picture of their own', () => {
    expect(repeatsIn(plants.map(({ picture }) => `${picture.form} ${picture.colors}`))).toEqual([]);
  });

  test.each([
    ['carrot', 'area', 5],
    ['beetroot', 'area', 10],
    ['basil', 'single', 25],
    ['lettuce', 'single', 30],
    ['tomato', 'single', 50],
  ])('include %s as %s at %d cm', (id, placement, spacing) => {
    expect(plantsById.get(id)).toMatchObject({
      placement,
      spacingInRow: spacing,
      spacingBetweenRows: spacing,
    });
  });

  test('have a row spacing that suits their placement', () => {
    const suitsPlacement = ({ placement, spacingInRow, spacingBetweenRows }) =>
      placement === 'single' ? spacingBetweenRows === spacingInRow : spacingBetweenRows >= spacingInRow;
    expect(plantsBreaking(suitsPlacement)).toEqual([]);
  });
});

describe('windows', () => {
  test('give each plant a way into the bed and a harvest or flowering', () => {
    expect(
      plantsBreaking(({ periods }) => (periods.sowDirect || periods.transplant) && periods.harvest),
    ).toEqual([]);
  });

  test('last at least two weeks', () => {
    const isLongEnough = (period) => !period || period.endWeek - period.startWeek >= 2;
    expect(plantsBreaking(({ periods }) => Object.values(periods).every(isLongEnough))).toEqual([]);
  });

  const follows = (later, earlier) =>
    !earlier || (later?.startWeek > earlier.startWeek && later?.endWeek > earlier.endWeek);

  test('put transplanting after indoor sowing', () => {
    expect(plantsBreaking(({ periods }) => follows(periods.transplant, periods.sowIndoor))).toEqual([]);
  });

  test.each(['sowDirect', 'transplant'])('put the harvest after %s', (task) => {
    expect(plantsBreaking(({ periods }) => follows(periods.harvest, periods[task]))).toEqual([]);
  });
});

describe('varieties', () => {
  test('belong to a species', () => {
    expect(varietiesBreaking(({ parentSpeciesId }) => isSpecies(parentSpeciesId))).toEqual([]);
  });

  test.each(['family', 'category'])('share the %s of their species', (field) => {
    expect(varietiesBreaking((variety, parent) => variety[field] === parent[field])).toEqual([]);
  });

  test('differ from their species in spacing or season', () => {
    const growthOf = (plant) => [plant.spacingInRow, plant.spacingBetweenRows, plant.periods];
    expect(
      varietiesBreaking((variety, parent) => !isDeepStrictEqual(growthOf(variety), growthOf(parent))),
    ).toEqual([]);
  });

  test.each(LANGUAGES)('answer to no name of a species in %s', (language) => {
    const taken = new Set(species.flatMap((plant) => namesOf(plant, language)));
    expect(
      varietiesBreaking((variety) => !namesOf(variety, language).some((name) => taken.has(name))),
    ).toEqual([]);
  });
});

describe('pairings', () => {
  test('are 423 good and 82 bad ones', () => {
    const countOf = (kind) => pairings.filter((pairing) => pairing.kind === kind).length;
    expect([countOf('good'), countOf('bad'), pairings.length]).toEqual([423, 82, 505]);
  });

  test('join two different species', () => {
    expect(
      pairingsBreaking(({ plantA, plantB }) => plantA !== plantB && isSpecies(plantA) && isSpecies(plantB)),
    ).toEqual([]);
  });

  test('list a pair once in either order, so that none is both good and bad', () => {
    expect(repeatsIn(pairings.map(pairOf))).toEqual([]);
  });

  test('leave no species out', () => {
    const paired = new Set(pairings.flatMap(({ plantA, plantB }) => [plantA, plantB]));
    expect(plantsBreaking(({ id }) => paired.has(id), species)).toEqual([]);
  });

  test('refer to an explanation that exists', () => {
    expect(pairingsBreaking(({ explanation }) => Object.hasOwn(explanations, explanation))).toEqual([]);
  });

  test.each([
    ['brassicas-nightshades', 'nutrientDemand', ['high', 'high']],
    ['brassicas-rhubarb', 'nutrientDemand', ['high', 'high']],
    ['potato-cucurbits', 'nutrientDemand', ['high', 'high']],
    ['legumes-heavy-feeder', 'nutrientDemand', ['high', 'low']],
    ['dry-herbs-thirsty-crop', 'nutrientDemand', ['high', 'low']],
    ['beans-alliums', 'family', ['Amaryllidaceae', 'Fabaceae']],
    ['brassicas-alliums', 'family', ['Amaryllidaceae', 'Brassicaceae']],
    ['brassicas-beans', 'family', ['Brassicaceae', 'Fabaceae']],
    ['brassicas-shared-pests', 'family', ['Brassicaceae', 'Brassicaceae']],
    ['carrot-fly-shared', 'family', ['Apiaceae', 'Apiaceae']],
    ['fennel-relatives', 'family', ['Apiaceae', 'Apiaceae']],
    ['nightshades-same-care', 'family', ['Solanaceae', 'Solanaceae']],
  ])('explained by %s have the %s that its text claims', (key, field, claimed) => {
    const valuesOf = ({ plantA, plantB }) => [plantA, plantB].map((id) => plantsById.get(id)[field]).sort();
    expect(explanations).toHaveProperty(key);
    expect(
      pairingsBreaking(
        (pairing) => pairing.explanation !== key || isDeepStrictEqual(valuesOf(pairing), claimed),
      ),
    ).toEqual([]);
  });
});

describe('explanations', () => {
  const kindsUsing = (key) =>
    new Set(pairings.filter(({ explanation }) => explanation === key).map(({ kind }) => kind));

  test('are all in use', () => {
    expect(explanationsBreaking((key) => kindsUsing(key).size > 0)).toEqual([]);
  });

  test('serve good pairs or bad ones, never both', () => {
    expect(explanationsBreaking((key) => kindsUsing(key).size < 2)).toEqual([]);
  });

  test.each(LANGUAGES)('have a short text in %s', (language) => {
    expect(
      explanationsBreaking((key) => isText(explanations[key][language], MAX_EXPLANATION_LENGTH)),
    ).toEqual([]);
  });

  test.each(LANGUAGES)('repeat no text in %s', (language) => {
    expect(repeatsIn(Object.values(explanations).map((texts) => texts[language]))).toEqual([]);
  });
});

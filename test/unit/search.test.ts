import { BUNDLED_PLANTS } from '@/services/catalogue/catalogue';
import { filterPlants, searchPlants } from '@/services/catalogue/search';

test.each([
  ['de', 'mohre', 'carrot'],
  ['de', 'MÖHRE', 'carrot'],
  ['de', ' moehre ', 'carrot'],
  ['de', 'Mo\u0308hre', 'carrot'],
  ['de', 'susskartoffel', 'sweet-potato'],
  ['de', 'Karotte', 'carrot'],
  ['de', 'Tomaten', 'tomato'],
  ['fr', 'oeillet', 'marigold'],
  ['fr', 'œillet d’inde', 'marigold'],
  ['en', 'courgette', 'zucchini'],
  ['en', 'rocket', 'arugula'],
  ['en', 'cilantro', 'coriander'],
  ['en', 'pakchoi', 'pak-choi'],
  ['en', 'lettuce', 'lettuce'],
  ['en', 'tomatoes', 'tomato'],
  ['en', 'strawberries', 'strawberry'],
  ['en', 'mohre', 'carrot'],
  ['es', 'papa', 'potato'],
])('in %s, %j finds %s first', (language, typed, id) => {
  expect(searchPlants(BUNDLED_PLANTS, typed, language)[0]?.id).toBe(id);
});

test('a search is text, not a pattern', () => {
  expect(searchPlants(BUNDLED_PLANTS, '[a-z]*', 'en')).toEqual([]);
});

test('filters narrow each other', () => {
  const ids = filterPlants(BUNDLED_PLANTS, { category: 'herb', sun: 'full', nutrientDemand: 'low' }).map(
    ({ id }) => id,
  );
  expect(ids).toContain('thyme');
  expect(ids).not.toContain('tomato');
});

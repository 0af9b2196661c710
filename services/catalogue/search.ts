import { sortBy, unique } from '../collections';
import { MAX_NAME_LENGTH } from '../model/limits';
import { plantName, type Plant } from '../model/plant';
import { LANGUAGES, type Language } from '../model/settings';
import { perObject } from '../perObject';

export type PlantFilters = Partial<Pick<Plant, 'category' | 'sun' | 'nutrientDemand'>>;

const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss' };

/** As in carrots, Tomaten and poireaux; tomatoes and melones; strawberries. */
const PLURAL_ENDINGS = [/(?<=\w{3})[snx]\b/g, /(?<=\w{3})es\b/g, /(?<=\w{3})ies\b/g];

/** Drops what people leave out when they type: case, accents, ligatures and punctuation. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b'’`]/g, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature] ?? ligature)
    .replace(/[\s\-–.,()]+/g, ' ')
    .trim();

/** Germans without umlaut keys write Möhre as Moehre. */
const spellingsOf = (name: string) => [fold(name), fold(name.normalize('NFD').replaceAll('\u0308', 'e'))];

const searchTermsOf = perObject((plant: Plant) =>
  LANGUAGES.map((language) => ({
    language,
    name: spellingsOf(plantName(plant, language) ?? ''),
    otherNames: (plant.otherNames?.[language] ?? []).flatMap(spellingsOf),
  })),
);

/** Lower is better: the whole name, its start, the start of each word, anywhere in it. */
function rankOf(term: string, query: string): number {
  if (term === query) return 0;
  if (term.startsWith(query)) return 1;
  if (query.split(' ').every((word) => ` ${term}`.includes(` ${word}`))) return 2;
  return term.replaceAll(' ', '').includes(query.replaceAll(' ', '')) ? 3 : Infinity;
}

export const isBlankQuery = (typed: string): boolean => !fold(typed);

function matches(plants: readonly Plant[], query: string, languages: readonly Language[]): Plant[] {
  const bestRank = (terms: readonly string[]) => Math.min(...terms.map((term) => rankOf(term, query)));
  const ranked = plants.flatMap((plant) => {
    const terms = searchTermsOf(plant).filter(({ language }) => languages.includes(language));
    const rank = Math.min(
      ...terms.flatMap(({ name, otherNames }) => [bestRank(name), bestRank(otherNames) + 0.5]),
    );
    return rank < Infinity ? { plant, rank } : [];
  });
  return sortBy(ranked, ({ rank }) => rank).map(({ plant }) => plant);
}

/** Best match first. Only when nothing is found does it try the word as a plural, and then the other languages. */
export function searchPlants(plants: readonly Plant[], typed: string, language: Language): readonly Plant[] {
  const query = fold(typed);
  if (!query) return plants;
  if (query.length > 2 * MAX_NAME_LENGTH) return [];

  const singulars = PLURAL_ENDINGS.map((ending) => query.replace(ending, ''));
  for (const languages of [[language], LANGUAGES]) {
    for (const attempt of unique([query, ...singulars])) {
      const found = matches(plants, attempt, languages);
      if (found.length) return found;
    }
  }
  return [];
}

export const filterPlants = (
  plants: readonly Plant[],
  { category, sun, nutrientDemand }: PlantFilters,
): Plant[] =>
  plants.filter(
    (plant) =>
      (!category || plant.category === category) &&
      (!sun || plant.sun === sun) &&
      (!nutrientDemand || plant.nutrientDemand === nutrientDemand),
  );

import type { Catalogue } from '../catalogue/catalogue';
import { unique } from '../collections';
import type { Plant } from '../model/plant';
import type { Calendar } from '../rules/calendar';
import { suggest } from '../rules/suggestions';

const LENGTH = 7;
const MAX_RECENT = 3;

/** What most first beds hold. They lead wherever nothing else decides. */
const STAPLES = ['tomato', 'lettuce', 'carrot', 'basil', 'radish', 'strawberry', 'marigold'];

/** The plants that are one tap away: the latest ones of this bed, then the best suggestions. */
export function shortlist(
  catalogue: Catalogue,
  bedPlants: readonly Plant[],
  calendar: Calendar | null,
): Plant[] {
  const recent = bedPlants.filter(({ isDeleted }) => !isDeleted).slice(0, MAX_RECENT);
  const species = unique([
    ...STAPLES.map(catalogue.get),
    ...catalogue.plants.filter(({ parentSpeciesId }) => !parentSpeciesId),
  ]);
  return unique([...recent, ...suggest(species, bedPlants, calendar).map(({ plant }) => plant)]).slice(
    0,
    LENGTH,
  );
}

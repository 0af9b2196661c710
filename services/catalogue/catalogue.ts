import { byId } from '../collections';
import { UNKNOWN_FAMILY, type Plant } from '../model/plant';
import { perObject } from '../perObject';
import bundledPlants from './plants.json';

/** The data tests hold the file to the schema, so the app need not spend its start on that. */
export const BUNDLED_PLANTS = bundledPlants as unknown as readonly Plant[];

/** The bundled plants together with the gardener's own. */
export interface Catalogue {
  /** Those that can be planted. */
  readonly plants: readonly Plant[];
  has(plantId: string): boolean;
  /** Never fails: a planting whose plant cannot be read is still shown, without a name. */
  get(plantId: string): Plant;
}

/** A plant of which nothing is known yet. */
export const blankPlant = (id: string): Plant => ({
  id,
  isCustom: true,
  names: {},
  category: 'vegetable',
  family: UNKNOWN_FAMILY,
  parentSpeciesId: null,
  placement: 'single',
  spacingInRow: 30,
  spacingBetweenRows: 30,
  heightCm: 30,
  nutrientDemand: 'medium',
  sun: 'full',
  periods: { sowIndoor: null, sowDirect: null, transplant: null, harvest: null },
  photoUri: null,
});

const UNKNOWN_PLANT: Plant = { ...blankPlant('unknown'), isDeleted: true };

export const catalogueWith = perObject((customPlants: readonly Plant[]): Catalogue => {
  const plants = [...BUNDLED_PLANTS, ...customPlants];
  const index = byId(plants);
  return {
    plants: plants.filter(({ isDeleted }) => !isDeleted),
    has: (id) => index.has(id),
    get: (id) => index.get(id) ?? UNKNOWN_PLANT,
  };
});

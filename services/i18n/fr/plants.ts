import type { Translation } from '../translation';

export const plants: Translation['plants'] = {
  choose: 'Choisir une plante',
  search: 'Chercher une plante',
  noMatch: 'Aucune plante ne correspond.',
  clearSearch: 'Voir toutes les plantes',
  filter: { category: 'Catégorie', sun: 'Soleil', nutrientDemand: 'Besoins' },
  trait: {
    any: 'Tout',
    vegetable: 'Légume',
    herb: 'Aromatique',
    strawberry: 'Fraisier',
    flower: 'Fleur',
    full: 'Plein soleil',
    partial: 'Mi-ombre',
    shade: 'Ombre',
    low: 'Peu gourmande',
    medium: 'Assez gourmande',
    high: 'Très gourmande',
  },
};

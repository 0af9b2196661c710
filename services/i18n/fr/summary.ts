import type { Translation } from '../translation';

export const summary: Translation['summary'] = {
  title: 'Bilan de l’année',
  view: 'Affichage',
  chart: 'Graphique',
  table: 'Tableau',
  measure: { g: 'Poids', unit: 'Pièces', bunch: 'Bottes' },
  empty: {
    title: 'Aucune récolte en {{year}}',
    message: 'Sélectionnez une culture sur un plan et touchez « Récolter ».',
  },
};

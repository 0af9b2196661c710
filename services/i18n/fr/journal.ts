import type { Translation } from '../translation';

export const journal: Translation['journal'] = {
  bed: 'Bac',
  year: 'Année',
  allBeds: 'Tous les bacs',
  allYears: 'Toutes les années',
  event: { planted: 'Plantation', harvested: 'Récolte', finished: 'Fin de culture' },
  empty: {
    title: 'Pas encore d’entrée',
    message: 'Le journal s’écrit tout seul quand vous plantez, récoltez et terminez des cultures.',
  },
  noMatch: {
    title: 'Aucune entrée ici',
    message: 'Rien n’est noté pour ce bac et cette année.',
    action: 'Tout afficher',
  },
  planting: 'Culture',
  showOnPlan: 'Voir sur le plan',
  deletePlain: 'La culture disparaît du plan, du journal et de l’historique du bac.',
  deleteHarvested_one:
    '{{count, number}} récolte sera aussi supprimée. Pour la garder, terminez plutôt la culture.',
  deleteHarvested_other:
    '{{count, number}} récoltes seront aussi supprimées. Pour les garder, terminez plutôt la culture.',
};

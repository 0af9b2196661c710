import type { Translation } from '../translation';

export const calendar: Translation['calendar'] = {
  today: 'Idéal aujourd’hui',
  year: 'Toute l’année',
  source: { beds: 'Dans vos bacs', favourites: 'Vos favoris', catalogue: 'Dans le catalogue' },
  noFrost: {
    title: 'Votre année au potager',
    message: 'Toutes les dates se comptent depuis la dernière gelée de printemps.',
  },
  restDay: {
    title: 'Rien à faire aujourd’hui',
    message: 'Ce n’est le moment ni de semer, ni de repiquer, ni de récolter.',
    action: 'Voir l’année entière',
  },
  noPlants: {
    title: 'Pas encore de plante',
    message: 'Les plantes de vos bacs et vos favoris ont ici leur calendrier.',
  },
};

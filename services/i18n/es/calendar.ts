import type { Translation } from '../translation';

export const calendar: Translation['calendar'] = {
  today: 'Ideal para hoy',
  year: 'Todo el año',
  source: { beds: 'En tus bancales', favourites: 'Tus favoritos', catalogue: 'Del catálogo' },
  noFrost: {
    title: 'Tu año en el huerto',
    message: 'Todas las fechas se cuentan desde la última helada de primavera.',
  },
  restDay: {
    title: 'Hoy no hay nada que hacer',
    message: 'No es época de sembrar, trasplantar ni cosechar.',
    action: 'Ver el año completo',
  },
  noPlants: {
    title: 'Aún no hay plantas',
    message: 'Aquí verás el año de las plantas de tus bancales y de tus favoritos.',
  },
};

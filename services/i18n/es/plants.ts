import type { Translation } from '../translation';

export const plants: Translation['plants'] = {
  choose: 'Elige una planta',
  search: 'Buscar plantas',
  noMatch: 'Ninguna planta coincide.',
  clearSearch: 'Ver todas las plantas',
  filter: { category: 'Categoría', sun: 'Sol', nutrientDemand: 'Abono' },
  trait: {
    any: 'Todo',
    vegetable: 'Hortaliza',
    herb: 'Aromática',
    strawberry: 'Fresa',
    flower: 'Flor',
    full: 'Pleno sol',
    partial: 'Semisombra',
    shade: 'Sombra',
    low: 'Poco exigente',
    medium: 'Exigencia media',
    high: 'Muy exigente',
  },
};

import type { Translation } from '../translation';

export const journal: Translation['journal'] = {
  bed: 'Bancal',
  year: 'Año',
  allBeds: 'Todos los bancales',
  allYears: 'Todos los años',
  event: { planted: 'Plantación', harvested: 'Cosecha', finished: 'Fin del cultivo' },
  empty: {
    title: 'Aún no hay entradas',
    message: 'El diario se escribe solo cuando plantas, cosechas y finalizas cultivos.',
  },
  noMatch: {
    title: 'Aquí no hay entradas',
    message: 'No hay nada anotado para ese bancal y ese año.',
    action: 'Ver todo',
  },
  planting: 'Cultivo',
  showOnPlan: 'Ver en el plano',
  deletePlain: 'Desaparece del plano, del diario y del historial del bancal.',
  deleteHarvested_one:
    'También se eliminará {{count, number}} cosecha. Para conservarla, finaliza el cultivo.',
  deleteHarvested_other:
    'También se eliminarán {{count, number}} cosechas. Para conservarlas, finaliza el cultivo.',
};

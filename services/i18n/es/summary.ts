import type { Translation } from '../translation';

export const summary: Translation['summary'] = {
  title: 'Resumen anual',
  view: 'Vista',
  chart: 'Gráfico',
  table: 'Tabla',
  measure: { g: 'Peso', unit: 'Unidades', bunch: 'Manojos' },
  empty: {
    title: 'Sin cosechas en {{year}}',
    message: 'Selecciona un cultivo en el plano y toca «Cosechar».',
  },
};

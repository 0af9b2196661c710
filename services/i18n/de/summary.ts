import type { Translation } from '../translation';

export const summary: Translation['summary'] = {
  title: 'Jahresbilanz',
  view: 'Ansicht',
  chart: 'Grafik',
  table: 'Tabelle',
  measure: { g: 'Gewicht', unit: 'Stück', bunch: 'Bund' },
  empty: {
    title: 'Keine Ernten im Jahr {{year}}',
    message: 'Wähle im Plan eine Pflanzung und tippe auf „Ernten“.',
  },
};

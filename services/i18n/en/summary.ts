export const summary = {
  title: 'Year summary',
  view: 'View',
  chart: 'Chart',
  table: 'Table',
  measure: { g: 'Weight', unit: 'Units', bunch: 'Bunches' },
  empty: {
    title: 'No harvests in {{year}}',
    message: 'Select a planting on a plan and tap Harvest to start counting.',
  },
} as const;

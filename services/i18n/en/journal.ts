export const journal = {
  bed: 'Bed',
  year: 'Year',
  allBeds: 'All beds',
  allYears: 'All years',
  event: { planted: 'Planted', harvested: 'Harvested', finished: 'Finished' },
  empty: {
    title: 'No entries yet',
    message: 'The journal writes itself as you plant, harvest and finish crops.',
  },
  noMatch: {
    title: 'No entries here',
    message: 'Nothing was recorded for this choice of bed and year.',
    action: 'Show everything',
  },
  planting: 'Planting',
  showOnPlan: 'Show on the plan',
  deletePlain: 'It is taken out of the plan, the journal and the bed’s history.',
  deleteHarvested_one: '{{count, number}} harvest goes with it. To keep it, finish the planting instead.',
  deleteHarvested_other: '{{count, number}} harvests go with it. To keep them, finish the planting instead.',
} as const;

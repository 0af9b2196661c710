export const calendar = {
  today: 'Ideal today',
  year: 'Timeline',
  source: { beds: 'In your beds', favourites: 'Your favourites', catalogue: 'From the catalogue' },
  noFrost: { title: 'Your garden year', message: 'Every date here counts from the last frost of spring.' },
  restDay: {
    title: 'Nothing to do today',
    message: 'Nothing is due for sowing, planting out or harvesting.',
    action: 'See the whole year',
  },
  noPlants: {
    title: 'No plants yet',
    message: 'Plants in your beds and your favourites get a timeline here.',
  },
} as const;

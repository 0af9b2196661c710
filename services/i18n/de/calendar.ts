import type { Translation } from '../translation';

export const calendar: Translation['calendar'] = {
  today: 'Heute ideal',
  year: 'Jahreslauf',
  source: { beds: 'In deinen Beeten', favourites: 'Deine Favoriten', catalogue: 'Aus dem Katalog' },
  noFrost: {
    title: 'Dein Gartenjahr',
    message: 'Alle Termine hier zählen ab dem letzten Frost im Frühjahr.',
  },
  restDay: {
    title: 'Heute ist nichts zu tun',
    message: 'Gerade ist keine Zeit zum Säen, Pflanzen oder Ernten.',
    action: 'Ganzes Jahr ansehen',
  },
  noPlants: {
    title: 'Noch keine Pflanzen',
    message: 'Pflanzen in deinen Beeten und deine Favoriten bekommen hier ihren Jahreslauf.',
  },
};

import type { Translation } from '../translation';

export const calendar: Translation['calendar'] = {
  today: 'Heute ideal',
  year: 'Gartenjahr',
  source: { beds: 'In deinen Beeten', favourites: 'Deine Favoriten', catalogue: 'Aus dem Katalog' },
  noFrost: {
    title: 'Dein Gartenjahr',
    message: 'Alle Termine hier zählen ab dem letzten Frost im Frühjahr.',
  },
  restDay: {
    title: 'Heute ist nichts zu tun',
    message: 'Gerade gibt es nichts zu säen, auszupflanzen oder zu ernten.',
    action: 'Ganzes Jahr ansehen',
  },
  noPlants: {
    title: 'Noch keine Pflanzen',
    message: 'Hier siehst du das Gartenjahr deiner Favoriten und der Pflanzen in deinen Beeten.',
  },
};

import type { Translation } from '../translation';

export const journal: Translation['journal'] = {
  bed: 'Beet',
  year: 'Jahr',
  allBeds: 'Alle Beete',
  allYears: 'Alle Jahre',
  event: { planted: 'Gepflanzt', harvested: 'Geerntet', finished: 'Beendet' },
  empty: {
    title: 'Noch keine Einträge',
    message: 'Das Tagebuch schreibt sich von selbst, wenn du pflanzt, erntest und abräumst.',
  },
  noMatch: {
    title: 'Hier gibt es keine Einträge',
    message: 'Für dieses Beet und dieses Jahr ist nichts eingetragen.',
    action: 'Alles zeigen',
  },
  planting: 'Pflanzung',
  showOnPlan: 'Im Plan zeigen',
  deletePlain: 'Die Pflanzung verschwindet aus dem Plan, dem Tagebuch und dem Verlauf des Beets.',
  deleteHarvested_one:
    '{{count, number}} Ernte wird mitgelöscht. Um sie zu behalten, beende die Pflanzung stattdessen.',
  deleteHarvested_other:
    '{{count, number}} Ernten werden mitgelöscht. Um sie zu behalten, beende die Pflanzung stattdessen.',
};

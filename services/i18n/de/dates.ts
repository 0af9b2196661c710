import type { Translation } from '../translation';

export const dates: Translation['dates'] = {
  today: 'Heute',
  from: 'ab {{day}}',
  plantedOn: 'Beginn',
  finishedOn: 'Ende',
  mixed: 'Verschiedene Tage',
  noEnd: 'Noch offen',
  edit: { title: 'Zeitraum ändern', hint: 'Ab dem Enddatum ist der Platz frei für die nächste Kultur.' },
  finish: {
    title: 'Beenden',
    hint: 'Der Platz ist ab diesem Tag frei. Ernten und Verlauf bleiben erhalten.',
  },
  endsEarly: 'Das Ende kann nicht vor dem Beginn am {{day}} liegen.',
  moveOutside: 'Das Umpflanzen am {{day}} läge außerhalb dieses Zeitraums.',
  harvestOutside: 'Die Ernte vom {{day}} läge außerhalb dieses Zeitraums.',
  clash: 'Der Platz ist zu dieser Zeit belegt: {{name}} ({{span}}).',
  previousYear: 'Voriges Jahr',
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  nextYear: 'Nächstes Jahr',
};

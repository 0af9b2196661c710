import type { Translation } from '../translation';

export const harvest: Translation['harvest'] = {
  log: 'Ernte eintragen',
  edit: 'Ernte bearbeiten',
  saved: 'Ernte gespeichert',
  remove: 'Ernte löschen',
  removeQuestion: 'Diese Ernte löschen?',
  date: 'Datum',
  amount: 'Menge',
  unit: 'Einheit',
  note: 'Notiz',
  units: { unit: 'Stück', g: 'g', kg: 'kg', bunch: 'Bund' },
  counted: {
    unit_one: '{{amount}} Stück',
    unit_other: '{{amount}} Stück',
    bunch_one: '{{amount}} Bund',
    bunch_other: '{{amount}} Bund',
  },
  notPositive: 'Die Menge muss größer als null sein.',
  tooLarge: 'Die Menge darf höchstens {{max, number}} betragen.',
  future: 'Dieser Tag liegt in der Zukunft. Wähle heute oder einen früheren Tag.',
  outsideSpan: 'Dieser Tag liegt außerhalb der Standzeit ({{span}}).',
  saveFirst: {
    title: 'Erst den Plan speichern?',
    message: 'Eine Ernte gehört zu einer gespeicherten Pflanzung.',
    action: 'Speichern und weiter',
  },
};

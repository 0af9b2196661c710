import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Einstellungen',
  language: 'Sprache',
  deviceLanguage: 'Gerätesprache',
  units: { label: 'Maßeinheiten', metric: 'Zentimeter', imperial: 'Fuß und Zoll' },
  theme: { label: 'Darstellung', system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  hemisphere: { label: 'Erdhalbkugel', N: 'Nord', S: 'Süd' },
  frost: {
    label: 'Letzter Frost im Frühjahr',
    choose: 'Datum wählen',
    month: 'Monat',
    day: 'Tag',
    hint: 'Von diesem Tag an werden die Aussaattermine berechnet. Kein Frost bei dir? Nimm den Tag, an dem empfindliche Pflanzen meist ins Freie kommen.',
    missing: 'Gib deinen letzten Frost an, um zu sehen, wann du säen, pflanzen und ernten kannst.',
    set: 'Frost angeben',
  },
  welcome: {
    title: 'Willkommen bei Hortelo',
    card: 'Von deinem Gerät übernommen. Mit deinem letzten Frost siehst du, wann du was säen kannst.',
    setUp: 'Einrichten',
    skip: 'Überspringen',
    form: 'Dein Garten',
    intro: 'Das Frostdatum kannst du auslassen und alles später in den Einstellungen ändern.',
  },
};

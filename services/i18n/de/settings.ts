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
    set: 'Frostdatum angeben',
  },
  welcome: {
    title: 'Willkommen bei Hortelo',
    card: 'Von deinem Gerät übernommen. Mit deinem letzten Frost siehst du, wann du was säen kannst.',
    setUp: 'Einrichten',
    skip: 'Überspringen',
    form: 'Dein Garten',
    intro: 'Das Frostdatum kannst du auslassen und alles später in den Einstellungen ändern.',
  },
  purchase: {
    locked: {
      title: 'Hortelo ist nicht freigeschaltet',
      detail:
        'Mit einem einmaligen Kauf legst du beliebig viele Beete an. Gespeicherte Beete bleiben immer nutzbar.',
    },
    owned: { title: 'Hortelo ist freigeschaltet', detail: 'Kein Abo, keine Werbung, kein Konto.' },
    buy: 'Kaufen',
    restore: 'Wiederherstellen',
    waiting: 'Warten auf den Store',
    unlocked: 'Danke! Du kannst jetzt Beete anlegen.',
    refused: 'Der Store hat keinen Kauf bestätigt. Es hat sich nichts geändert.',
    failed: 'Der Store war nicht erreichbar. Es hat sich nichts geändert.',
    slow: 'Der Store hat noch nicht geantwortet. Es hat sich nichts geändert.',
  },
  about: {
    title: 'Über Hortelo',
    version: 'Version {{version}}',
    privacy: {
      title: 'Dein Garten bleibt bei dir',
      text: 'Hortelo hat weder Konto noch Werbung und sendet keine Daten. Die Datensicherung deines Geräts enthält auch deinen Garten.',
    },
    guidance: 'Anhaltspunkte statt Regeln',
    credits: {
      title: 'Pflanzendaten',
      text: 'Angaben aus Wikipedia (CC BY-SA 3.0), Plants For A Future, Gardenate, Harvest Helper, Potaléger, Johnny’s Selected Seeds, Écoumène, Permaculture News, von Joke De Winter und aus weiteren Gartenratgebern. Namen, Erklärungen, Übersetzungen und einige Werte stammen von einem Sprachmodell.',
    },
  },
};

import type { Translation } from '../translation';

export const storage: Translation['storage'] = {
  writeFailed: 'Speichern fehlgeschlagen. Deine Änderungen bleiben erhalten, solange die App offen ist.',
  notSaved: 'Noch nicht gespeichert. Vielleicht ist der Gerätespeicher voll.',
  restored: 'Beschädigte oder fehlende Daten wurden aus der Sicherungskopie wiederhergestellt: {{names}}.',
  lost: 'Für beschädigte Daten gab es keine intakte Kopie. Sie wurden beiseitegelegt, und diese Bereiche beginnen neu: {{names}}.',
  collection: {
    settings: 'Einstellungen',
    beds: 'Beete',
    customPlants: 'eigene Pflanzen',
    plantings: 'Pflanzungen',
    harvests: 'Ernten',
    drafts: 'ungespeicherte Pläne',
  },
  unreadable: {
    title: 'Dein Garten ließ sich nicht laden',
    message: 'Es wurde nichts geändert oder gelöscht.',
  },
  newerFormat: {
    title: 'Bitte aktualisiere Hortelo',
    message: 'Dieser Garten wurde mit einer neueren Version gespeichert und bleibt unverändert.',
  },
};

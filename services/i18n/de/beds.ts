import type { Translation } from '../translation';

export const beds: Translation['beds'] = {
  title: 'Deine Beete',
  create: 'Beet anlegen',
  empty: {
    title: 'Noch keine Beete',
    message: 'Zeichne dein Hochbeet maßstabsgetreu und sieh, was wirklich hineinpasst.',
  },
  defaultName: 'Beet {{number}}',
  name: 'Name des Beets',
  menu: 'Optionen für {{name}}',
  rename: 'Umbenennen',
  unsaved: 'Nicht gespeichert',
  deleteEmpty: 'In diesem Beet ist nichts gepflanzt. Das Löschen lässt sich nicht rückgängig machen.',
  deletePlanted:
    '{{plantings}}, {{harvests}} und der Verlauf des Beets werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  toSow: '{{number}} zu säen',
};

import type { Translation } from '../translation';

export const help: Translation['help'] = {
  title: 'Gesten und Tasten',
  gesture: {
    tap: { how: 'Tippen', what: 'Wählt eine Pflanzung aus. Auf der Erde hebt es die Auswahl auf.' },
    drag: { how: 'Ziehen', what: 'Verschiebt eine Pflanzung. Auf der Erde verschiebt es die Ansicht.' },
    pinch: {
      how: 'Zwei Finger',
      what: 'Zoomen und verschieben. Ein zweiter Finger bricht auch das Ziehen ab.',
    },
    handles: {
      how: 'Griffe',
      what: 'Der blaue dreht in 15°-Schritten. Die weißen ändern die Größe einer Fläche.',
    },
    several: {
      how: 'Mehrere auswählen',
      what: 'Wähle Pflanzungen durch Tippen oder mit einem Rahmen und verschiebe oder drehe sie gemeinsam.',
    },
    duplicate: {
      how: 'Mehrmals duplizieren',
      what: 'Legt eine Reihe an. Verschiebst du eine Kopie, folgt die nächste im selben Abstand.',
    },
  },
  key: {
    arrows: { how: 'Pfeile, Umschalt + Pfeile', what: 'Um einen kleinen oder großen Schritt schieben' },
    rotate: { how: 'R, Umschalt + R', what: 'Nach rechts oder links drehen' },
    remove: { how: 'Entf', what: 'Auswahl löschen' },
    escape: { how: 'Esc', what: 'Abbrechen oder Auswahl aufheben' },
    duplicate: { how: 'Strg/⌘ + D', what: 'Duplizieren' },
    clipboard: { how: 'Strg/⌘ + C, V', what: 'Kopieren und einfügen' },
    all: { how: 'Strg/⌘ + A', what: 'Alle auswählen' },
    undo: { how: 'Strg/⌘ + Z, mit Umschalt', what: 'Rückgängig und wiederholen' },
    zoom: { how: 'Mausrad, + und −', what: 'Zoomen' },
    shift: { how: 'Umschalt + Klicken oder Ziehen', what: 'Zur Auswahl hinzufügen' },
    alt: { how: 'Alt + Ziehen', what: 'Eine Kopie ziehen' },
  },
};

import type { Translation } from '../translation';

export const shape: Translation['shape'] = {
  edit: 'Form bearbeiten',
  label: 'Form',
  type: { rect: 'Rechteck', L: 'L-Form', U: 'U-Form', free: 'Frei' },
  canvas: 'Umriss des Beets, {{measures}}',
  side: 'Seite {{number}}: {{length}}',
  insideLength: 'Innenmaß',
  redraw: 'Neu zeichnen',
  takeBack: 'Ecke zurück',
  close: 'Umriss schließen',
  notClosed: 'Der Umriss ist noch offen und lässt sich so nicht speichern.',
  leftOut_one: '{{count, number}} Pflanzung passt nicht mehr.',
  leftOut_other: '{{count, number}} Pflanzungen passen nicht mehr.',
  fixOnPlan: 'Im Plan anpassen',
  hint: {
    edit: 'Tippe auf ein Maß oder zieh an einer Ecke.',
    sketch: 'Tippe nacheinander auf jede Ecke deines Beets.',
    close: 'Tippe auf die nächste Ecke oder zum Abschluss auf die erste.',
    squareSide: 'Die gestrichelte Seite ändert sich mit, damit die Ecken rechtwinklig bleiben.',
    freeSide: 'Die Ecke am Ende wandert mit. Eine gestrichelte Seite ändert sich ebenfalls.',
  },
  problem: {
    tooFewCorners: 'Ein Beet braucht mindestens drei Ecken.',
    tooManyCorners: 'Ein Beet kann höchstens {{corners}} Ecken haben.',
    badLength: 'Gib eine Länge von {{min}} bis {{max}} ein.',
    sideTooShort: 'Damit wäre eine Seite kürzer als {{min}}.',
    sideTooLong: 'Damit wäre eine Seite länger als {{max}}.',
    foldsBack: 'Der Umriss würde auf einer seiner Seiten zurücklaufen.',
    crossesItself: 'Der Umriss würde sich selbst kreuzen.',
  },
};

import type { Translation } from '../translation';

export const shape: Translation['shape'] = {
  edit: 'Modifier la forme',
  label: 'Forme',
  type: { rect: 'Rectangle', L: 'En L', U: 'En U', free: 'Libre' },
  canvas: 'Contour du bac, {{measures}}',
  side: 'Côté {{number}} : {{length}}',
  insideLength: 'Longueur intérieure',
  redraw: 'Redessiner',
  takeBack: 'Retirer le coin',
  close: 'Fermer le contour',
  notClosed: 'Le contour n’est pas encore fermé et ne peut pas être enregistré.',
  leftOut_one: '{{count, number}} culture ne tient plus.',
  leftOut_other: '{{count, number}} cultures ne tiennent plus.',
  fixOnPlan: 'Ajuster sur le plan',
  hint: {
    edit: 'Touchez une mesure ou faites glisser un coin.',
    sketch: 'Touchez un à un les coins de votre bac.',
    close: 'Touchez le coin suivant, ou le premier pour finir.',
    squareSide: 'Le côté en pointillés change aussi, pour garder les angles droits.',
    freeSide: 'Son coin d’arrivée se déplace. Un côté en pointillés change avec lui.',
  },
  problem: {
    tooFewCorners: 'Un bac doit avoir au moins trois coins.',
    tooManyCorners: 'Un bac peut avoir {{corners}} coins au plus.',
    badLength: 'Saisissez une longueur entre {{min}} et {{max}}.',
    sideTooShort: 'Un côté mesurerait moins de {{min}}.',
    sideTooLong: 'Un côté mesurerait plus de {{max}}.',
    foldsBack: 'Le contour se replierait sur un de ses côtés.',
    crossesItself: 'Le contour se croiserait lui-même.',
  },
};

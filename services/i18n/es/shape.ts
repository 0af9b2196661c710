import type { Translation } from '../translation';

export const shape: Translation['shape'] = {
  edit: 'Editar forma',
  label: 'Forma',
  type: { rect: 'Rectángulo', L: 'En L', U: 'En U', free: 'Libre' },
  canvas: 'Contorno del bancal, {{measures}}',
  side: 'Lado {{number}}: {{length}}',
  insideLength: 'Longitud interior',
  redraw: 'Redibujar',
  takeBack: 'Quitar esquina',
  close: 'Cerrar contorno',
  notClosed: 'El contorno aún no está cerrado y no se puede guardar.',
  leftOut_one: '{{count, number}} cultivo ya no cabe.',
  leftOut_other: '{{count, number}} cultivos ya no caben.',
  fixOnPlan: 'Ajustar en el plano',
  hint: {
    edit: 'Toca una medida o arrastra una esquina.',
    sketch: 'Toca una a una las esquinas de tu bancal.',
    close: 'Toca la siguiente esquina, o la primera para terminar.',
    squareSide: 'El lado de línea discontinua también cambia para mantener los ángulos rectos.',
    freeSide: 'Se mueve su esquina final. Si hay un lado discontinuo, también cambia.',
  },
  problem: {
    tooFewCorners: 'Un bancal necesita al menos tres esquinas.',
    tooManyCorners: 'Un bancal puede tener {{corners}} esquinas como máximo.',
    badLength: 'Escribe una longitud entre {{min}} y {{max}}.',
    sideTooShort: 'Un lado mediría menos de {{min}}.',
    sideTooLong: 'Un lado mediría más de {{max}}.',
    foldsBack: 'El contorno se doblaría sobre uno de sus lados.',
    crossesItself: 'El contorno se cruzaría consigo mismo.',
  },
};

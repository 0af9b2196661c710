import type { Translation } from '../translation';

export const help: Translation['help'] = {
  title: 'Gestos y teclas',
  gesture: {
    tap: { how: 'Tocar', what: 'Selecciona un cultivo. En la tierra, quita la selección.' },
    drag: { how: 'Arrastrar', what: 'Mueve un cultivo. En la tierra, mueve la vista.' },
    pinch: { how: 'Dos dedos', what: 'Amplían y desplazan. Un segundo dedo también cancela el arrastre.' },
    handles: {
      how: 'Tiradores',
      what: 'El azul gira de 15° en 15°. Los blancos cambian el tamaño de una zona.',
    },
    several: {
      how: 'Seleccionar varios',
      what: 'Añade cultivos con un toque o un recuadro y muévelos o gíralos juntos.',
    },
    duplicate: {
      how: 'Duplicar varias veces',
      what: 'Forma una fila. Si mueves una copia, la siguiente repite ese paso.',
    },
  },
  key: {
    arrows: { how: 'Flechas, Mayús + flechas', what: 'Mover un paso corto o largo' },
    rotate: { how: 'R, Mayús + R', what: 'Girar a derecha o izquierda' },
    remove: { how: 'Supr', what: 'Eliminar la selección' },
    escape: { how: 'Esc', what: 'Cancelar o quitar la selección' },
    duplicate: { how: 'Ctrl/⌘ + D', what: 'Duplicar' },
    clipboard: { how: 'Ctrl/⌘ + C, V', what: 'Copiar y pegar' },
    all: { how: 'Ctrl/⌘ + A', what: 'Seleccionar todo' },
    undo: { how: 'Ctrl/⌘ + Z, con Mayús', what: 'Deshacer y rehacer' },
    zoom: { how: 'Rueda, + y −', what: 'Ampliar y reducir' },
    shift: { how: 'Mayús + clic o arrastrar', what: 'Añadir a la selección' },
    alt: { how: 'Alt + arrastrar', what: 'Arrastrar una copia' },
  },
};

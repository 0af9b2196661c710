import type { Translation } from '../translation';

export const help: Translation['help'] = {
  title: 'Gestes et touches',
  gesture: {
    tap: { how: 'Toucher', what: 'Sélectionne une culture. Sur la terre, désélectionne.' },
    drag: { how: 'Faire glisser', what: 'Déplace une culture. Sur la terre, déplace la vue.' },
    pinch: {
      how: 'Deux doigts',
      what: 'Zooment et déplacent la vue. Un second doigt annule aussi un glissement.',
    },
    handles: {
      how: 'Poignées',
      what: 'La bleue fait tourner par pas de 15°. Les blanches redimensionnent une zone.',
    },
    several: {
      how: 'Sélection multiple',
      what: 'Touchez des cultures ou tracez un cadre, puis déplacez-les ou tournez-les ensemble.',
    },
    duplicate: {
      how: 'Dupliquer plusieurs fois',
      what: 'Forme un rang. Déplacez une copie : la suivante reprend le même pas.',
    },
  },
  key: {
    arrows: { how: 'Flèches, Maj + flèches', what: 'Décaler d’un petit ou d’un grand pas' },
    rotate: { how: 'R, Maj + R', what: 'Tourner à droite ou à gauche' },
    remove: { how: 'Suppr', what: 'Supprimer la sélection' },
    escape: { how: 'Échap', what: 'Annuler ou désélectionner' },
    duplicate: { how: 'Ctrl/⌘ + D', what: 'Dupliquer' },
    clipboard: { how: 'Ctrl/⌘ + C, V', what: 'Copier et coller' },
    all: { how: 'Ctrl/⌘ + A', what: 'Tout sélectionner' },
    undo: { how: 'Ctrl/⌘ + Z, avec Maj', what: 'Annuler et rétablir' },
    zoom: { how: 'Molette, + et −', what: 'Zoomer' },
    shift: { how: 'Maj + clic ou glisser', what: 'Ajouter à la sélection' },
    alt: { how: 'Alt + glisser', what: 'Faire glisser une copie' },
  },
};

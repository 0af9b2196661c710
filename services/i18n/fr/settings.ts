import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  language: 'Langue',
  deviceLanguage: 'Langue de l’appareil',
  units: { label: 'Unités', metric: 'Centimètres', imperial: 'Pieds et pouces' },
  theme: { label: 'Apparence', system: 'Automatique', light: 'Claire', dark: 'Sombre' },
  hemisphere: { label: 'Hémisphère', N: 'Nord', S: 'Sud' },
  frost: {
    label: 'Dernière gelée de printemps',
    choose: 'Choisir une date',
    month: 'Mois',
    day: 'Jour',
    hint: 'Les dates de semis se calculent à partir de ce jour. Pas de gel chez vous ? Indiquez le jour où l’on sort d’habitude les plantes frileuses.',
    missing: 'Indiquez votre dernière gelée pour savoir quand semer, repiquer et récolter.',
    set: 'Indiquer la gelée',
  },
  welcome: {
    title: 'Bienvenue dans Hortelo',
    card: 'D’après votre appareil. Ajoutez votre dernière gelée pour savoir quoi semer et quand.',
    setUp: 'Configurer',
    skip: 'Passer',
    form: 'Votre potager',
    intro: 'Vous pouvez passer la date de gelée et tout modifier plus tard dans les réglages.',
  },
};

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
    set: 'Indiquer la date',
  },
  welcome: {
    title: 'Bienvenue dans Hortelo',
    card: 'D’après votre appareil. Ajoutez votre dernière gelée pour savoir quoi semer et quand.',
    setUp: 'Configurer',
    skip: 'Passer',
    form: 'Votre potager',
    intro: 'La date de gelée est facultative, et vous pourrez tout modifier plus tard dans les réglages.',
  },
  purchase: {
    locked: {
      title: 'Hortelo est verrouillé',
      detail:
        'Un achat unique permet de créer des bacs, pour toujours. Vos bacs enregistrés restent accessibles.',
    },
    owned: { title: 'Hortelo est déverrouillé', detail: 'Sans abonnement, sans publicité, sans compte.' },
    buy: 'Acheter',
    restore: 'Restaurer',
    waiting: 'En attente de la boutique',
    unlocked: 'Merci. Vous pouvez maintenant créer des bacs.',
    refused: 'La boutique n’a confirmé aucun achat. Rien n’a changé.',
    failed: 'La boutique est injoignable. Rien n’a changé.',
    slow: 'La boutique n’a pas encore répondu. Rien n’a changé.',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    privacy: {
      title: 'Votre potager reste chez vous',
      text: 'Hortelo n’a ni compte ni publicité et n’envoie aucune donnée. La sauvegarde de votre appareil inclut votre potager.',
    },
    guidance: 'Des repères, pas des règles',
    credits: {
      title: 'Données des plantes',
      text: 'Données de Wikipédia (CC BY-SA 3.0), Plants For A Future, Gardenate, Harvest Helper, Potaléger, Johnny’s Selected Seeds, Écoumène, Permaculture News, Joke De Winter et d’autres guides publiés. Les noms, les explications, les traductions et certaines valeurs viennent d’un modèle de langage.',
    },
  },
};

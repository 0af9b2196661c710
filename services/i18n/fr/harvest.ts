import type { Translation } from '../translation';

export const harvest: Translation['harvest'] = {
  log: 'Noter une récolte',
  edit: 'Modifier la récolte',
  saved: 'Récolte enregistrée',
  remove: 'Supprimer la récolte',
  removeQuestion: 'Supprimer cette récolte ?',
  date: 'Date',
  amount: 'Quantité',
  unit: 'Unité',
  note: 'Note',
  units: { unit: 'Pièces', g: 'g', kg: 'kg', bunch: 'Bottes' },
  counted: {
    unit_one: '{{amount}} pièce',
    unit_other: '{{amount}} pièces',
    bunch_one: '{{amount}} botte',
    bunch_other: '{{amount}} bottes',
  },
  notPositive: 'La quantité doit être supérieure à zéro.',
  tooLarge: 'La quantité ne peut pas dépasser {{max, number}}.',
  future: 'Ce jour est encore à venir. Choisissez aujourd’hui ou un jour passé.',
  outsideSpan: 'Ce jour est hors des dates de la culture ({{span}}).',
  saveFirst: {
    title: 'Enregistrer d’abord le plan ?',
    message: 'Une récolte se rattache à une culture enregistrée.',
    action: 'Enregistrer et continuer',
  },
};

import type { Translation } from '../translation';

export const dates: Translation['dates'] = {
  today: 'Aujourd’hui',
  from: 'à partir du {{day}}',
  plantedOn: 'Début',
  finishedOn: 'Fin',
  mixed: 'Plusieurs dates',
  noEnd: 'Pas encore de fin',
  edit: {
    title: 'Modifier les dates',
    hint: 'La place est libre pour la culture suivante dès la date de fin.',
  },
  finish: {
    title: 'Terminer',
    hint: 'La place se libère dès ce jour. Les récoltes et l’historique sont conservés.',
  },
  endsEarly: 'La fin ne peut pas précéder le début, le {{day}}.',
  moveOutside: 'Le déplacement du {{day}} tomberait hors de ces dates.',
  harvestOutside: 'La récolte du {{day}} tomberait hors de ces dates.',
  clash: 'La place est alors occupée : {{name}} ({{span}}).',
  previousYear: 'Année précédente',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  nextYear: 'Année suivante',
};

import type { Translation } from '../translation';

export const dates: Translation['dates'] = {
  today: 'Hoy',
  from: 'desde el {{day}}',
  plantedOn: 'Inicio',
  finishedOn: 'Fin',
  mixed: 'Varias fechas',
  noEnd: 'Sin fecha',
  edit: { title: 'Cambiar fechas', hint: 'El sitio queda libre para otro cultivo desde la fecha de fin.' },
  finish: {
    title: 'Finalizar',
    hint: 'El sitio queda libre desde ese día. Se conservan las cosechas y el historial.',
  },
  endsEarly: 'El fin no puede ser anterior al inicio, el {{day}}.',
  moveOutside: 'El cambio de sitio del {{day}} quedaría fuera de estas fechas.',
  harvestOutside: 'La cosecha del {{day}} quedaría fuera de estas fechas.',
  clash: 'En esas fechas el sitio está ocupado: {{name}} ({{span}}).',
  previousYear: 'Año anterior',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  nextYear: 'Año siguiente',
};

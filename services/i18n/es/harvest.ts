import type { Translation } from '../translation';

export const harvest: Translation['harvest'] = {
  log: 'Anotar cosecha',
  edit: 'Editar cosecha',
  saved: 'Cosecha guardada',
  remove: 'Eliminar cosecha',
  removeQuestion: '¿Eliminar esta cosecha?',
  date: 'Fecha',
  amount: 'Cantidad',
  unit: 'Unidad',
  note: 'Nota',
  units: { unit: 'Unidades', g: 'g', kg: 'kg', bunch: 'Manojos' },
  counted: {
    unit_one: '{{amount}} unidad',
    unit_other: '{{amount}} unidades',
    bunch_one: '{{amount}} manojo',
    bunch_other: '{{amount}} manojos',
  },
  notPositive: 'La cantidad debe ser mayor que cero.',
  tooLarge: 'La cantidad no puede superar {{max, number}}.',
  future: 'Ese día aún no ha llegado. Elige hoy o un día anterior.',
  outsideSpan: 'Ese día queda fuera de las fechas del cultivo ({{span}}).',
  saveFirst: {
    title: '¿Guardar antes el plano?',
    message: 'Cada cosecha pertenece a un cultivo guardado.',
    action: 'Guardar y seguir',
  },
};

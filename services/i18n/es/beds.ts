import type { Translation } from '../translation';

export const beds: Translation['beds'] = {
  title: 'Tus bancales',
  create: 'Crear bancal',
  empty: {
    title: 'Aún no hay bancales',
    message: 'Dibuja tu bancal a escala y descubre lo que cabe de verdad.',
  },
  defaultName: 'Bancal {{number}}',
  name: 'Nombre del bancal',
  menu: 'Opciones de {{name}}',
  rename: 'Cambiar nombre',
  unsaved: 'Cambios sin guardar',
  deleteEmpty: 'En este bancal no hay nada plantado. Si lo eliminas, no podrás recuperarlo.',
  deletePlanted:
    'También se eliminarán {{plantings}}, {{harvests}} y el historial del bancal. No se puede deshacer.',
  toSow: '{{number}} por sembrar',
};

import type { Translation } from '../translation';

export const storage: Translation['storage'] = {
  writeFailed: 'No se ha podido guardar. Tus cambios se conservan mientras la app siga abierta.',
  notSaved: 'Aún sin guardar. Puede que no quede espacio en el dispositivo.',
  restored: 'Se ha usado la copia de reserva para recuperar datos dañados o perdidos: {{names}}.',
  lost: 'Había datos dañados sin copia válida; se han apartado y empiezan de cero: {{names}}.',
  collection: {
    settings: 'ajustes',
    beds: 'bancales',
    customPlants: 'tus plantas',
    plantings: 'cultivos',
    harvests: 'cosechas',
    drafts: 'planos sin guardar',
  },
  unreadable: { title: 'No se ha podido leer tu huerto', message: 'No se ha cambiado ni borrado nada.' },
  newerFormat: {
    title: 'Actualiza Hortelo',
    message: 'Este huerto se guardó con una versión más reciente y se ha dejado intacto.',
  },
};

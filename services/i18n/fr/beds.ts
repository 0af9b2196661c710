import type { Translation } from '../translation';

export const beds: Translation['beds'] = {
  title: 'Vos bacs',
  create: 'Créer un bac',
  empty: {
    title: 'Pas encore de bac',
    message: 'Dessinez votre bac à l’échelle et voyez ce qui y tient vraiment.',
  },
  defaultName: 'Bac {{number}}',
  name: 'Nom du bac',
  menu: 'Options pour {{name}}',
  rename: 'Renommer',
  unsaved: 'Non enregistré',
  deleteEmpty: 'Rien n’est planté dans ce bac. La suppression est définitive.',
  deletePlanted:
    '{{plantings}}, {{harvests}} et l’historique du bac seront aussi supprimés. C’est définitif.',
  toSow: '{{number}} à semer',
};

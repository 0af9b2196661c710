import type { Translation } from '../translation';

export const storage: Translation['storage'] = {
  writeFailed: 'Échec de l’enregistrement. Vos modifications sont conservées tant que l’appli reste ouverte.',
  notSaved: 'Pas encore enregistré. Le stockage de l’appareil est peut-être plein.',
  restored: 'Des données abîmées ou manquantes ont été restaurées depuis la copie de secours : {{names}}.',
  lost: 'Des données abîmées n’avaient pas de copie valide ; elles sont mises de côté et repartent de zéro : {{names}}.',
  collection: {
    settings: 'réglages',
    beds: 'bacs',
    customPlants: 'vos plantes',
    plantings: 'cultures',
    harvests: 'récoltes',
    drafts: 'plans non enregistrés',
  },
  unreadable: { title: 'Impossible de lire votre potager', message: 'Rien n’a été modifié ni supprimé.' },
  newerFormat: {
    title: 'Mettez Hortelo à jour',
    message: 'Ce potager a été enregistré par une version plus récente et reste intact.',
  },
};

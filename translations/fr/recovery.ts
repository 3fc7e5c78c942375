import type {Translation} from '..';

export const recovery: Translation['recovery'] = {
  unreadable: {
    title: 'Impossible d’ouvrir vos données',
    message:
      'Rien n’a été modifié ni supprimé. Réessayez, ou redémarrez le téléphone si le problème persiste.',
  },
  restore: {
    action: 'Restaurer la sauvegarde',
    title: 'Restaurer votre sauvegarde\u00a0?',
    message:
      'Une connexion est nécessaire. Il manquera les modifications jamais sauvegardées, mais la copie illisible restera sur ce téléphone.',
    confirm: 'Restaurer',
    failed:
      'Impossible de lancer la restauration. Le stockage de ce téléphone est peut-être plein.',
  },
  crash: {
    title: 'Une erreur s’est produite',
    message: 'Vos données enregistrées sont intactes sur ce téléphone.',
    action: 'Revenir à l’accueil',
  },
};

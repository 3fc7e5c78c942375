import type {Translation} from '..';

export const sync: Translation['sync'] = {
  title: 'Sauvegarde',
  statusLabel: 'État de la sauvegarde\u00a0: {{status}}',
  states: {
    backedUp: {
      title: 'Sauvegarde à jour',
      message:
        'Toutes vos données sont à l’abri, même si ce téléphone passe par-dessus bord.',
    },
    waiting: {
      title: 'Sauvegarde en cours',
      message:
        'Vos dernières modifications sont en route. Continuez comme d’habitude.',
    },
    restoring: {
      title: 'Restauration',
      message: 'Vos données continuent d’arriver de votre sauvegarde.',
    },
    offline: {
      title: 'Hors ligne',
      message:
        'Les modifications sont enregistrées sur ce téléphone et seront sauvegardées au retour du réseau.',
    },
    signedOut: {
      title: 'Session fermée',
      message:
        'Les modifications sont enregistrées sur ce téléphone. Connectez-vous pour les sauvegarder.',
    },
    unreachable: {
      title: 'Sauvegarde inaccessible',
      message:
        'Les modifications sont enregistrées sur ce téléphone, et Hullkeep continue d’essayer.',
    },
    storageFailed: {
      title: 'Sauvegarde en pause',
      message:
        'Libérez de l’espace sur ce téléphone, puis relancez la sauvegarde.',
    },
    refused: {
      title: 'Sauvegarde incomplète',
      message:
        'Les éléments ci-dessous n’ont pas pu être sauvegardés. Ils restent sur ce téléphone.',
    },
  },
  blocked: {
    offline: 'Vous êtes hors ligne. Réessayez au retour du réseau.',
    signedOut: 'Connectez-vous pour sauvegarder et recevoir les modifications.',
    unreachable: 'Le serveur ne répond pas. Réessayez plus tard.',
    storageFailed: 'Libérez de l’espace sur ce téléphone et réessayez.',
  },
  summary: {
    changes_one: '{{count, number}} modification en attente',
    changes_other: '{{count, number}} modifications en attente',
    files_one: '{{count, number}} fichier en attente',
    files_other: '{{count, number}} fichiers en attente',
    refused_one: '{{count, number}} refusé',
    refused_other: '{{count, number}} refusés',
  },
  lastBackup: 'Dernière sauvegarde',
  noBackupYet: 'Aucune',
  records: 'Données',
  files: 'Fichiers et photos',
  nothingWaiting: 'Rien en attente',
  backUpNow: 'Sauvegarder maintenant',
  signIn: 'Se connecter',
  otherDevices:
    'Connectez-vous avec la même adresse e-mail sur un autre téléphone ou une tablette pour y retrouver vos données.',
  refused: {
    heading: 'Non sauvegardés',
    types: {
      boat: 'Bateau',
      engine: 'Moteur',
      engineHoursReading: 'Heures moteur',
      reminder: 'Rappel',
      service: 'Intervention',
      trip: 'Sortie',
      expense: 'Dépense',
      document: 'Document',
      photo: 'Photo',
      attachment: 'Fichier',
    },
    reasons: {
      quotaExceeded:
        'Votre sauvegarde n’a plus de place pour d’autres fichiers. Supprimez ceux qui ne servent plus.',
      tooLarge: 'Le fichier est trop volumineux pour le serveur.',
      unreadable:
        'Le fichier n’est plus sur ce téléphone. Retirez-le, puis ajoutez-le de nouveau.',
      unsupportedType: 'Le serveur n’accepte pas ce type de fichier.',
      invalid_record:
        'Une de ses informations a été refusée. Vérifiez-la et validez de nouveau.',
      record_too_large: 'Le contenu est trop long. Raccourcissez les notes.',
      record_limit_reached:
        'Votre sauvegarde est pleine. Supprimez les données qui ne servent plus.',
    },
  },
  restore: {
    title: 'Restauration de vos données',
    message: 'Vos bateaux et leurs papiers sont en route.',
    progressLabel: 'Progression de la restauration',
    percentage: '{{percentage, number}}\u00a0%',
    continueInBackground: 'Continuer en arrière-plan',
    failedTitle: 'Impossible de récupérer vos données',
    failures: {
      offline:
        'Vous êtes hors ligne. La restauration reprendra au retour du réseau.',
      unreachable:
        'Le serveur ne répond pas. Rien n’est perdu, et Hullkeep continue d’essayer.',
      signedOut:
        'Votre session a été fermée. Reconnectez-vous pour reprendre la restauration.',
      storageFailed:
        'Le stockage de ce téléphone est peut-être plein. Libérez de l’espace et réessayez.',
    },
    continueWithLocalData: 'Utiliser les données du téléphone',
    noBoatTitle: 'Vos données ne sont pas encore là',
    noBoatMessage:
      'Si votre sauvegarde contient des bateaux, ils apparaîtront à la fin de la restauration.',
    noBoatAction: 'Voir l’état de la sauvegarde',
  },
};

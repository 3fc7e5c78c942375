import type {Translation} from '..';

export const files: Translation['files'] = {
  share: 'Partager',
  shareFailed:
    'Impossible de partager ce fichier. Le stockage de ce téléphone est peut-être plein.',
  percentage: '{{value, number}}\u00a0%',
  importing: 'Ajout en cours…',
  stillImporting:
    'Un fichier est en cours d’ajout. Validez de nouveau dans un instant.',
  openSettings: 'Ouvrir les réglages',
  sizeKb: '{{value, number}} Ko',
  sizeMb: '{{value, number}} Mo',
  pdf: 'PDF',
  sources: {
    camera: 'Prendre une photo',
    library: 'Choisir dans la galerie',
    files: 'Choisir un fichier',
  },
  importErrors: {
    partial_one: '{{count, number}} fichier n’a pas été ajouté.',
    partial_other: '{{count, number}} fichiers n’ont pas été ajoutés.',
    cameraDenied:
      'Hullkeep n’a pas accès à l’appareil photo. Vous pouvez l’autoriser dans les réglages.',
    cameraUnavailable: 'Aucun appareil photo n’est disponible.',
    diskFull:
      'Le stockage de ce téléphone est plein. Libérez de l’espace et réessayez.',
    empty: 'Ce fichier est vide.',
    tooLarge: 'Ce fichier dépasse la limite de {{limit, number}} Mo.',
    undecodable:
      'Cette image est endommagée, ou ce téléphone ne lit pas son format.',
    unreadable:
      'Impossible de lire ce fichier. S’il est dans le cloud, téléchargez-le d’abord.',
    unsupportedImageType:
      'Seules les images JPEG, PNG et HEIC peuvent être ajoutées comme photos.',
    unsupportedType: 'Seuls les fichiers PDF, JPEG, PNG et HEIC sont acceptés.',
  },
  upload: {
    queued: 'En attente d’envoi',
    uploading: 'Envoi en cours',
    failed: 'Échec de l’envoi',
    retry: 'Réessayer d’envoyer {{name}}',
  },
  uploadFailures: {
    connection: 'Échec de l’envoi. Le fichier reste sur ce téléphone.',
    quotaExceeded:
      'Non sauvegardé\u00a0: le stockage de votre compte est plein.',
    tooLarge:
      'Non sauvegardé\u00a0: le fichier est trop volumineux pour le serveur.',
    unreadable: 'Non sauvegardé\u00a0: le fichier n’est plus sur ce téléphone.',
    unsupportedType:
      'Non sauvegardé\u00a0: le serveur n’accepte pas ce type de fichier.',
  },
  receipts: {
    add: 'Ajouter un reçu',
    title: 'Reçu',
    numbered: 'Reçu {{number, number}}',
    remove: 'Retirer {{name}}',
  },
  viewer: {
    pageOf: 'Page {{number, number}} sur {{total, number}}',
    fileOf: 'Fichier {{number, number}} sur {{total, number}}',
    previous: 'Précédent',
    next: 'Suivant',
    downloadAgain: 'Retélécharger',
  },
  unavailable: {
    downloading: {
      title: 'Téléchargement',
      message: 'Le fichier s’ouvrira ensuite sans connexion.',
    },
    offline: {
      title: 'Pas encore sur ce téléphone',
      message: 'Le fichier sera téléchargé dès le retour du réseau.',
    },
    signedOut: {
      title: 'Pas encore sur ce téléphone',
      message: 'Reconnectez-vous pour télécharger le fichier.',
    },
    notUploaded: {
      title: 'Encore sur votre autre appareil',
      message:
        'Ouvrez Hullkeep, avec du réseau, sur l’appareil où ce fichier a été ajouté\u00a0: il apparaîtra ici.',
    },
    connection: {
      title: 'Impossible de télécharger ce fichier',
      message: 'Le serveur n’a pas répondu ou la connexion a été coupée.',
    },
    diskFull: {
      title: 'Impossible de télécharger ce fichier',
      message:
        'Le stockage de ce téléphone est plein. Libérez de l’espace et réessayez.',
    },
    notFound: {
      title: 'Impossible de télécharger ce fichier',
      message:
        'Il n’est pas dans votre sauvegarde. Ouvrez Hullkeep, avec du réseau, sur l’appareil où il a été ajouté.',
    },
    unreadable: {
      title: 'Impossible d’afficher ce fichier',
      message:
        'Il est peut-être endommagé ou protégé par un mot de passe. Partagez-le pour essayer une autre app.',
    },
    deleted: {
      title: 'Élément introuvable',
      message: 'Il a été supprimé, peut-être sur un autre appareil.',
    },
  },
};

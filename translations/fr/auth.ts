import type {Translation} from '..';

export const auth: Translation['auth'] = {
  tagline:
    'L’entretien, les papiers, les sorties et les dépenses de votre bateau, avec ou sans réseau.',
  email: {
    label: 'Adresse e-mail',
    placeholder: 'vous@example.com',
    submit: 'Recevoir un code',
    explanation:
      'Pas de mot de passe\u00a0: nous vous envoyons un code à six chiffres par e-mail et créons votre compte si besoin.',
  },
  code: {
    prompt: 'Saisissez le code envoyé à',
    label: 'Code de connexion',
    resendCountdown: 'Renvoyer un code dans {{time}}',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code a été envoyé.',
    changeEmail: 'Utiliser une autre adresse',
  },
  errors: {
    invalidEmail: 'Saisissez une adresse du type vous@example.com.',
    invalidCode:
      'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    rateLimited: 'Trop de tentatives pour cette adresse. Réessayez plus tard.',
    unreachable:
      'Hullkeep est injoignable. Vérifiez votre connexion et réessayez.',
    storage:
      'Impossible d’enregistrer la session sur ce téléphone. Libérez de l’espace et réessayez.',
  },
  expired: {
    title: 'Reconnectez-vous',
    message:
      'Vos données sont toujours sur ce téléphone. La sauvegarde reprendra à votre reconnexion.',
    continueOffline: 'Continuer hors ligne',
    banner: 'Session fermée\u00a0: vos modifications ne sont pas sauvegardées.',
    signIn: 'Se connecter',
  },
  deleted: {
    title: 'Compte supprimé',
    message:
      'Vos données et vos fichiers ont été supprimés de ce téléphone et de la sauvegarde.',
  },
  earlierRecords: {
    title: 'Conserver les données de ce téléphone\u00a0?',
    message:
      'Ce téléphone contient les données d’un ancien compte à la même adresse. Conservez-les pour les ajouter à ce compte, ou effacez-les définitivement.',
    keep: 'Conserver',
    erase: 'Effacer',
  },
};

import type {Translation} from '..';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  version: 'Hullkeep {{version}}',
  account: {
    title: 'Compte',
    signedIn: 'Session ouverte',
    signedOut: 'Session fermée',
  },
  notifications: {
    title: 'Notifications',
    maintenance: 'Rappels d’entretien',
    maintenanceDescription: 'Avant l’échéance et le jour même',
    documents: 'Expiration des documents',
    documentsDescription: '30 jours avant et le jour même',
  },
  units: {
    title: 'Unités et devise',
    fuel: 'Carburant',
    length: 'Longueur',
    L: 'Litres',
    gal: 'Gallons US',
    m: 'Mètres',
    ft: 'Pieds',
    currency: 'Devise par défaut',
    currencyHint:
      'Utilisée pour les nouvelles saisies et les bilans. Les saisies existantes gardent leur devise.',
  },
  data: {
    title: 'Vos données',
    import: 'Importer un tableau',
    importDescription: 'Interventions, dépenses, sorties ou rappels',
    export: 'Tout exporter',
    exportDescription: 'Tableaux, photos et documents',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter\u00a0?',
    message:
      'Vos données restent sur ce téléphone, masquées jusqu’à votre reconnexion. Les alertes sont coupées d’ici là.',
    pendingMessage:
      'Certaines modifications ne sont pas encore sauvegardées. Elles restent uniquement sur ce téléphone, masquées jusqu’à votre reconnexion. Les alertes sont coupées d’ici là.',
    failed:
      'Déconnexion impossible. Le stockage de ce téléphone est peut-être plein.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00a0?',
    message:
      'Tous les bateaux, données, photos et documents du compte {{email}} seront supprimés de ce téléphone, de vos autres appareils et de la sauvegarde. Cette action est irréversible.',
    unreachable:
      'Il faut une connexion pour supprimer votre compte. Vérifiez-la et réessayez.',
    signInFirst: 'Reconnectez-vous avant de supprimer votre compte.',
    failed: 'La suppression de votre compte n’a pas abouti. Réessayez.',
  },
};

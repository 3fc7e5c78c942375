import type {Translation} from '..';

export const documents: Translation['documents'] = {
  add: 'Ajouter un document',
  search: 'Rechercher un document',
  types: {
    insurance: 'Assurance',
    registration: 'Immatriculation',
    warranty: 'Garantie',
    survey: 'Expertise',
    other: 'Autre',
  },
  status: {expiresSoon: 'Expire bientôt', expired: 'Expiré'},
  validity: {
    noExpiry: 'sans expiration',
    until: 'jusqu’au {{date}}',
    renewed: 'renouvelé',
  },
  totals: {
    documents_one: 'document',
    documents_other: 'documents',
    expired_one: 'expiré',
    expired_other: 'expirés',
    expiresSoon_one: 'expire bientôt',
    expiresSoon_other: 'expirent bientôt',
  },
  noBoat:
    'Ajoutez un bateau, puis rangez ici son assurance et ses autres papiers.',
  empty: {
    title: 'Pas encore de document',
    message:
      'Rangez ici assurance, titre de navigation et garanties. Tout s’ouvre même sans réseau.',
    action: 'Ajouter un premier document',
  },
  availability: {
    offlineComplete_one:
      'Vous êtes hors ligne. {{count, number}} document est sur ce téléphone.',
    offlineComplete_other:
      'Vous êtes hors ligne. Vos {{count, number}} documents sont sur ce téléphone.',
    offlineIncomplete_one:
      'Vous êtes hors ligne. {{count, number}} document n’est pas encore sur ce téléphone.',
    offlineIncomplete_other:
      'Vous êtes hors ligne. {{count, number}} documents ne sont pas encore sur ce téléphone.',
    incomplete_one:
      '{{count, number}} document n’est pas encore sur ce téléphone.',
    incomplete_other:
      '{{count, number}} documents ne sont pas encore sur ce téléphone.',
    missing: 'Pas encore sur ce téléphone',
  },
  expiring: {
    title: 'Documents à renouveler',
    showAll: 'Voir les {{total, number}}',
  },
  renew: 'Renouveler',
  renewNamed: 'Renouveler {{title}}',
  viewer: {
    expiredAgo_one: 'Expiré depuis {{count, number}} jour.',
    expiredAgo_other: 'Expiré depuis {{count, number}} jours.',
    expiresToday: 'Expire aujourd’hui.',
    expiresIn_one: 'Expire dans {{count, number}} jour.',
    expiresIn_other: 'Expire dans {{count, number}} jours.',
    renewed: 'Ce document a été renouvelé.',
    openRenewal: 'Voir le nouveau',
  },
  form: {
    newTitle: 'Nouveau document',
    editTitle: 'Modifier le document',
    renewTitle: 'Renouveler le document',
    renewHint:
      'Ajoutez le nouveau document et vérifiez ses dates. L’ancien reste consultable, sans alertes.',
    type: 'Type',
    issueDate: 'Délivré le',
    expiryDate: 'Expire le',
    expiryBeforeIssue:
      'Choisissez la date de délivrance ou une date ultérieure.',
    pagesRequired: 'Ajoutez un PDF, une photo ou un scan.',
  },
  pages: {
    hint: 'PDF, JPEG, PNG ou HEIC, jusqu’à {{limit, number}} Mo chacun.',
    scan: 'Scanner',
    library: 'Photo',
    files: 'PDF ou fichier',
    numbered: 'Page {{number, number}}',
    remove: 'Retirer la page {{number, number}}',
    moveEarlier: 'Déplacer la page {{number, number}} vers le début',
    moveLater: 'Déplacer la page {{number, number}} vers la fin',
    scanNextTitle: 'Page ajoutée',
    scanNextMessage: 'Le document a-t-il une autre page\u00a0?',
    scanNext: 'Scanner la suivante',
  },
  deleteTitle: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
  deleteMessage:
    'Le document et ses pages seront supprimés de tous vos appareils et de votre sauvegarde.',
};

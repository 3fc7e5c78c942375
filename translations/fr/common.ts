import type {Translation} from '..';

export const common: Translation['common'] = {
  appName: 'Hullkeep',
  add: 'Ajouter',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  edit: 'Modifier',
  next: 'Suivant',
  save: 'Valider',
  tryAgain: 'Réessayer',
  loading: 'Chargement',
  boat: 'Bateau',
  date: 'Date',
  title: 'Titre',
  notes: 'Notes',
  optional: 'Facultatif',
  choose: 'Choisir',
  notSet: 'Non précisé',
  fieldValue: '{{label}}\u00a0: {{value}}',
  clearField: 'Effacer «\u00a0{{label}}\u00a0»',
  tabs: {
    home: 'Accueil',
    maintenance: 'Entretien',
    documents: 'Documents',
    trips: 'Sorties',
    expenses: 'Dépenses',
    withCount_one: '{{label}}, {{count, number}} point à traiter',
    withCount_other: '{{label}}, {{count, number}} points à traiter',
  },
  units: {L: 'L', gal: 'gal', m: 'm', ft: 'pi'},
  quantity: '{{value}}\u00a0{{unit}}',
  hours: '{{value}}\u00a0h',
  currency: {label: 'Devise', search: 'Rechercher une devise'},
  boatSwitcher: {
    allBoats: 'Toute la flotte',
    title: 'Choisir un bateau',
    search: 'Rechercher un bateau',
  },
  noBoat: {
    title: 'Pas encore de bateau',
    action: 'Ajouter votre premier bateau',
  },
  search: {
    clear: 'Effacer la recherche',
    noResultsTitle: 'Aucun résultat',
    noResultsMessage:
      'Rien ne correspond à «\u00a0{{query}}\u00a0». Essayez avec moins de mots ou d’autres termes.',
  },
  form: {
    discardTitle: 'Abandonner les modifications\u00a0?',
    discardMessage: 'Votre saisie n’a pas été enregistrée.',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
    hasErrors: 'Vérifiez les champs signalés ci-dessus.',
    saveFailed:
      'Impossible d’enregistrer sur ce téléphone. Votre saisie est conservée. Libérez de l’espace et réessayez.',
    recordDeleted:
      'Cet élément a été supprimé sur un autre appareil\u00a0: impossible de l’enregistrer.',
  },
  storage: {
    unstoredChanges:
      'Vos dernières modifications ne sont pas encore enregistrées sur ce téléphone. Son stockage est peut-être plein.',
  },
};

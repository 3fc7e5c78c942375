import type {Translation} from '..';

export const trips: Translation['trips'] = {
  add: 'Noter une sortie',
  addFirst: 'Noter une première sortie',
  search: 'Rechercher une sortie',
  autoLogging: 'Suivi GPS automatique\u00a0: bientôt disponible',
  emptyTitle: 'Pas encore de sortie',
  emptyMessage:
    'Notez vos escales, le carburant consommé et vos heures moteur.',
  noBoatMessage: 'Ajoutez un bateau pour commencer son journal de bord.',
  spokenRoute: '{{fromName}} vers {{toName}}',
  runHours: '{{hours}} au moteur',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    daysAndHours: '{{days}} j {{hours}} h',
  },
  totals: {
    trips_one: 'sortie',
    trips_other: 'sorties',
    fuel: 'de carburant',
    perEngineHour: 'par heure moteur',
  },
  fields: {
    fromName: 'Lieu de départ',
    startAt: 'Départ',
    toName: 'Destination',
    endAt: 'Arrivée',
    fuelUsed: 'Consommation',
    fuelUnit: 'Unité de carburant',
    fuelCost: 'Coût du carburant',
  },
  form: {
    newTitle: 'Noter une sortie',
    editTitle: 'Modifier la sortie',
    fromPlaceholder: 'Port ou mouillage',
    hoursPlaceholder: 'Compteur à l’arrivée',
    fromRequired: 'Saisissez le lieu de départ.',
    endBeforeStart: 'L’arrivée ne peut pas précéder le départ.',
    saved: 'Sortie enregistrée',
    delete: 'Supprimer la sortie',
    deleteTitle: 'Supprimer cette sortie\u00a0?',
    deleteMessage:
      'La sortie et les heures moteur qui y sont notées seront supprimées.',
  },
  position: {
    use: 'Utiliser ma position',
    locating: 'Recherche de la position…',
    openSettings: 'Ouvrir les réglages',
    startPosition: {
      use: 'Utiliser ma position pour le départ',
      clear: 'Effacer la position de départ',
    },
    endPosition: {
      use: 'Utiliser ma position pour l’arrivée',
      clear: 'Effacer la position d’arrivée',
    },
    north: '{{angle}} N',
    south: '{{angle}} S',
    east: '{{angle}} E',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep n’a pas accès à votre position. Autorisez l’accès dans les réglages, ou enregistrez la sortie sans position.',
      disabled:
        'La localisation est désactivée sur ce téléphone. Activez-la et réessayez, ou enregistrez la sortie sans position.',
      timeout:
        'La recherche de votre position a pris trop de temps. Réessayez sur le pont, à ciel ouvert.',
      unavailable:
        'Ce téléphone ne trouve pas sa position pour l’instant. Réessayez, ou enregistrez la sortie sans position.',
    },
  },
};

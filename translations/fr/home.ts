import type {Translation} from '..';

export const home: Translation['home'] = {
  welcome: {
    title: 'Bienvenue à bord',
    message:
      'L’entretien, les papiers, les sorties et les dépenses de votre bateau au même endroit, même hors ligne.',
  },
  allArchived: {
    title: 'Aucun bateau en service',
    message_one:
      '{{count, number}} bateau est archivé, et ses données sont conservées. Réactivez-le à sa remise à l’eau.',
    message_other:
      'Vos bateaux sont archivés, et leurs données sont conservées. Réactivez-en un à sa remise à l’eau.',
    action: 'Voir les bateaux archivés',
  },
  hours: {
    noEngine: 'Aucun moteur',
    noEngineHint: 'Ajoutez-le, suivez ses heures',
    engineCount_one: '{{count, number}} moteur',
    engineCount_other: '{{count, number}} moteurs',
    boatCount_one: 'Sur {{count, number}} bateau',
    boatCount_other: 'Sur {{count, number}} bateaux',
  },
  staleHours: {
    oneBoat_one:
      'Sur {{boat}}, le dernier relevé d’heures date de {{count, number}} jour. Une révision est peut-être à faire.',
    oneBoat_other:
      'Sur {{boat}}, le dernier relevé d’heures date de {{count, number}} jours. Une révision est peut-être à faire.',
    severalBoats_one:
      '{{count, number}} moteur est sans relevé depuis plus de {{days, number}} jours. Une révision est peut-être à faire.',
    severalBoats_other:
      '{{count, number}} moteurs sont sans relevé depuis plus de {{days, number}} jours. Une révision est peut-être à faire.',
    action: 'Relever',
  },
  quickActions: {
    service: 'Travaux',
    serviceLabel: 'Noter des travaux',
    trip: 'Sortie',
    tripLabel: 'Noter une sortie',
    expense: 'Dépense',
    expenseLabel: 'Ajouter une dépense',
  },
};

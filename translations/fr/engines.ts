import type {Translation} from '..';

export const engines: Translation['engines'] = {
  title: 'Moteurs',
  add: 'Ajouter un moteur',
  addHint: 'Suivez ses heures et révisez-le à temps.',
  unnamed: 'Moteur',
  horsepower: '{{horsepower, number}} ch',
  fields: {
    position: 'Position',
    make: 'Marque',
    model: 'Modèle',
    serialNo: 'N° de série',
    horsepower: 'Puissance (ch)',
    fuelType: 'Carburant',
  },
  fuelTypes: {
    diesel: 'Diesel',
    petrol: 'Essence',
    electric: 'Électrique',
    other: 'Autre',
  },
  form: {
    newTitle: 'Nouveau moteur',
    editTitle: 'Modifier le moteur',
    makeExample: 'ex.\u00a0: Yanmar',
    modelExample: 'ex.\u00a0: 3YM30',
    positionExample: 'ex.\u00a0: Tribord',
    hoursHint: 'Ce qu’affiche le compteur aujourd’hui.',
    duplicateName:
      'Donnez à chaque moteur sa propre position, par exemple Bâbord ou Tribord.',
  },
  hoursField: {
    label: 'Heures moteur',
    previousReading: 'Relevé précédent\u00a0: {{hours}} le {{date}}',
    lowerThanRecorded: 'Moins que les heures déjà relevées ({{hours}})',
    useNewMeter: 'Saisissez ce qu’affiche le nouveau compteur.',
    lifetimeTotal: '{{hours}} au total, avec celles de l’ancien compteur',
  },
  validation: {
    hoursRequired: 'Saisissez les heures au compteur.',
    futureDate: 'Choisissez aujourd’hui ou une date passée.',
    beforePreviousMeter:
      'Choisissez une date postérieure à la pose du compteur précédent.',
  },
  update: {
    title: 'Relever les heures',
    shortAction: 'Relever',
    placeholder: 'Heures au compteur',
    blankHint: 'Laissez vides les moteurs non relevés.',
    saved_one: '{{count, number}} relevé enregistré',
    saved_other: '{{count, number}} relevés enregistrés',
  },
  readingAge: {
    today: 'Relevé aujourd’hui',
    yesterday: 'Relevé hier',
    daysAgo_one: 'Relevé il y a {{count, number}} jour',
    daysAgo_other: 'Relevé il y a {{count, number}} jours',
  },
  readings: {
    title: 'Relevés',
    latest: 'Derniers relevés',
    showAll_one: 'Voir {{count, number}} relevé',
    showAll_other: 'Voir les {{count, number}} relevés',
    total_one: 'relevé',
    total_other: 'relevés',
    hint: 'Le relevé le plus haut fixe les heures du moteur. Touchez un relevé pour le corriger.',
    highestIsNotLatest:
      'Ce relevé fixe les heures, mais un relevé plus récent est inférieur. Touchez celui qui est erroné pour le corriger.',
    meterValue: '{{hours}} au nouveau compteur',
    sources: {
      engine: 'Premier relevé',
      engineHoursReading: 'Relevé',
      service: 'Intervention',
      trip: 'Sortie',
    },
    editTitle: 'Corriger le relevé',
    delete: 'Supprimer le relevé',
    deleteTitle: 'Supprimer ce relevé\u00a0?',
    deleteMessage:
      'Le plus haut des relevés restants fixera les heures du moteur.',
  },
  meter: {
    title: 'Compteur remplacé',
    description: 'Reportez les heures sur un nouveau compteur.',
    date: 'Remplacé le',
    oldMeterHours: 'Dernier relevé de l’ancien compteur',
    oldMeterHint: 'S’il était arrêté, ajoutez les heures non comptées.',
    newMeterHours: 'Premier relevé du nouveau compteur',
    explanation:
      'À partir de cette date, saisissez les heures qu’affiche le nouveau compteur. Hullkeep y ajoute celles de l’ancien pour que vos rappels restent justes.',
    hoursAdded: 'Nouveau compteur\u00a0: ajout de {{hours}}',
    hoursSubtracted: 'Nouveau compteur\u00a0: retrait de {{hours}}',
    undo: 'Retirer',
    undoTitle: 'Retirer ce remplacement de compteur\u00a0?',
    undoMessage:
      'Les relevés postérieurs au {{date}} reprennent la valeur lue au compteur. Ceux de ce jour-là ne changent pas\u00a0: vérifiez-les ensuite.',
  },
  deletion: {
    action: 'Supprimer le moteur',
    title: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    message:
      'Ses relevés de compteur seront supprimés. Ses interventions, ses sorties et ses rappels avec date d’échéance seront conservés.',
    reminders_one:
      '{{count, number}} rappel ne dépend que des heures moteur et sera aussi supprimé\u00a0:\n{{titles}}',
    reminders_other:
      'Ces rappels ne dépendent que des heures moteur et seront aussi supprimés\u00a0:\n{{titles}}',
  },
  missing: {
    title: 'Moteur supprimé',
    message: 'Ce moteur ne figure plus dans vos données.',
  },
};

import type {Translation} from '..';

export const csvImport: Translation['csvImport'] = {
  title: 'Importer un tableau',
  noBoat:
    'Ajoutez d’abord un bateau, puis importez son historique depuis un tableau.',
  steps: {source: 'Fichier', mapping: 'Colonnes', preview: 'Aperçu'},
  stepProgress: 'Étape {{step, number}} sur {{total, number}}\u00a0: {{name}}',
  continue: 'Continuer',
  recordTypes: {
    service: 'Interventions',
    expense: 'Dépenses',
    trip: 'Sorties',
    reminder: 'Rappels',
  },
  unnamedColumn: 'Colonne {{number, number}}',
  unknownDeparture: 'Non précisé',
  source: {
    introTitle: 'Embarquez votre historique',
    introMessage:
      'Enregistrez un tableau d’interventions, de dépenses, de sorties ou de rappels au format «\u00a0CSV UTF-8\u00a0». Vous verrez chaque ligne avant l’import.',
    chooseFile: 'Choisir un fichier',
    changeFile: 'Choisir un autre fichier',
    unnamedFile: 'Tableau',
    rowCount_one: '{{count, number}} ligne',
    rowCount_other: '{{count, number}} lignes',
    recordType: 'Que contient ce fichier\u00a0?',
    compatibility:
      'Compatible avec Excel, Numbers, Google Sheets et les exports de LubeLogger et de Hullkeep.',
    columnHints: {
      service:
        'Il faut une date et un titre par ligne. Coût, heures moteur, type et notes sont facultatifs.',
      expense:
        'Il faut une date et un montant par ligne. Catégorie, devise et notes sont facultatives.',
      trip: 'Il faut une date par ligne. Lieux, horaires, carburant, heures moteur et notes peuvent s’y ajouter.',
      reminder:
        'Il faut un titre et une échéance par ligne\u00a0: date ou heures moteur. Les intervalles sont facultatifs.',
    },
  },
  fileErrors: {
    emptyFile: 'Ce fichier ne contient aucune ligne à importer.',
    fileTooLarge:
      'Ce fichier dépasse la limite de {{maxSizeMb, number}} Mo. Scindez-le en plusieurs fichiers.',
    tooManyRows:
      'Ce fichier dépasse la limite de {{maxRowCount, number}} lignes. Scindez-le en plusieurs fichiers.',
    tooManyColumns:
      'Ce fichier dépasse la limite de {{maxColumnCount, number}} colonnes. Retirez celles qui ne servent pas.',
    tooManyQuoteErrors:
      'De nombreuses lignes de ce fichier ont des guillemets non fermés. Ouvrez-le dans votre tableur et enregistrez-le au format «\u00a0CSV UTF-8\u00a0».',
    notUtf8:
      'Ce fichier n’est pas du texte UTF-8. Ouvrez-le dans votre tableur et enregistrez-le au format «\u00a0CSV UTF-8\u00a0».',
    workbook:
      'Ce fichier est un classeur. Ouvrez-le dans votre tableur et enregistrez la feuille au format «\u00a0CSV UTF-8\u00a0».',
    unreadable:
      'Impossible de lire ce fichier. Vérifiez qu’il est sur ce téléphone, au format «\u00a0CSV UTF-8\u00a0».',
    diskFull:
      'Le stockage de ce téléphone est plein. Libérez de l’espace et réessayez.',
  },
  mapping: {
    intro:
      'Vérifiez à quoi correspond chaque colonne du fichier. Touchez-en une pour la modifier.',
    notImported: 'Non importée',
    missingColumn:
      'Choisissez la colonne qui contient «\u00a0{{field}}\u00a0».',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} nouvelle intervention',
      service_other: '{{count, number}} nouvelles interventions',
      expense_one: '{{count, number}} nouvelle dépense',
      expense_other: '{{count, number}} nouvelles dépenses',
      trip_one: '{{count, number}} nouvelle sortie',
      trip_other: '{{count, number}} nouvelles sorties',
      reminder_one: '{{count, number}} nouveau rappel',
      reminder_other: '{{count, number}} nouveaux rappels',
    },
    nothingNew: 'Rien de nouveau à importer',
    whichEngine: 'De quel moteur s’agit-il\u00a0?',
    total: 'Total\u00a0: {{amounts}}',
    newEngineCount_one: '{{count, number}} nouveau moteur',
    newEngineCount_other: '{{count, number}} nouveaux moteurs',
    skippedCount_one: '{{count, number}} ligne ignorée',
    skippedCount_other: '{{count, number}} lignes ignorées',
    adjustedCount_one: '{{count, number}} ligne ajustée',
    adjustedCount_other: '{{count, number}} lignes ajustées',
    duplicateCount_one: '{{count, number}} déjà dans Hullkeep',
    duplicateCount_other: '{{count, number}} déjà dans Hullkeep',
    ignoredColumns_one: 'Colonne non importée\u00a0: {{columns}}',
    ignoredColumns_other: 'Colonnes non importées\u00a0: {{columns}}',
    lists: {
      label: 'Lignes à afficher',
      new: 'Nouvelles ({{total, number}})',
      adjusted: 'Ajustées ({{total, number}})',
      skipped: 'Ignorées ({{total, number}})',
      duplicate: 'Doublons ({{total, number}})',
    },
    line: 'Ligne {{lineNumber}}',
    dueOn: 'Échéance le {{date}}',
    dueAt: 'Échéance à {{hours}}',
    doneOn: 'Fait le {{date}}',
    import_one: 'Importer {{count, number}} ligne',
    import_other: 'Importer {{count, number}} lignes',
    engineRequired: 'Choisissez les moteurs signalés ci-dessus.',
    saveFailed:
      'Impossible d’enregistrer sur ce téléphone\u00a0: rien n’a été importé. Libérez de l’espace et réessayez.',
  },
  choices: {
    meaningOf: '«\u00a0{{text}}\u00a0» signifie',
    fuelUnit: 'Le carburant est en',
    fuelUnits: {L: 'Litres', gal: 'Gallons US'},
    negatesAmounts: 'Les dépenses sont en négatif',
    negatesAmountsHint:
      'Comme sur un relevé bancaire. Les montants positifs sont alors ignorés.',
    boat: 'Attribuer les lignes «\u00a0{{name}}\u00a0» à',
    skipRows: 'Ne pas les importer',
    engine: 'Sur {{boat}}, le moteur «\u00a0{{name}}\u00a0» est',
    unnamedEngine: 'Sur {{boat}}, attribuer les heures moteur à',
    newEngine: 'Un nouveau moteur',
    tooManyNames:
      'Ce fichier cite trop de bateaux ou de moteurs pour les afficher. Revenez en arrière et vérifiez ses colonnes.',
    engineRequired: 'Choisissez un moteur.',
    usesMeterHours: 'Heures lues sur le nouveau compteur',
    usesMeterHoursHint:
      'Les heures de l’ancien compteur s’ajoutent aux lignes postérieures à son remplacement.',
  },
  rowErrors: {
    aboveHeader: 'Cette ligne précède les en-têtes de colonnes.',
    repeatedHeader: 'Cette ligne répète les en-têtes de colonnes.',
    totalRow: 'Cette ligne est un total.',
    unclosedQuote: 'Un guillemet n’est pas fermé sur cette ligne.',
    extraCells:
      'Cette ligne a plus de cellules qu’il n’y a de colonnes. Un nombre ou un texte a peut-être été coupé en deux.',
    missingValue: 'La colonne «\u00a0{{column}}\u00a0» est vide.',
    missingDue:
      'Un rappel doit avoir une échéance\u00a0: date ou heures moteur.',
    repeatWithoutDue:
      'Un intervalle en mois demande une date d’échéance, et un intervalle en heures, une échéance en heures.',
    textTooLong:
      'Le texte est trop long. Le titre est limité à {{maxTitleLength, number}} caractères et les notes à {{maxNotesLength, number}}.',
    invalidDate:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» n’est pas une date valide.',
    invalidTime:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» n’est pas une heure valide.',
    endBeforeStart: 'L’arrivée précède le départ.',
    invalidNumber:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» n’est pas un nombre.',
    negativeNumber:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» est inférieur à zéro.',
    negativeAmount:
      '«\u00a0{{value}}\u00a0» est un remboursement ou une recette, pas une dépense.',
    zeroAmount: 'Une dépense doit avoir un montant supérieur à zéro.',
    outOfRange:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» est trop élevé.',
    tooManyDecimals:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» a trop de décimales.',
    unknownUnit:
      'L’unité de «\u00a0{{value}}\u00a0» ne convient pas à «\u00a0{{column}}\u00a0».',
    unknownCurrency:
      'La devise de «\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» est inconnue.',
    ambiguousCurrency:
      '«\u00a0{{value}}\u00a0» peut correspondre à plusieurs devises. Choisissez-en une ci-dessus.',
    conflictingCurrency:
      'Cette ligne indique deux devises différentes pour «\u00a0{{value}}\u00a0».',
    invalidCoordinate:
      '«\u00a0{{value}}\u00a0» dans «\u00a0{{column}}\u00a0» n’est pas une coordonnée valide.',
    incompletePosition:
      'Une position doit avoir une latitude et une longitude.',
    unassignedBoat:
      'Cette ligne concerne un autre bateau. Choisissez-en un ci-dessus pour l’importer.',
    unassignedEngine: 'Choisissez ci-dessus le moteur de cette ligne.',
  },
  adjustments: {
    titleShortened: 'Titre abrégé, complet dans les notes',
    unknownCategory: 'Catégorie inconnue, reprise dans les notes',
    unknownKind: 'Type inconnu, repris dans les notes',
    amountRounded: 'Montant arrondi',
    hoursRounded: 'Heures arrondies',
    hoursInNotes: 'Heures d’un autre moteur dans les notes',
    endsNextDay: 'Arrivée le lendemain',
  },
  costQuestion: {
    title: 'Ajouter aussi les coûts aux dépenses\u00a0?',
    message_one:
      '{{count, number}} ligne a un coût. En tant que dépense, elle comptera aussi dans vos bilans.',
    message_other:
      '{{count, number}} lignes ont un coût. En tant que dépenses, elles compteront aussi dans vos bilans.',
    add: 'Ajouter',
    skip: 'Ne pas ajouter',
  },
  result: {
    title: {
      service_one: '{{count, number}} intervention importée',
      service_other: '{{count, number}} interventions importées',
      expense_one: '{{count, number}} dépense importée',
      expense_other: '{{count, number}} dépenses importées',
      trip_one: '{{count, number}} sortie importée',
      trip_other: '{{count, number}} sorties importées',
      reminder_one: '{{count, number}} rappel importé',
      reminder_other: '{{count, number}} rappels importés',
    },
    message:
      'Tout est enregistré sur ce téléphone. Vous pouvez annuler l’import tant que vous restez sur cet écran.',
    expenseCount: 'Dépenses ajoutées',
    engineCount: 'Moteurs ajoutés',
    duplicateCount: 'Déjà dans Hullkeep',
    skippedCount: 'Lignes ignorées',
    undo: 'Annuler l’import',
    undoFailed:
      'Impossible d’enregistrer sur ce téléphone\u00a0: l’import n’est pas encore annulé. Libérez de l’espace et réessayez.',
    undoneTitle: 'Import annulé',
    undoneMessage: 'Tout ce qu’il avait ajouté a été supprimé.',
    backToPreview: 'Revenir à l’aperçu',
    importAnother: 'Importer un autre fichier',
  },
};

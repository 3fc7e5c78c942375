import type {Translation} from '..';

export const csvImport: Translation['csvImport'] = {
  title: 'Tabelle importieren',
  noBoat:
    'Füge zuerst ein Boot hinzu. Danach kannst du seine Historie aus einer Tabelle übernehmen.',
  steps: {source: 'Datei', mapping: 'Spalten', preview: 'Vorschau'},
  stepProgress: 'Schritt {{step, number}} von {{total, number}}: {{name}}',
  continue: 'Weiter',
  recordTypes: {
    service: 'Services',
    expense: 'Ausgaben',
    trip: 'Törns',
    reminder: 'Erinnerungen',
  },
  unnamedColumn: 'Spalte {{number, number}}',
  unknownDeparture: 'Nicht erfasst',
  source: {
    introTitle: 'Hol deine Historie an Bord',
    introMessage:
      'Speichere eine Tabelle mit Services, Ausgaben, Törns oder Erinnerungen als „CSV UTF-8“. Vor dem Import siehst du jede Zeile.',
    chooseFile: 'Datei auswählen',
    changeFile: 'Andere Datei auswählen',
    unnamedFile: 'Tabelle',
    rowCount_one: '{{count, number}} Zeile',
    rowCount_other: '{{count, number}} Zeilen',
    recordType: 'Was enthält die Datei?',
    compatibility:
      'Funktioniert mit Excel, Numbers, Google Tabellen und Exporten aus LubeLogger und Hullkeep.',
    columnHints: {
      service:
        'Jede Zeile braucht Datum und Titel. Kosten, Betriebsstunden, Art und Notizen sind optional.',
      expense:
        'Jede Zeile braucht Datum und Betrag. Kategorie, Währung und Notizen sind optional.',
      trip: 'Jede Zeile braucht ein Datum. Orte, Zeiten, Kraftstoff, Betriebsstunden und Notizen sind optional.',
      reminder:
        'Jede Zeile braucht einen Titel und eine Fälligkeit als Datum oder in Betriebsstunden. Intervalle sind optional.',
    },
  },
  fileErrors: {
    emptyFile: 'Diese Datei enthält keine Zeilen zum Importieren.',
    fileTooLarge:
      'Diese Datei ist größer als die erlaubten {{maxSizeMb, number}} MB. Teile sie in kleinere Dateien auf.',
    tooManyRows:
      'Diese Datei hat mehr als die erlaubten {{maxRowCount, number}} Zeilen. Teile sie in kleinere Dateien auf.',
    tooManyColumns:
      'Diese Datei hat mehr als die erlaubten {{maxColumnCount, number}} Spalten. Entferne alle, die du nicht brauchst.',
    tooManyQuoteErrors:
      'In vielen Zeilen dieser Datei fehlt ein Anführungszeichen. Öffne sie in deiner Tabellen-App und speichere sie als „CSV UTF-8“.',
    notUtf8:
      'Diese Datei ist kein UTF-8-Text. Öffne sie in deiner Tabellen-App und speichere sie als „CSV UTF-8“.',
    workbook:
      'Diese Datei ist eine Arbeitsmappe. Öffne sie in deiner Tabellen-App und speichere das Blatt als „CSV UTF-8“.',
    unreadable:
      'Diese Datei ließ sich nicht lesen. Prüfe, ob sie auf diesem Gerät liegt und als „CSV UTF-8“ gespeichert ist.',
    diskFull:
      'Auf diesem Gerät ist kein Platz mehr. Gib Speicher frei und versuche es erneut.',
  },
  mapping: {
    intro:
      'Prüfe, wie die Spalten deiner Datei zugeordnet sind. Tippe auf eine Spalte, um das zu ändern.',
    notImported: 'Nicht importieren',
    missingColumn: 'Wähle die Spalte für „{{field}}“.',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} neuer Service',
      service_other: '{{count, number}} neue Services',
      expense_one: '{{count, number}} neue Ausgabe',
      expense_other: '{{count, number}} neue Ausgaben',
      trip_one: '{{count, number}} neuer Törn',
      trip_other: '{{count, number}} neue Törns',
      reminder_one: '{{count, number}} neue Erinnerung',
      reminder_other: '{{count, number}} neue Erinnerungen',
    },
    nothingNew: 'Nichts Neues zu importieren',
    whichEngine: 'Welcher Motor ist gemeint?',
    total: 'Summe {{amounts}}',
    newEngineCount_one: '{{count, number}} neuer Motor',
    newEngineCount_other: '{{count, number}} neue Motoren',
    skippedCount_one: '{{count, number}} Zeile ausgelassen',
    skippedCount_other: '{{count, number}} Zeilen ausgelassen',
    adjustedCount_one: '{{count, number}} Zeile angepasst',
    adjustedCount_other: '{{count, number}} Zeilen angepasst',
    duplicateCount_one: '{{count, number}} schon in Hullkeep',
    duplicateCount_other: '{{count, number}} schon in Hullkeep',
    ignoredColumns_one: 'Nicht importierte Spalte: {{columns}}',
    ignoredColumns_other: 'Nicht importierte Spalten: {{columns}}',
    lists: {
      label: 'Angezeigte Zeilen',
      new: 'Neu ({{total, number}})',
      adjusted: 'Angepasst ({{total, number}})',
      skipped: 'Ausgelassen ({{total, number}})',
      duplicate: 'Vorhanden ({{total, number}})',
    },
    line: 'Zeile {{lineNumber}}',
    dueOn: 'Fällig am {{date}}',
    dueAt: 'Fällig bei {{hours}}',
    doneOn: 'Erledigt am {{date}}',
    import_one: '{{count, number}} Zeile importieren',
    import_other: '{{count, number}} Zeilen importieren',
    engineRequired: 'Wähle die oben markierten Motoren aus.',
    saveFailed:
      'Das Speichern auf diesem Gerät ist fehlgeschlagen, daher wurde nichts importiert. Gib Speicher frei und versuche es erneut.',
  },
  choices: {
    meaningOf: '„{{text}}“ bedeutet',
    fuelUnit: 'Kraftstoffeinheit',
    fuelUnits: {L: 'Liter', gal: 'US-Gallonen'},
    negatesAmounts: 'Kosten sind negative Zahlen',
    negatesAmountsHint:
      'Wie auf einem Kontoauszug. Positive Beträge werden dann ausgelassen.',
    boat: 'Zeilen für „{{name}}“ gehören zu',
    skipRows: 'Nicht importieren',
    engine: 'Motor „{{name}}“ von {{boat}} ist',
    unnamedEngine: 'Betriebsstunden von {{boat}} gehören zu',
    newEngine: 'Neuer Motor',
    tooManyNames:
      'Diese Datei nennt zu viele Boote oder Motoren. Geh zurück und prüfe die Spalten.',
    engineRequired: 'Wähle einen Motor.',
    usesMeterHours: 'Stunden stammen vom neuen Zähler',
    usesMeterHoursHint:
      'Bei Zeilen nach dem Zählertausch werden die Stunden des alten Zählers addiert.',
  },
  rowErrors: {
    aboveHeader: 'Diese Zeile steht über den Spaltenüberschriften.',
    repeatedHeader: 'Diese Zeile wiederholt die Spaltenüberschriften.',
    totalRow: 'Diese Zeile ist eine Summe.',
    unclosedQuote: 'In dieser Zeile fehlt ein Anführungszeichen.',
    extraCells:
      'Diese Zeile hat mehr Zellen, als es Spalten gibt. Vielleicht wurde eine Zahl oder ein Text geteilt.',
    missingValue: '„{{column}}“ ist leer.',
    missingDue:
      'Eine Erinnerung braucht eine Fälligkeit als Datum oder in Stunden.',
    repeatWithoutDue:
      'Ein Intervall in Monaten braucht ein Fälligkeitsdatum, eines in Stunden eine Fälligkeit in Stunden.',
    textTooLong:
      'Der Text ist zu lang. Titel dürfen {{maxTitleLength, number}} Zeichen haben, Notizen {{maxNotesLength, number}}.',
    invalidDate: '„{{value}}“ in „{{column}}“ ist kein gültiges Datum.',
    invalidTime: '„{{value}}“ in „{{column}}“ ist keine gültige Uhrzeit.',
    endBeforeStart: 'Die Ankunft liegt vor der Abfahrt.',
    invalidNumber: '„{{value}}“ in „{{column}}“ ist keine Zahl.',
    negativeNumber: '„{{value}}“ in „{{column}}“ ist kleiner als null.',
    negativeAmount:
      '„{{value}}“ ist eine Erstattung oder Einnahme, keine Ausgabe.',
    zeroAmount: 'Eine Ausgabe braucht einen Betrag über null.',
    outOfRange: '„{{value}}“ in „{{column}}“ ist zu groß.',
    tooManyDecimals:
      '„{{value}}“ in „{{column}}“ hat zu viele Nachkommastellen.',
    unknownUnit: 'Die Einheit von „{{value}}“ passt nicht zu „{{column}}“.',
    unknownCurrency:
      'Die Währung von „{{value}}“ in „{{column}}“ ist unbekannt.',
    ambiguousCurrency:
      'Für „{{value}}“ kommen mehrere Währungen infrage. Wähle oben eine aus.',
    conflictingCurrency:
      'Diese Zeile nennt zwei verschiedene Währungen für „{{value}}“.',
    invalidCoordinate:
      '„{{value}}“ in „{{column}}“ ist keine gültige Koordinate.',
    incompletePosition: 'Eine Position braucht Breiten- und Längengrad.',
    unassignedBoat:
      'Diese Zeile nennt ein anderes Boot. Wähle oben eines aus, um sie zu importieren.',
    unassignedEngine: 'Wähle oben den Motor für diese Zeile.',
  },
  adjustments: {
    titleShortened: 'Gekürzt, ganzer Text in den Notizen',
    unknownCategory: 'Kategorie unbekannt, steht in den Notizen',
    unknownKind: 'Art unbekannt, steht in den Notizen',
    amountRounded: 'Betrag gerundet',
    hoursRounded: 'Stunden gerundet',
    hoursInNotes: 'Stunden des anderen Motors in den Notizen',
    endsNextDay: 'Endet am Folgetag',
  },
  costQuestion: {
    title: 'Kosten auch als Ausgaben erfassen?',
    message_one:
      '{{count, number}} Zeile enthält Kosten. Als Ausgabe zählen sie auch in deiner Auswertung.',
    message_other:
      '{{count, number}} Zeilen enthalten Kosten. Als Ausgaben zählen sie auch in deiner Auswertung.',
    add: 'Ausgaben erfassen',
    skip: 'Nicht erfassen',
  },
  result: {
    title: {
      service_one: '{{count, number}} Service importiert',
      service_other: '{{count, number}} Services importiert',
      expense_one: '{{count, number}} Ausgabe importiert',
      expense_other: '{{count, number}} Ausgaben importiert',
      trip_one: '{{count, number}} Törn importiert',
      trip_other: '{{count, number}} Törns importiert',
      reminder_one: '{{count, number}} Erinnerung importiert',
      reminder_other: '{{count, number}} Erinnerungen importiert',
    },
    message:
      'Auf diesem Gerät gespeichert. Solange du in dieser Ansicht bleibst, kannst du den Import rückgängig machen.',
    expenseCount: 'Neue Ausgaben',
    engineCount: 'Neue Motoren',
    duplicateCount: 'Schon in Hullkeep',
    skippedCount: 'Ausgelassene Zeilen',
    undo: 'Import rückgängig machen',
    undoFailed:
      'Das Speichern auf diesem Gerät ist fehlgeschlagen, daher ist der Import noch nicht rückgängig gemacht. Gib Speicher frei und versuche es erneut.',
    undoneTitle: 'Import rückgängig gemacht',
    undoneMessage: 'Alle importierten Einträge wurden wieder entfernt.',
    backToPreview: 'Zurück zur Vorschau',
    importAnother: 'Weitere Datei importieren',
  },
};

import type {Translation} from '..';

export const csvImport: Translation['csvImport'] = {
  title: 'Importa foglio di calcolo',
  noBoat:
    'Aggiungi prima una barca, poi importa il suo storico da un foglio di calcolo.',
  steps: {source: 'File', mapping: 'Colonne', preview: 'Anteprima'},
  stepProgress: 'Passaggio {{step, number}} di {{total, number}}: {{name}}',
  continue: 'Continua',
  recordTypes: {
    service: 'Interventi',
    expense: 'Spese',
    trip: 'Uscite',
    reminder: 'Promemoria',
  },
  unnamedColumn: 'Colonna {{number, number}}',
  unknownDeparture: 'Non indicato',
  source: {
    introTitle: 'Porta a bordo il tuo storico',
    introMessage:
      'Salva un foglio di interventi, spese, uscite o promemoria come «CSV UTF-8». Vedrai ogni riga prima di importarla.',
    chooseFile: 'Scegli un file',
    changeFile: 'Scegli un altro file',
    unnamedFile: 'Foglio di calcolo',
    rowCount_one: '{{count, number}} riga',
    rowCount_other: '{{count, number}} righe',
    recordType: 'Che cosa contiene questo file?',
    compatibility:
      'Compatibile con Excel, Numbers, Fogli Google e le esportazioni di LubeLogger e Hullkeep.',
    columnHints: {
      service:
        'Ogni riga deve avere data e titolo. Costo, ore motore, tipo e note sono facoltativi.',
      expense:
        'Ogni riga deve avere data e importo. Categoria, valuta e note sono facoltative.',
      trip: 'Ogni riga deve avere una data. Può includere luoghi, orari, carburante, ore motore e note.',
      reminder:
        'Ogni riga deve avere un titolo e una scadenza, per data o per ore motore. Gli intervalli sono facoltativi.',
    },
  },
  fileErrors: {
    emptyFile: 'Questo file non ha righe da importare.',
    fileTooLarge:
      'Questo file supera il limite di {{maxSizeMb, number}} MB. Dividilo in file più piccoli.',
    tooManyRows:
      'Questo file supera il limite di {{maxRowCount, number}} righe. Dividilo in file più piccoli.',
    tooManyColumns:
      'Questo file supera il limite di {{maxColumnCount, number}} colonne. Togli quelle che non servono.',
    tooManyQuoteErrors:
      'Molte righe di questo file hanno virgolette non chiuse. Aprilo nella tua app per fogli di calcolo e salvalo come «CSV UTF-8».',
    notUtf8:
      'Questo file non è un testo UTF-8. Aprilo nella tua app per fogli di calcolo e salvalo come «CSV UTF-8».',
    workbook:
      'Questo file è una cartella di lavoro. Aprilo nella tua app per fogli di calcolo e salva il foglio come «CSV UTF-8».',
    unreadable:
      'Impossibile leggere il file. Controlla che sia su questo telefono e salvato come «CSV UTF-8».',
    diskFull: 'La memoria di questo telefono è piena. Libera spazio e riprova.',
  },
  mapping: {
    intro:
      'Controlla a cosa corrisponde ogni colonna del file. Toccane una per cambiarla.',
    notImported: 'Non importata',
    missingColumn: 'Scegli la colonna che contiene «{{field}}».',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} nuovo intervento',
      service_other: '{{count, number}} nuovi interventi',
      expense_one: '{{count, number}} nuova spesa',
      expense_other: '{{count, number}} nuove spese',
      trip_one: '{{count, number}} nuova uscita',
      trip_other: '{{count, number}} nuove uscite',
      reminder_one: '{{count, number}} nuovo promemoria',
      reminder_other: '{{count, number}} nuovi promemoria',
    },
    nothingNew: 'Niente di nuovo da importare',
    whichEngine: 'Di quale motore si tratta?',
    total: 'Totale: {{amounts}}',
    newEngineCount_one: '{{count, number}} nuovo motore',
    newEngineCount_other: '{{count, number}} nuovi motori',
    skippedCount_one: '{{count, number}} riga saltata',
    skippedCount_other: '{{count, number}} righe saltate',
    adjustedCount_one: '{{count, number}} riga adattata',
    adjustedCount_other: '{{count, number}} righe adattate',
    duplicateCount_one: '{{count, number}} già in Hullkeep',
    duplicateCount_other: '{{count, number}} già in Hullkeep',
    ignoredColumns_one: 'Colonna non importata: {{columns}}',
    ignoredColumns_other: 'Colonne non importate: {{columns}}',
    lists: {
      label: 'Righe da mostrare',
      new: 'Nuove ({{total, number}})',
      adjusted: 'Adattate ({{total, number}})',
      skipped: 'Saltate ({{total, number}})',
      duplicate: 'Già presenti ({{total, number}})',
    },
    line: 'Riga {{lineNumber}}',
    dueOn: 'Scadenza {{date}}',
    dueAt: 'Scadenza a {{hours}}',
    doneOn: 'Fatto in data {{date}}',
    import_one: 'Importa {{count, number}} riga',
    import_other: 'Importa {{count, number}} righe',
    engineRequired: 'Scegli i motori segnalati sopra.',
    saveFailed:
      'Impossibile salvare su questo telefono: non è stato importato nulla. Libera spazio e riprova.',
  },
  choices: {
    meaningOf: '«{{text}}» significa',
    fuelUnit: 'Il carburante è in',
    fuelUnits: {L: 'Litri', gal: 'Galloni USA'},
    negatesAmounts: 'Le spese sono in negativo',
    negatesAmountsHint:
      'Come in un estratto conto. Gli importi positivi vengono saltati.',
    boat: 'Assegna le righe di «{{name}}» a',
    skipRows: 'Non importarle',
    engine: 'Il motore «{{name}}» di {{boat}} è',
    unnamedEngine: 'Assegna le ore motore di {{boat}} a',
    newEngine: 'Un nuovo motore',
    tooManyNames:
      'Questo file cita troppe barche o troppi motori per elencarli. Torna indietro e controlla le colonne.',
    engineRequired: 'Scegli un motore.',
    usesMeterHours: 'Le ore sono del nuovo contaore',
    usesMeterHoursHint:
      'Le ore del vecchio contaore si sommano alle righe successive alla sostituzione.',
  },
  rowErrors: {
    aboveHeader: 'Questa riga precede le intestazioni.',
    repeatedHeader: 'Questa riga ripete le intestazioni.',
    totalRow: 'Questa riga è un totale.',
    unclosedQuote: 'In questa riga ci sono virgolette non chiuse.',
    extraCells:
      'Questa riga ha più celle che colonne. Forse un numero o un testo è stato diviso in due.',
    missingValue: 'La colonna «{{column}}» è vuota.',
    missingDue: 'Un promemoria deve avere una scadenza, per data o per ore.',
    repeatWithoutDue:
      'Un intervallo in mesi richiede una data di scadenza, uno in ore richiede una scadenza in ore.',
    textTooLong:
      'Il testo è troppo lungo. Il titolo può avere {{maxTitleLength, number}} caratteri e le note {{maxNotesLength, number}}.',
    invalidDate: '«{{value}}» in «{{column}}» non è una data valida.',
    invalidTime: '«{{value}}» in «{{column}}» non è un orario valido.',
    endBeforeStart: 'L’arrivo precede la partenza.',
    invalidNumber: '«{{value}}» in «{{column}}» non è un numero.',
    negativeNumber: '«{{value}}» in «{{column}}» è minore di zero.',
    negativeAmount: '«{{value}}» è un rimborso o un’entrata, non una spesa.',
    zeroAmount: 'Una spesa deve avere un importo maggiore di zero.',
    outOfRange: '«{{value}}» in «{{column}}» è troppo grande.',
    tooManyDecimals: '«{{value}}» in «{{column}}» ha troppi decimali.',
    unknownUnit: 'L’unità di «{{value}}» non è adatta a «{{column}}».',
    unknownCurrency:
      'La valuta di «{{value}}» in «{{column}}» non è riconosciuta.',
    ambiguousCurrency:
      '«{{value}}» può corrispondere a più valute. Scegline una sopra.',
    conflictingCurrency:
      'Questa riga indica due valute diverse per «{{value}}».',
    invalidCoordinate:
      '«{{value}}» in «{{column}}» non è una coordinata valida.',
    incompletePosition: 'Una posizione deve avere latitudine e longitudine.',
    unassignedBoat:
      'Questa riga riguarda un’altra barca. Per importare la riga, scegline una sopra.',
    unassignedEngine: 'Scegli sopra il motore di questa riga.',
  },
  adjustments: {
    titleShortened: 'Titolo abbreviato, completo nelle note',
    unknownCategory: 'Categoria sconosciuta, riportata nelle note',
    unknownKind: 'Tipo sconosciuto, riportato nelle note',
    amountRounded: 'Importo arrotondato',
    hoursRounded: 'Ore arrotondate',
    hoursInNotes: 'Ore di un altro motore nelle note',
    endsNextDay: 'Arrivo il giorno dopo',
  },
  costQuestion: {
    title: 'Aggiungere i costi anche alle spese?',
    message_one:
      '{{count, number}} riga ha un costo. Come spesa, conterà anche nei riepiloghi.',
    message_other:
      '{{count, number}} righe hanno un costo. Come spese, conteranno anche nei riepiloghi.',
    add: 'Aggiungi spese',
    skip: 'Non aggiungere',
  },
  result: {
    title: {
      service_one: '{{count, number}} intervento importato',
      service_other: '{{count, number}} interventi importati',
      expense_one: '{{count, number}} spesa importata',
      expense_other: '{{count, number}} spese importate',
      trip_one: '{{count, number}} uscita importata',
      trip_other: '{{count, number}} uscite importate',
      reminder_one: '{{count, number}} promemoria importato',
      reminder_other: '{{count, number}} promemoria importati',
    },
    message:
      'È tutto salvato su questo telefono. Puoi annullare l’importazione finché resti in questa schermata.',
    expenseCount: 'Spese aggiunte',
    engineCount: 'Motori aggiunti',
    duplicateCount: 'Già in Hullkeep',
    skippedCount: 'Righe saltate',
    undo: 'Annulla importazione',
    undoFailed:
      'Impossibile salvare su questo telefono: l’importazione non è ancora annullata. Libera spazio e riprova.',
    undoneTitle: 'Importazione annullata',
    undoneMessage: 'Tutto ciò che aveva aggiunto è stato eliminato.',
    backToPreview: 'Torna all’anteprima',
    importAnother: 'Importa un altro file',
  },
};

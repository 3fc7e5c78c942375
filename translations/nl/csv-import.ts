import type {Translation} from '..';

export const csvImport: Translation['csvImport'] = {
  title: 'Spreadsheet importeren',
  noBoat:
    'Voeg eerst een boot toe en haal daarna de historie uit een spreadsheet.',
  steps: {source: 'Bestand', mapping: 'Kolommen', preview: 'Voorbeeld'},
  stepProgress: 'Stap {{step, number}} van {{total, number}}: {{name}}',
  continue: 'Doorgaan',
  recordTypes: {
    service: 'Beurten',
    expense: 'Uitgaven',
    trip: 'Tochten',
    reminder: 'Herinneringen',
  },
  unnamedColumn: 'Kolom {{number, number}}',
  unknownDeparture: 'Niet vastgelegd',
  source: {
    introTitle: 'Haal je historie aan boord',
    introMessage:
      'Sla een werkblad met onderhoudsbeurten, uitgaven, tochten of herinneringen op als ‘CSV UTF-8’. Je ziet elke rij voordat er iets wordt opgeslagen.',
    chooseFile: 'Bestand kiezen',
    changeFile: 'Ander bestand kiezen',
    unnamedFile: 'Spreadsheet',
    rowCount_one: '{{count, number}} rij',
    rowCount_other: '{{count, number}} rijen',
    recordType: 'Wat staat er in dit bestand?',
    compatibility:
      'Werkt met Excel, Numbers, Google Spreadsheets en exports uit LubeLogger en Hullkeep.',
    columnHints: {
      service:
        'Elke rij heeft een datum en een titel nodig. Kosten, draaiuren, soort en notities zijn optioneel.',
      expense:
        'Elke rij heeft een datum en een bedrag nodig. Categorie, valuta en notities zijn optioneel.',
      trip: 'Elke rij heeft een datum nodig. Plaatsen, tijden, brandstof, draaiuren en notities zijn optioneel.',
      reminder:
        'Elke rij heeft een titel nodig, en een vervaldatum of urenstand. Intervallen zijn optioneel.',
    },
  },
  fileErrors: {
    emptyFile: 'Dit bestand heeft geen rijen om te importeren.',
    fileTooLarge:
      'Dit bestand is groter dan de limiet van {{maxSizeMb, number}} MB. Splits het in kleinere bestanden.',
    tooManyRows:
      'Dit bestand heeft meer dan de toegestane {{maxRowCount, number}} rijen. Splits het in kleinere bestanden.',
    tooManyColumns:
      'Dit bestand heeft meer dan de toegestane {{maxColumnCount, number}} kolommen. Verwijder de kolommen die je niet nodig hebt.',
    tooManyQuoteErrors:
      'In veel rijen van dit bestand ontbreekt een aanhalingsteken. Open het in je spreadsheet-app en sla het op als ‘CSV UTF-8’.',
    notUtf8:
      'Dit bestand is geen UTF-8-tekst. Open het in je spreadsheet-app en sla het op als ‘CSV UTF-8’.',
    workbook:
      'Dit bestand is een werkmap. Open het in je spreadsheet-app en sla het werkblad op als ‘CSV UTF-8’.',
    unreadable:
      'Dit bestand kon niet worden gelezen. Controleer of het op deze telefoon staat en is opgeslagen als ‘CSV UTF-8’.',
    diskFull:
      'De opslag van deze telefoon is vol. Maak ruimte vrij en probeer het opnieuw.',
  },
  mapping: {
    intro:
      'Controleer waar elke kolom van je bestand terechtkomt. Tik op een kolom om dat te wijzigen.',
    notImported: 'Niet importeren',
    missingColumn: 'Kies de kolom voor ‘{{field}}’.',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} nieuwe beurt',
      service_other: '{{count, number}} nieuwe beurten',
      expense_one: '{{count, number}} nieuwe uitgave',
      expense_other: '{{count, number}} nieuwe uitgaven',
      trip_one: '{{count, number}} nieuwe tocht',
      trip_other: '{{count, number}} nieuwe tochten',
      reminder_one: '{{count, number}} nieuwe herinnering',
      reminder_other: '{{count, number}} nieuwe herinneringen',
    },
    nothingNew: 'Niets nieuws om te importeren',
    whichEngine: 'Om welke motor gaat het?',
    total: 'Totaal {{amounts}}',
    newEngineCount_one: '{{count, number}} nieuwe motor',
    newEngineCount_other: '{{count, number}} nieuwe motoren',
    skippedCount_one: '{{count, number}} rij overgeslagen',
    skippedCount_other: '{{count, number}} rijen overgeslagen',
    adjustedCount_one: '{{count, number}} rij aangepast',
    adjustedCount_other: '{{count, number}} rijen aangepast',
    duplicateCount_one: '{{count, number}} al in Hullkeep',
    duplicateCount_other: '{{count, number}} al in Hullkeep',
    ignoredColumns_one: 'Kolom niet geïmporteerd: {{columns}}',
    ignoredColumns_other: 'Kolommen niet geïmporteerd: {{columns}}',
    lists: {
      label: 'Getoonde rijen',
      new: 'Nieuw ({{total, number}})',
      adjusted: 'Aangepast ({{total, number}})',
      skipped: 'Overgeslagen ({{total, number}})',
      duplicate: 'Al aanwezig ({{total, number}})',
    },
    line: 'Rij {{lineNumber}}',
    dueOn: 'Uiterlijk {{date}}',
    dueAt: 'Uiterlijk bij {{hours}}',
    doneOn: 'Gedaan op {{date}}',
    import_one: '{{count, number}} rij importeren',
    import_other: '{{count, number}} rijen importeren',
    engineRequired: 'Kies de motoren die hierboven zijn gemarkeerd.',
    saveFailed:
      'Opslaan op deze telefoon is niet gelukt, dus er is niets geïmporteerd. Maak ruimte vrij en probeer het opnieuw.',
  },
  choices: {
    meaningOf: '‘{{text}}’ betekent',
    fuelUnit: 'Brandstof staat in',
    fuelUnits: {L: 'Liters', gal: 'US-gallons'},
    negatesAmounts: 'Kosten zijn negatieve getallen',
    negatesAmountsHint:
      'Zoals op een bankafschrift. Positieve bedragen worden dan overgeslagen.',
    boat: 'Rijen voor ‘{{name}}’ horen bij',
    skipRows: 'Niet importeren',
    engine: 'Motor ‘{{name}}’ van {{boat}} is',
    unnamedEngine: 'Draaiuren van {{boat}} horen bij',
    newEngine: 'Een nieuwe motor',
    tooManyNames:
      'Dit bestand noemt te veel boten of motoren om te tonen. Ga terug en controleer de kolommen.',
    engineRequired: 'Kies een motor.',
    usesMeterHours: 'Uren zijn van de nieuwe teller',
    usesMeterHoursHint:
      'De uren van de oude teller worden opgeteld bij rijen na de vervanging.',
  },
  rowErrors: {
    aboveHeader: 'Deze rij staat boven de kolomkoppen.',
    repeatedHeader: 'Deze rij herhaalt de kolomkoppen.',
    totalRow: 'Deze rij is een totaal.',
    unclosedQuote: 'In deze rij ontbreekt een aanhalingsteken.',
    extraCells:
      'Deze rij heeft meer cellen dan er kolommen zijn. Misschien is een getal of tekst in tweeën gesplitst.',
    missingValue: '‘{{column}}’ is leeg.',
    missingDue: 'Een herinnering heeft een vervaldatum of urenstand nodig.',
    repeatWithoutDue:
      'Bij een interval in maanden hoort een vervaldatum, bij een interval in uren een urenstand.',
    textTooLong:
      'De tekst is te lang. In een titel passen {{maxTitleLength, number}} tekens en in notities {{maxNotesLength, number}}.',
    invalidDate: '‘{{value}}’ in ‘{{column}}’ is geen geldige datum.',
    invalidTime: '‘{{value}}’ in ‘{{column}}’ is geen geldige tijd.',
    endBeforeStart: 'De aankomst ligt voor het vertrek.',
    invalidNumber: '‘{{value}}’ in ‘{{column}}’ is geen getal.',
    negativeNumber: '‘{{value}}’ in ‘{{column}}’ is kleiner dan nul.',
    negativeAmount:
      '‘{{value}}’ is terugbetaald of ontvangen, dus geen uitgave.',
    zeroAmount: 'Een uitgave heeft een bedrag boven nul nodig.',
    outOfRange: '‘{{value}}’ in ‘{{column}}’ is te groot.',
    tooManyDecimals: '‘{{value}}’ in ‘{{column}}’ heeft te veel decimalen.',
    unknownUnit: 'De eenheid van ‘{{value}}’ past niet bij ‘{{column}}’.',
    unknownCurrency: 'De valuta van ‘{{value}}’ in ‘{{column}}’ is onbekend.',
    ambiguousCurrency:
      'Voor ‘{{value}}’ zijn meerdere valuta’s mogelijk. Kies er hierboven een.',
    conflictingCurrency:
      'Deze rij noemt twee verschillende valuta’s voor ‘{{value}}’.',
    invalidCoordinate:
      '‘{{value}}’ in ‘{{column}}’ is geen geldige coördinaat.',
    incompletePosition:
      'Een positie heeft een breedte- en een lengtegraad nodig.',
    unassignedBoat:
      'Deze rij noemt een andere boot. Kies er hierboven een om de rij te importeren.',
    unassignedEngine: 'Kies hierboven de motor voor deze rij.',
  },
  adjustments: {
    titleShortened: 'Ingekort, hele tekst in notities',
    unknownCategory: 'Onbekende categorie, bewaard in notities',
    unknownKind: 'Onbekende soort, bewaard in notities',
    amountRounded: 'Bedrag afgerond',
    hoursRounded: 'Uren afgerond',
    hoursInNotes: 'Uren van andere motor in notities',
    endsNextDay: 'Eindigt de volgende dag',
  },
  costQuestion: {
    title: 'Kosten ook als uitgaven toevoegen?',
    message_one:
      '{{count, number}} rij bevat kosten. Als uitgave tellen die ook mee in je overzichten.',
    message_other:
      '{{count, number}} rijen bevatten kosten. Als uitgaven tellen die ook mee in je overzichten.',
    add: 'Uitgaven toevoegen',
    skip: 'Niet toevoegen',
  },
  result: {
    title: {
      service_one: '{{count, number}} beurt geïmporteerd',
      service_other: '{{count, number}} beurten geïmporteerd',
      expense_one: '{{count, number}} uitgave geïmporteerd',
      expense_other: '{{count, number}} uitgaven geïmporteerd',
      trip_one: '{{count, number}} tocht geïmporteerd',
      trip_other: '{{count, number}} tochten geïmporteerd',
      reminder_one: '{{count, number}} herinnering geïmporteerd',
      reminder_other: '{{count, number}} herinneringen geïmporteerd',
    },
    message:
      'Opgeslagen op deze telefoon. Je kunt de import ongedaan maken zolang je op dit scherm blijft.',
    expenseCount: 'Uitgaven toegevoegd',
    engineCount: 'Motoren toegevoegd',
    duplicateCount: 'Al in Hullkeep',
    skippedCount: 'Rijen overgeslagen',
    undo: 'Import ongedaan maken',
    undoFailed:
      'Opslaan op deze telefoon is niet gelukt, dus de import is nog niet ongedaan gemaakt. Maak ruimte vrij en probeer het opnieuw.',
    undoneTitle: 'Import ongedaan gemaakt',
    undoneMessage: 'Alles wat was toegevoegd, is weer verwijderd.',
    backToPreview: 'Terug naar het voorbeeld',
    importAnother: 'Nog een bestand importeren',
  },
};

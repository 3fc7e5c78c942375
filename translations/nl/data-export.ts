import type {Translation} from '..';

export const dataExport: Translation['dataExport'] = {
  archive: {
    title: 'Exporteren',
    accountTitle: 'Je hele account',
    description:
      'Eén zipbestand met je gegevens als spreadsheets en al je bestanden.',
    noBoat:
      'Zodra je een boot hebt, kun je hier alle gegevens ervan exporteren.',
    spreadsheets: 'Spreadsheets (CSV)',
    files: 'Bestanden ({{size}})',
    fileGroups: {
      photo: 'Foto’s',
      receipt: 'Bonnen',
      document: 'Documenten (scans en pdf’s)',
    },
    hint: 'Beurten, tochten, uitgaven en herinneringen kun je weer in Hullkeep importeren.',
    create: 'Zipbestand maken',
    share: 'Zipbestand delen',
    readyTitle: 'Je export is klaar',
    readyMessage: 'Bewaar hem op een veilige plek of stuur hem door.',
    incompleteTitle_one: 'Klaar, maar {{count, number}} bestand ontbreekt',
    incompleteTitle_other: 'Klaar, maar {{count, number}} bestanden ontbreken',
    incompleteMessage:
      'Al je gegevens zitten erin, met een lijst van wat ontbreekt.',
    willDownload_one:
      '{{count, number}} bestand ({{size}}) staat nog niet op deze telefoon en wordt eerst gedownload.',
    willDownload_other:
      '{{count, number}} bestanden ({{size}}) staan nog niet op deze telefoon en worden eerst gedownload.',
    willOmit_one:
      '{{count, number}} bestand staat niet op deze telefoon en kan nu niet worden gedownload. De export vermeldt het als ontbrekend.',
    willOmit_other:
      '{{count, number}} bestanden staan niet op deze telefoon en kunnen nu niet worden gedownload. De export vermeldt ze als ontbrekend.',
  },
  serviceHistory: {
    title: 'Onderhoudshistorie',
    description:
      'Een pdf voor een koper, expert of verzekeraar: de boot, de motoren, de onderhoudsbeurten en wat er op de planning staat.',
    options: 'Ook opnemen',
    notes: 'Notities',
    notesHint: 'Wat je bij elke beurt hebt genoteerd.',
    costs: 'Kosten',
    costsHint: 'Per beurt, met jaartotalen.',
    receipts: 'Foto’s van bonnen',
    receiptsHint_one: '{{count, number}} foto, mogelijk met prijzen.',
    receiptsHint_other: '{{count, number}} foto’s, mogelijk met prijzen.',
    noReceiptsHint: 'Nog geen enkele beurt heeft een foto van een bon.',
    receiptLimit:
      'De pdf bevat hooguit de nieuwste {{limit, number}} foto’s van bonnen en vermeldt hoeveel er nog meer zijn. Met ‘Gegevens exporteren’ krijg je ze allemaal.',
    noServices:
      'Er zijn nog geen beurten vastgelegd, dus de pdf toont alleen de boot en de planning.',
    hint: 'Je kunt de pdf lezen voordat je hem deelt.',
    create: 'Pdf maken',
    share: 'Pdf delen',
    change: 'Wijzigen',
    coverPhoto: 'Omslagfoto',
    receiptName: 'Bon bij {{title}}',
    omitted_one: '{{count, number}} bestand staat niet in de pdf.',
    omitted_other: '{{count, number}} bestanden staan niet in de pdf.',
    showOmitted: 'Details',
    omittedTitle: 'Niet in de pdf',
    readyTitle: 'Je pdf is klaar',
    noPreview:
      'Hij kan hier niet worden getoond. Deel hem om hem in een andere app te openen.',
  },
  restoring:
    'Je gegevens worden nog op deze telefoon hersteld, dus er kan iets ontbreken.',
  progress: {
    stages: {
      preparing: 'Gegevens verzamelen',
      downloading: 'Bestanden downloaden',
      compressing: 'Zipbestand maken',
      resizing: 'Bonnen toevoegen',
      printing: 'Pagina’s opmaken',
    },
    hint: 'Je kunt dit scherm sluiten en Hullkeep intussen blijven gebruiken.',
    cancel: 'Export annuleren',
  },
  readyHint: 'Ga terug naar waar je de export startte om hem te delen.',
  failures: {
    diskFull:
      'De opslag van deze telefoon is te vol voor de export. Maak ruimte vrij en probeer het opnieuw.',
    unexpected:
      'De export is niet afgerond. Je gegevens zijn veilig. Probeer het opnieuw.',
  },
  omissionReasons: {
    notUploaded: 'Nog op het apparaat waarop het is toegevoegd',
    offline: 'Niet gedownload: je was offline',
    signedOut: 'Niet gedownload: je was uitgelogd',
    downloadFailed: 'Het downloaden is mislukt',
    unreadable: 'Het bestand kon niet worden gelezen',
    pdf: 'Een pdf kan niet in deze pdf worden opgenomen',
    overLimit: 'Meer afbeeldingen dan er in één pdf passen',
  },
  names: {
    boat: 'Boten',
    engine: 'Motoren',
    engineHoursReading: 'Urenstanden',
    reminder: 'Herinneringen',
    service: 'Onderhoudsbeurten',
    trip: 'Tochten',
    expense: 'Uitgaven',
    document: 'Documenten',
    photo: 'Foto’s',
    attachment: 'Bijlagen',
    receipt: 'Bonnen',
  },
  fileNames: {
    archive: '{{name}} export {{date}}',
    serviceHistory: '{{name}} onderhoudshistorie {{date}}',
    missingFiles: 'Ontbrekende bestanden',
    unknownBoat: 'Andere boot',
    photo: '{{date}} Foto',
    page: '{{title}} - pagina {{number}}',
  },
  missingFilesIntroduction:
    'Deze bestanden stonden niet op de telefoon toen deze export werd gemaakt en zitten er dus niet in.',
  columns: {
    archivedAt: 'Gearchiveerd',
    engine: 'Motor',
    firstReadingDate: 'Datum eerste urenstand',
    currentHours: 'Huidige draaiuren',
    meterReplacements: 'Vervangen urentellers',
    meterReplacement: '{{date}}: correctie {{hours, number}}\u00a0u',
    previousDocument: 'Vervangt',
    file: 'Bestand',
    owner: 'Hoort bij',
    originalName: 'Oorspronkelijke naam',
  },
  owners: {service: 'Beurt', expense: 'Uitgave', document: 'Document'},
  report: {
    date: 'Bijgewerkt tot {{date}}',
    footer: '{{name}} · Onderhoudshistorie · {{date}}',
    serviceCount: 'Beurten',
    firstService: 'Eerste beurt',
    lastService: 'Laatste beurt',
    totalCost: 'Totale kosten',
    power: 'Vermogen',
    readOn: 'afgelezen op {{date}}',
    meterReplaced: 'Urenteller vervangen op {{date}}.',
    presentMeter:
      'De uren in dit document zijn de totale draaiuren van de motor. De huidige teller staat op {{hours}}.',
    work: 'Werkzaamheden',
    kind: 'Soort',
    yearTotal: 'Totaal {{year}}',
    noServices: 'Voor deze boot zijn geen onderhoudsbeurten vastgelegd.',
    dueNext: 'Op de planning',
    job: 'Klus',
    dueHours: 'Bij urenstand',
    status: 'Status',
    nothingDue: 'Er zijn geen klussen gepland.',
    receiptsOnFile_one: '{{count, number}} bon aanwezig',
    receiptsOnFile_other: '{{count, number}} bonnen aanwezig',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} bon is een pdf-bestand en kan niet in dit document worden getoond.',
      pdf_other:
        '{{count, number}} bonnen zijn pdf-bestanden en kunnen niet in dit document worden getoond.',
      overLimit_one:
        '{{count, number}} oudere bon wordt niet getoond, omdat dit document hooguit {{imageLimit, number}} afbeeldingen van samen {{sizeLimit, number}} MB kan bevatten.',
      overLimit_other:
        '{{count, number}} oudere bonnen worden niet getoond, omdat dit document hooguit {{imageLimit, number}} afbeeldingen van samen {{sizeLimit, number}} MB kan bevatten.',
      unavailable_one:
        '{{count, number}} bon was niet beschikbaar toen dit document werd gemaakt.',
      unavailable_other:
        '{{count, number}} bonnen waren niet beschikbaar toen dit document werd gemaakt.',
    },
    askOwner:
      'Bonnen met de vermelding ‘aanwezig’ zijn bij de eigenaar op te vragen.',
    source: 'Gemaakt met Hullkeep op basis van de gegevens van de eigenaar.',
  },
};

import type {Translation} from '..';

export const dataExport: Translation['dataExport'] = {
  archive: {
    title: 'Export',
    accountTitle: 'Dein ganzes Konto',
    description:
      'Eine ZIP-Datei mit deinen Einträgen als Tabellen und all deinen Dateien.',
    noBoat:
      'Sobald du ein Boot hast, kannst du hier alle seine Einträge exportieren.',
    spreadsheets: 'Tabellen (CSV)',
    files: 'Dateien ({{size}})',
    fileGroups: {
      photo: 'Fotos',
      receipt: 'Belege',
      document: 'Dokumente (Scans und PDFs)',
    },
    hint: 'Services, Törns, Ausgaben und Erinnerungen lassen sich wieder in Hullkeep importieren.',
    create: 'ZIP-Datei erstellen',
    share: 'ZIP-Datei teilen',
    readyTitle: 'Dein Export ist fertig',
    readyMessage:
      'Speichere ihn an einem sicheren Ort oder schicke ihn weiter.',
    incompleteTitle_one: 'Fertig, aber {{count, number}} Datei fehlt',
    incompleteTitle_other: 'Fertig, aber {{count, number}} Dateien fehlen',
    incompleteMessage:
      'Alle deine Einträge sind enthalten, dazu eine Liste der fehlenden Dateien.',
    willDownload_one:
      '{{count, number}} Datei ({{size}}) ist noch nicht auf diesem Gerät und wird zuerst heruntergeladen.',
    willDownload_other:
      '{{count, number}} Dateien ({{size}}) sind noch nicht auf diesem Gerät und werden zuerst heruntergeladen.',
    willOmit_one:
      '{{count, number}} Datei ist nicht auf diesem Gerät und lässt sich gerade nicht herunterladen. Der Export führt sie als fehlend auf.',
    willOmit_other:
      '{{count, number}} Dateien sind nicht auf diesem Gerät und lassen sich gerade nicht herunterladen. Der Export führt sie als fehlend auf.',
  },
  serviceHistory: {
    title: 'Servicehistorie',
    description:
      'Ein PDF für Käufer, Gutachter oder Versicherer: das Boot, seine Motoren, alle Services und was als Nächstes fällig ist.',
    options: 'Zusätzlich aufnehmen',
    notes: 'Notizen',
    notesHint: 'Was du zu jedem Service notiert hast.',
    costs: 'Kosten',
    costsHint: 'Je Service, mit Jahressummen.',
    receipts: 'Belegfotos',
    receiptsHint_one: '{{count, number}} Foto, eventuell mit Preisen.',
    receiptsHint_other: '{{count, number}} Fotos, eventuell mit Preisen.',
    noReceiptsHint: 'Noch kein Service hat ein Belegfoto.',
    receiptLimit:
      'Das PDF enthält höchstens die neuesten {{limit, number}} Belegfotos und nennt die Zahl der übrigen. Mit „Einträge exportieren“ bekommst du alle.',
    noServices:
      'Es sind noch keine Services eingetragen. Das PDF zeigt daher nur das Boot und was fällig ist.',
    hint: 'Du kannst das PDF vor dem Teilen lesen.',
    create: 'PDF erstellen',
    share: 'PDF teilen',
    change: 'Ändern',
    coverPhoto: 'Titelbild',
    receiptName: 'Beleg zu {{title}}',
    omitted_one: '{{count, number}} Datei fehlt im PDF.',
    omitted_other: '{{count, number}} Dateien fehlen im PDF.',
    showOmitted: 'Details',
    omittedTitle: 'Nicht im PDF',
    readyTitle: 'Dein PDF ist fertig',
    noPreview:
      'Es lässt sich hier nicht anzeigen. Teile es, um es in einer anderen App zu öffnen.',
  },
  restoring:
    'Deine Einträge werden noch auf diesem Gerät wiederhergestellt. Es können also welche fehlen.',
  progress: {
    stages: {
      preparing: 'Einträge werden gesammelt',
      downloading: 'Dateien werden heruntergeladen',
      compressing: 'ZIP-Datei wird erstellt',
      resizing: 'Belege werden eingefügt',
      printing: 'Seiten werden erstellt',
    },
    hint: 'Du kannst diese Ansicht schließen und Hullkeep währenddessen weiter nutzen.',
    cancel: 'Export abbrechen',
  },
  readyHint: 'Geh zum Teilen dorthin zurück, wo du den Export gestartet hast.',
  failures: {
    diskFull:
      'Auf diesem Gerät ist zu wenig Platz für den Export. Gib Speicher frei und versuche es erneut.',
    unexpected:
      'Der Export wurde nicht abgeschlossen. Deine Einträge sind sicher. Versuche es erneut.',
  },
  omissionReasons: {
    notUploaded: 'Noch auf dem Gerät, auf dem sie hinzugefügt wurde',
    offline: 'Nicht heruntergeladen: Du warst offline',
    signedOut: 'Nicht heruntergeladen: Du warst abgemeldet',
    downloadFailed: 'Der Download ist fehlgeschlagen',
    unreadable: 'Die Datei ließ sich nicht lesen',
    pdf: 'Ein PDF lässt sich nicht in dieses PDF einfügen',
    overLimit: 'Mehr Bilder, als in ein PDF passen',
  },
  names: {
    boat: 'Boote',
    engine: 'Motoren',
    engineHoursReading: 'Zählerstände',
    reminder: 'Erinnerungen',
    service: 'Services',
    trip: 'Törns',
    expense: 'Ausgaben',
    document: 'Dokumente',
    photo: 'Fotos',
    attachment: 'Anhänge',
    receipt: 'Belege',
  },
  fileNames: {
    archive: '{{name}} Export {{date}}',
    serviceHistory: '{{name}} Servicehistorie {{date}}',
    missingFiles: 'Fehlende Dateien',
    unknownBoat: 'Anderes Boot',
    photo: '{{date}} Foto',
    page: '{{title}} - Seite {{number}}',
  },
  missingFilesIntroduction:
    'Diese Dateien waren beim Export nicht auf dem Gerät und sind daher nicht enthalten.',
  columns: {
    archivedAt: 'Archiviert',
    engine: 'Motor',
    firstReadingDate: 'Datum des ersten Zählerstands',
    currentHours: 'Aktuelle Betriebsstunden',
    meterReplacements: 'Zählertausch',
    meterReplacement: '{{date}}: Übertrag {{hours, number}}\u00a0h',
    previousDocument: 'Ersetzt',
    file: 'Datei',
    owner: 'Gehört zu',
    originalName: 'Ursprünglicher Name',
  },
  owners: {service: 'Service', expense: 'Ausgabe', document: 'Dokument'},
  report: {
    date: 'Stand: {{date}}',
    footer: '{{name}} · Servicehistorie · {{date}}',
    serviceCount: 'Services',
    firstService: 'Erster Service',
    lastService: 'Letzter Service',
    totalCost: 'Gesamtkosten',
    power: 'Leistung',
    readOn: 'abgelesen am {{date}}',
    meterReplaced: 'Betriebsstundenzähler am {{date}} getauscht.',
    presentMeter:
      'Die Stunden in diesem Dokument sind die Gesamtlaufzeit des Motors. Der jetzige Zähler zeigt {{hours}}.',
    work: 'Ausgeführte Arbeiten',
    kind: 'Art',
    yearTotal: 'Summe {{year}}',
    noServices: 'Für dieses Boot sind keine Services eingetragen.',
    dueNext: 'Als Nächstes fällig',
    job: 'Arbeit',
    dueHours: 'Fällig bei',
    status: 'Status',
    nothingDue: 'Es sind keine Arbeiten geplant.',
    receiptsOnFile_one: '{{count, number}} Beleg vorhanden',
    receiptsOnFile_other: '{{count, number}} Belege vorhanden',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} Beleg ist eine PDF-Datei und lässt sich in diesem Dokument nicht abbilden.',
      pdf_other:
        '{{count, number}} Belege sind PDF-Dateien und lassen sich in diesem Dokument nicht abbilden.',
      overLimit_one:
        '{{count, number}} älterer Beleg ist nicht abgebildet, weil dieses Dokument höchstens {{imageLimit, number}} Bilder mit zusammen {{sizeLimit, number}} MB fasst.',
      overLimit_other:
        '{{count, number}} ältere Belege sind nicht abgebildet, weil dieses Dokument höchstens {{imageLimit, number}} Bilder mit zusammen {{sizeLimit, number}} MB fasst.',
      unavailable_one:
        '{{count, number}} Beleg war beim Erstellen dieses Dokuments nicht verfügbar.',
      unavailable_other:
        '{{count, number}} Belege waren beim Erstellen dieses Dokuments nicht verfügbar.',
    },
    askOwner: 'Belege mit dem Vermerk „vorhanden“ sind beim Eigner erhältlich.',
    source: 'Mit Hullkeep aus den Einträgen des Eigners erstellt.',
  },
};

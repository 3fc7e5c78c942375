import type {Translation} from '..';

export const dataExport: Translation['dataExport'] = {
  archive: {
    title: 'Esporta',
    accountTitle: 'Tutto il tuo account',
    description:
      'Un unico ZIP con i tuoi dati in fogli di calcolo e tutti i tuoi file.',
    noBoat:
      'Quando avrai aggiunto una barca, da qui potrai esportare tutti i suoi dati.',
    spreadsheets: 'Fogli di calcolo (CSV)',
    files: 'File ({{size}})',
    fileGroups: {
      photo: 'Foto',
      receipt: 'Ricevute',
      document: 'Scansioni e PDF dei documenti',
    },
    hint: 'Interventi, uscite, spese e promemoria si possono reimportare in Hullkeep.',
    create: 'Crea ZIP',
    share: 'Condividi ZIP',
    readyTitle: 'L’esportazione è pronta',
    readyMessage: 'Salvala in un posto sicuro o inviala a qualcuno.',
    incompleteTitle_one: 'Pronta, ma manca {{count, number}} file',
    incompleteTitle_other: 'Pronta, ma mancano {{count, number}} file',
    incompleteMessage:
      'Contiene tutti i tuoi dati e l’elenco di ciò che manca.',
    willDownload_one:
      '{{count, number}} file ({{size}}) non è ancora su questo telefono e verrà prima scaricato.',
    willDownload_other:
      '{{count, number}} file ({{size}}) non sono ancora su questo telefono e verranno prima scaricati.',
    willOmit_one:
      '{{count, number}} file non è su questo telefono e ora non si può scaricare. L’esportazione lo indicherà come mancante.',
    willOmit_other:
      '{{count, number}} file non sono su questo telefono e ora non si possono scaricare. L’esportazione li indicherà come mancanti.',
  },
  serviceHistory: {
    title: 'Storico interventi',
    description:
      'Un PDF per un acquirente, un perito o l’assicurazione: la barca, i motori, gli interventi e le prossime scadenze.',
    options: 'Includi anche',
    notes: 'Note',
    notesHint: 'Quello che hai scritto su ogni intervento.',
    costs: 'Costi',
    costsHint: 'Per ogni intervento, con i totali annuali.',
    receipts: 'Immagini delle ricevute',
    receiptsHint_one:
      '{{count, number}} immagine, in cui possono comparire prezzi.',
    receiptsHint_other:
      '{{count, number}} immagini, in cui possono comparire prezzi.',
    noReceiptsHint: 'Nessun intervento ha ancora la foto di una ricevuta.',
    receiptLimit:
      'Il PDF contiene al massimo le {{limit, number}} immagini di ricevute più recenti e indica quante altre ce ne sono. Esporta i dati per averle tutte.',
    noServices:
      'Non ci sono ancora interventi registrati: il PDF mostra solo la barca e le scadenze.',
    hint: 'Puoi leggere il PDF prima di condividerlo.',
    create: 'Crea PDF',
    share: 'Condividi PDF',
    change: 'Modifica',
    coverPhoto: 'Foto di copertina',
    receiptName: 'Ricevuta per «{{title}}»',
    omitted_one: '{{count, number}} file non compare nel PDF.',
    omitted_other: '{{count, number}} file non compaiono nel PDF.',
    showOmitted: 'Dettagli',
    omittedTitle: 'Non inclusi nel PDF',
    readyTitle: 'Il PDF è pronto',
    noPreview:
      'Non è possibile mostrarlo qui. Condividilo per aprirlo in un’altra app.',
  },
  restoring:
    'Il ripristino dei dati su questo telefono è ancora in corso: alcuni potrebbero mancare.',
  progress: {
    stages: {
      preparing: 'Preparazione dei dati',
      downloading: 'Download dei file',
      compressing: 'Creazione dello ZIP',
      resizing: 'Aggiunta delle ricevute',
      printing: 'Impaginazione',
    },
    hint: 'Intanto puoi chiudere questa schermata e continuare a usare Hullkeep.',
    cancel: 'Annulla esportazione',
  },
  readyHint:
    'Per condividere il file, torna alla schermata in cui l’hai creato.',
  failures: {
    diskFull:
      'La memoria di questo telefono non basta per l’esportazione. Libera spazio e riprova.',
    unexpected:
      'L’esportazione non è stata completata. I tuoi dati sono al sicuro. Riprova.',
  },
  omissionReasons: {
    notUploaded: 'Ancora sul dispositivo di origine',
    offline: 'Non scaricato: eri offline',
    signedOut: 'Non scaricato: accesso non effettuato',
    downloadFailed: 'Download non riuscito',
    unreadable: 'Impossibile leggere il file',
    pdf: 'Non si può inserire un PDF in questo PDF',
    overLimit: 'Oltre il limite di immagini per PDF',
  },
  names: {
    boat: 'Barche',
    engine: 'Motori',
    engineHoursReading: 'Letture del contaore',
    reminder: 'Promemoria',
    service: 'Interventi',
    trip: 'Uscite',
    expense: 'Spese',
    document: 'Documenti',
    photo: 'Foto',
    attachment: 'Allegati',
    receipt: 'Ricevute',
  },
  fileNames: {
    archive: 'Esportazione {{name}} {{date}}',
    serviceHistory: 'Storico interventi {{name}} {{date}}',
    missingFiles: 'File mancanti',
    unknownBoat: 'Altra barca',
    photo: '{{date}} Foto',
    page: '{{title}} - pagina {{number}}',
  },
  missingFilesIntroduction:
    'Questi file non erano sul telefono al momento dell’esportazione, quindi non sono inclusi.',
  columns: {
    archivedAt: 'Archiviata il',
    engine: 'Motore',
    firstReadingDate: 'Data della prima lettura',
    currentHours: 'Ore attuali',
    meterReplacements: 'Sostituzioni del contaore',
    meterReplacement: '{{date}}: differenza di {{hours, number}} h',
    previousDocument: 'Rinnovo di',
    file: 'File',
    owner: 'Appartiene a',
    originalName: 'Nome originale',
  },
  owners: {service: 'Intervento', expense: 'Spesa', document: 'Documento'},
  report: {
    date: 'Aggiornato in data {{date}}',
    footer: '{{name}} · Storico interventi · {{date}}',
    serviceCount: 'Interventi registrati',
    firstService: 'Primo intervento',
    lastService: 'Ultimo intervento',
    totalCost: 'Costo totale',
    power: 'Potenza',
    readOn: 'lettura: {{date}}',
    meterReplaced: 'Contaore sostituito in data {{date}}.',
    presentMeter:
      'Le ore in questo documento sono quelle totali del motore. Il contaore attuale segna {{hours}}.',
    work: 'Lavori eseguiti',
    kind: 'Tipo',
    yearTotal: 'Totale {{year}}',
    noServices: 'Nessun intervento registrato per questa barca.',
    dueNext: 'Prossime scadenze',
    job: 'Lavoro',
    dueHours: 'Ore motore',
    status: 'Stato',
    nothingDue: 'Nessun lavoro previsto.',
    receiptsOnFile_one: '{{count, number}} ricevuta in archivio',
    receiptsOnFile_other: '{{count, number}} ricevute in archivio',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} ricevuta è in formato PDF e non può comparire in questo documento.',
      pdf_other:
        '{{count, number}} ricevute sono in formato PDF e non possono comparire in questo documento.',
      overLimit_one:
        '{{count, number}} ricevuta meno recente non compare, perché questo documento contiene al massimo {{imageLimit, number}} immagini o {{sizeLimit, number}} MB di immagini.',
      overLimit_other:
        '{{count, number}} ricevute meno recenti non compaiono, perché questo documento contiene al massimo {{imageLimit, number}} immagini o {{sizeLimit, number}} MB di immagini.',
      unavailable_one:
        '{{count, number}} ricevuta non era disponibile alla creazione di questo documento.',
      unavailable_other:
        '{{count, number}} ricevute non erano disponibili alla creazione di questo documento.',
    },
    askOwner:
      'Le ricevute indicate come «in archivio» si possono richiedere all’armatore.',
    source: 'Creato con Hullkeep dai dati dell’armatore.',
  },
};

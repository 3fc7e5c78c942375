import type {Translation} from '..';

export const files: Translation['files'] = {
  share: 'Condividi',
  shareFailed:
    'Impossibile condividere il file. La memoria di questo telefono potrebbe essere piena.',
  percentage: '{{value, number}}%',
  importing: 'Aggiunta in corso…',
  stillImporting:
    'L’aggiunta di un file è ancora in corso. Salva di nuovo tra un attimo.',
  openSettings: 'Apri Impostazioni',
  sizeKb: '{{value, number}} KB',
  sizeMb: '{{value, number}} MB',
  pdf: 'PDF',
  sources: {
    camera: 'Scatta una foto',
    library: 'Scegli dalla galleria',
    files: 'Scegli un file',
  },
  importErrors: {
    partial_one: '{{count, number}} file non è stato aggiunto.',
    partial_other: '{{count, number}} file non sono stati aggiunti.',
    cameraDenied:
      'Hullkeep non ha accesso alla fotocamera. Puoi consentirlo in Impostazioni.',
    cameraUnavailable: 'La fotocamera non è disponibile su questo dispositivo.',
    diskFull: 'La memoria di questo telefono è piena. Libera spazio e riprova.',
    empty: 'Questo file è vuoto.',
    tooLarge: 'Questo file supera il limite di {{limit, number}} MB.',
    undecodable:
      'L’immagine è danneggiata o questo telefono non ne legge il formato.',
    unreadable: 'Impossibile leggere il file. Se è nel cloud, prima scaricalo.',
    unsupportedImageType:
      'Come foto puoi aggiungere solo immagini JPEG, PNG e HEIC.',
    unsupportedType: 'Puoi aggiungere solo file PDF, JPEG, PNG e HEIC.',
  },
  upload: {
    queued: 'In attesa di invio',
    uploading: 'Invio in corso',
    failed: 'Invio non riuscito',
    retry: 'Riprova a inviare {{name}}',
  },
  uploadFailures: {
    connection: 'Invio non riuscito. Resta su questo telefono.',
    quotaExceeded: 'Senza backup: lo spazio del tuo account è esaurito.',
    tooLarge: 'Senza backup: il file è troppo grande per il server.',
    unreadable: 'Senza backup: il file non è più su questo telefono.',
    unsupportedType: 'Senza backup: il server non accetta questo tipo di file.',
  },
  receipts: {
    add: 'Aggiungi ricevuta',
    title: 'Ricevuta',
    numbered: 'Ricevuta {{number, number}}',
    remove: 'Rimuovi {{name}}',
  },
  viewer: {
    pageOf: 'Pagina {{number, number}} di {{total, number}}',
    fileOf: 'File {{number, number}} di {{total, number}}',
    previous: 'Precedente',
    next: 'Successivo',
    downloadAgain: 'Scarica di nuovo',
  },
  unavailable: {
    downloading: {
      title: 'Download in corso',
      message: 'Poi si aprirà anche senza connessione.',
    },
    offline: {
      title: 'Non ancora sul telefono',
      message: 'Il file verrà scaricato appena torni online.',
    },
    signedOut: {
      title: 'Non ancora sul telefono',
      message: 'Accedi di nuovo per scaricare il file.',
    },
    notUploaded: {
      title: 'Ancora sull’altro dispositivo',
      message:
        'Apri Hullkeep, con una connessione attiva, sul dispositivo da cui hai aggiunto il file: comparirà qui.',
    },
    connection: {
      title: 'Impossibile scaricare il file',
      message: 'Il server non ha risposto o è caduta la connessione.',
    },
    diskFull: {
      title: 'Impossibile scaricare il file',
      message:
        'La memoria di questo telefono è piena. Libera spazio e riprova.',
    },
    notFound: {
      title: 'Impossibile scaricare il file',
      message:
        'Non è nel backup. Apri Hullkeep, con una connessione attiva, sul dispositivo da cui l’hai aggiunto.',
    },
    unreadable: {
      title: 'Impossibile mostrare il file',
      message:
        'Potrebbe essere danneggiato o protetto da password. Condividilo per provare con un’altra app.',
    },
    deleted: {
      title: 'Non è più qui',
      message:
        'Questo elemento è stato eliminato, forse su un altro dispositivo.',
    },
  },
};

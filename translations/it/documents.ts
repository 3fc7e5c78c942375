import type {Translation} from '..';

export const documents: Translation['documents'] = {
  add: 'Aggiungi documento',
  search: 'Cerca documenti',
  types: {
    insurance: 'Assicurazione',
    registration: 'Immatricolazione',
    warranty: 'Garanzia',
    survey: 'Perizia',
    other: 'Altro',
  },
  status: {expiresSoon: 'In scadenza', expired: 'Scaduto'},
  validity: {
    noExpiry: 'senza scadenza',
    until: 'scadenza {{date}}',
    renewed: 'rinnovato',
  },
  totals: {
    documents_one: 'documento',
    documents_other: 'documenti',
    expired_one: 'scaduto',
    expired_other: 'scaduti',
    expiresSoon_one: 'in scadenza',
    expiresSoon_other: 'in scadenza',
  },
  noBoat:
    'Aggiungi una barca, poi tieni qui l’assicurazione e gli altri documenti.',
  empty: {
    title: 'Ancora nessun documento',
    message:
      'Tieni qui assicurazione, licenza di navigazione e garanzie. Si aprono anche senza campo.',
    action: 'Aggiungi il primo documento',
  },
  availability: {
    offlineComplete_one: 'Sei offline. Il tuo documento è su questo telefono.',
    offlineComplete_other:
      'Sei offline. I tuoi {{count, number}} documenti sono tutti su questo telefono.',
    offlineIncomplete_one:
      'Sei offline. {{count, number}} documento non è ancora su questo telefono.',
    offlineIncomplete_other:
      'Sei offline. {{count, number}} documenti non sono ancora su questo telefono.',
    incomplete_one:
      '{{count, number}} documento non è ancora su questo telefono.',
    incomplete_other:
      '{{count, number}} documenti non sono ancora su questo telefono.',
    missing: 'Non ancora sul telefono',
  },
  expiring: {
    title: 'Documenti da rinnovare',
    showAll: 'Vedi tutti ({{total, number}})',
  },
  renew: 'Rinnova',
  renewNamed: 'Rinnova {{title}}',
  viewer: {
    expiredAgo_one: 'Scaduto da {{count, number}} giorno.',
    expiredAgo_other: 'Scaduto da {{count, number}} giorni.',
    expiresToday: 'Scade oggi.',
    expiresIn_one: 'Scade tra {{count, number}} giorno.',
    expiresIn_other: 'Scade tra {{count, number}} giorni.',
    renewed: 'Questo documento è stato rinnovato.',
    openRenewal: 'Apri il nuovo',
  },
  form: {
    newTitle: 'Nuovo documento',
    editTitle: 'Modifica documento',
    renewTitle: 'Rinnova documento',
    renewHint:
      'Aggiungi il nuovo documento e controlla le date. Quello vecchio resta consultabile, senza avvisi.',
    type: 'Tipo',
    issueDate: 'Rilascio',
    expiryDate: 'Scadenza',
    expiryBeforeIssue: 'Scegli la data di rilascio o una successiva.',
    pagesRequired: 'Aggiungi un PDF, una foto o una scansione.',
  },
  pages: {
    hint: 'PDF, JPEG, PNG o HEIC, fino a {{limit, number}} MB ciascuno.',
    scan: 'Scansiona',
    library: 'Foto',
    files: 'PDF o file',
    numbered: 'Pagina {{number, number}}',
    remove: 'Rimuovi la pagina {{number, number}}',
    moveEarlier: 'Sposta la pagina {{number, number}} verso l’inizio',
    moveLater: 'Sposta la pagina {{number, number}} verso la fine',
    scanNextTitle: 'Pagina aggiunta',
    scanNextMessage: 'Il documento ha un’altra pagina?',
    scanNext: 'Scansiona la successiva',
  },
  deleteTitle: 'Eliminare «{{title}}»?',
  deleteMessage:
    'Il documento e le sue pagine saranno eliminati da tutti i tuoi dispositivi e dal backup.',
};

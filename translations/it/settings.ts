import type {Translation} from '..';

export const settings: Translation['settings'] = {
  title: 'Impostazioni',
  version: 'Hullkeep {{version}}',
  account: {
    title: 'Account',
    signedIn: 'Accesso effettuato',
    signedOut: 'Accesso non effettuato',
  },
  notifications: {
    title: 'Notifiche',
    maintenance: 'Promemoria di manutenzione',
    maintenanceDescription: 'Prima della scadenza e il giorno stesso',
    documents: 'Scadenza dei documenti',
    documentsDescription: '30 giorni prima e il giorno stesso',
  },
  units: {
    title: 'Unità e valuta',
    fuel: 'Carburante',
    length: 'Lunghezza',
    L: 'Litri',
    gal: 'Galloni USA',
    m: 'Metri',
    ft: 'Piedi',
    currency: 'Valuta predefinita',
    currencyHint:
      'Vale per le nuove voci e i riepiloghi. Le voci esistenti mantengono la loro valuta.',
  },
  data: {
    title: 'I tuoi dati',
    import: 'Importa foglio di calcolo',
    importDescription: 'Interventi, spese, uscite o promemoria',
    export: 'Esporta tutto',
    exportDescription: 'Fogli di calcolo, foto e documenti',
  },
  signOut: {
    action: 'Esci',
    title: 'Uscire dall’account?',
    message:
      'I tuoi dati restano su questo telefono, nascosti fino al prossimo accesso. Nel frattempo gli avvisi sono sospesi.',
    pendingMessage:
      'Alcune modifiche non sono ancora nel backup. Restano solo su questo telefono, nascoste fino al prossimo accesso. Nel frattempo gli avvisi sono sospesi.',
    failed:
      'Impossibile uscire dall’account. La memoria di questo telefono potrebbe essere piena.',
  },
  deleteAccount: {
    action: 'Elimina account',
    title: 'Eliminare il tuo account?',
    message:
      'Barche, dati, foto e documenti di {{email}} saranno tutti eliminati da questo telefono, dagli altri dispositivi e dal backup. L’operazione è irreversibile.',
    unreachable:
      'Per eliminare l’account serve una connessione. Controllala e riprova.',
    signInFirst: 'Accedi di nuovo prima di eliminare l’account.',
    failed: 'Impossibile completare l’eliminazione dell’account. Riprova.',
  },
};

import type {Translation} from '..';

export const recovery: Translation['recovery'] = {
  unreadable: {
    title: 'Impossibile aprire i tuoi dati',
    message:
      'Non è stato modificato né eliminato nulla. Riprova o, se succede ancora, riavvia il telefono.',
  },
  restore: {
    action: 'Ripristina dal backup',
    title: 'Ripristinare dal backup?',
    message:
      'Serve una connessione. Mancheranno le modifiche mai arrivate nel backup, ma la copia illeggibile resta su questo telefono.',
    confirm: 'Ripristina',
    failed:
      'Impossibile avviare il ripristino. La memoria di questo telefono potrebbe essere piena.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'I dati salvati sono al sicuro su questo telefono.',
    action: 'Torna alla Home',
  },
};

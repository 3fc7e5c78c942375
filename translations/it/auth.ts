import type {Translation} from '..';

export const auth: Translation['auth'] = {
  tagline:
    'Manutenzione, documenti, uscite e spese della tua barca, anche dove non c’è campo.',
  email: {
    label: 'Indirizzo e-mail',
    placeholder: 'nome@example.com',
    submit: 'Invia codice',
    explanation:
      'Niente password. Ti inviamo un codice di sei cifre via e-mail e, se non hai un account, lo creiamo noi.',
  },
  code: {
    prompt: 'Inserisci il codice inviato a',
    label: 'Codice di accesso',
    resendCountdown: 'Invia un nuovo codice tra {{time}}',
    resend: 'Invia un nuovo codice',
    resent: 'Ti abbiamo inviato un nuovo codice.',
    changeEmail: 'Usa un altro indirizzo e-mail',
  },
  errors: {
    invalidEmail: 'Inserisci un indirizzo come nome@example.com.',
    invalidCode:
      'Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.',
    rateLimited: 'Troppi tentativi per questo indirizzo. Riprova più tardi.',
    unreachable:
      'Hullkeep non è raggiungibile. Controlla la connessione e riprova.',
    storage:
      'Impossibile salvare l’accesso su questo telefono. Libera spazio e riprova.',
  },
  expired: {
    title: 'Accedi di nuovo',
    message:
      'I tuoi dati sono ancora su questo telefono. Il backup resta in pausa finché non accedi.',
    continueOffline: 'Continua offline',
    banner: 'Finché non accedi, le modifiche restano senza backup.',
    signIn: 'Accedi',
  },
  deleted: {
    title: 'Account eliminato',
    message:
      'I tuoi dati e i tuoi file sono stati eliminati da questo telefono e dal backup.',
  },
  earlierRecords: {
    title: 'Conservare i dati su questo telefono?',
    message:
      'Su questo telefono ci sono i dati di un account precedente con lo stesso indirizzo. Conservali per aggiungerli a questo account, oppure cancellali per sempre.',
    keep: 'Conserva',
    erase: 'Cancella',
  },
};

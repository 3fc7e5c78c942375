import type {Translation} from '..';

export const trips: Translation['trips'] = {
  add: 'Registra uscita',
  addFirst: 'Registra la prima uscita',
  search: 'Cerca uscite',
  autoLogging: 'Registrazione GPS automatica: in arrivo',
  emptyTitle: 'Ancora nessuna uscita',
  emptyMessage:
    'Registra le tue mete, il carburante consumato e le ore motore.',
  noBoatMessage: 'Aggiungi una barca per iniziare il suo diario di bordo.',
  spokenRoute: 'Da {{fromName}} a {{toName}}',
  runHours: '{{hours}} a motore',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    daysAndHours: '{{days}} g {{hours}} h',
  },
  totals: {
    trips_one: 'uscita',
    trips_other: 'uscite',
    fuel: 'di carburante',
    perEngineHour: 'per ora motore',
  },
  fields: {
    fromName: 'Da',
    startAt: 'Partenza',
    toName: 'A',
    endAt: 'Arrivo',
    fuelUsed: 'Consumo',
    fuelUnit: 'Unità del carburante',
    fuelCost: 'Costo carburante',
  },
  form: {
    newTitle: 'Registra uscita',
    editTitle: 'Modifica uscita',
    fromPlaceholder: 'Porto o rada',
    hoursPlaceholder: 'Contaore all’arrivo',
    fromRequired: 'Inserisci il luogo di partenza.',
    endBeforeStart: 'L’arrivo non può precedere la partenza.',
    saved: 'Uscita salvata',
    delete: 'Elimina uscita',
    deleteTitle: 'Eliminare questa uscita?',
    deleteMessage: 'L’uscita e le relative ore motore saranno eliminate.',
  },
  position: {
    use: 'Usa posizione attuale',
    locating: 'Ricerca della posizione…',
    openSettings: 'Apri Impostazioni',
    startPosition: {
      use: 'Usa posizione attuale per la partenza',
      clear: 'Cancella la posizione di partenza',
    },
    endPosition: {
      use: 'Usa posizione attuale per l’arrivo',
      clear: 'Cancella la posizione di arrivo',
    },
    north: '{{angle}} N',
    south: '{{angle}} S',
    east: '{{angle}} E',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep non ha accesso alla tua posizione. Consentilo in Impostazioni, oppure salva l’uscita senza posizione.',
      disabled:
        'La localizzazione è disattivata su questo telefono. Attivala e riprova, oppure salva l’uscita senza posizione.',
      timeout:
        'La ricerca della posizione ha richiesto troppo tempo. Riprova in coperta, a cielo aperto.',
      unavailable:
        'Al momento il telefono non trova la posizione. Riprova, oppure salva l’uscita senza posizione.',
    },
  },
};

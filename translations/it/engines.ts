import type {Translation} from '..';

export const engines: Translation['engines'] = {
  title: 'Motori',
  add: 'Aggiungi motore',
  addHint: 'Segui le ore e fai i tagliandi in tempo.',
  unnamed: 'Motore',
  horsepower: '{{horsepower, number}} CV',
  fields: {
    position: 'Posizione',
    make: 'Marca',
    model: 'Modello',
    serialNo: 'Matricola',
    horsepower: 'Potenza (CV)',
    fuelType: 'Alimentazione',
  },
  fuelTypes: {
    diesel: 'Diesel',
    petrol: 'Benzina',
    electric: 'Elettrico',
    other: 'Altro',
  },
  form: {
    newTitle: 'Nuovo motore',
    editTitle: 'Modifica motore',
    makeExample: 'es. Yanmar',
    modelExample: 'es. 3YM30',
    positionExample: 'es. Dritta',
    hoursHint: 'Quelle che segna oggi il contaore.',
    duplicateName:
      'Assegna a ogni motore una posizione diversa, come Sinistra o Dritta.',
  },
  hoursField: {
    label: 'Ore motore',
    previousReading: 'Lettura precedente: {{hours}} ({{date}})',
    lowerThanRecorded: 'Ore inferiori a quelle registrate ({{hours}})',
    useNewMeter: 'Inserisci le ore che segna il nuovo contaore.',
    lifetimeTotal: '{{hours}} in totale, con quelle del vecchio contaore',
  },
  validation: {
    hoursRequired: 'Inserisci le ore che segna il contaore.',
    futureDate: 'Scegli oggi o una data precedente.',
    beforePreviousMeter:
      'Scegli una data successiva al montaggio del contaore precedente.',
  },
  update: {
    title: 'Aggiorna ore',
    shortAction: 'Aggiorna',
    placeholder: 'Ore sul contaore',
    blankHint: 'Salta i motori di cui non hai letto le ore.',
    saved_one: '{{count, number}} lettura salvata',
    saved_other: '{{count, number}} letture salvate',
  },
  readingAge: {
    today: 'Lettura di oggi',
    yesterday: 'Lettura di ieri',
    daysAgo_one: 'Lettura di {{count, number}} giorno fa',
    daysAgo_other: 'Lettura di {{count, number}} giorni fa',
  },
  readings: {
    title: 'Letture',
    latest: 'Ultime letture',
    showAll_one: 'Vedi {{count, number}} lettura',
    showAll_other: 'Vedi tutte le {{count, number}} letture',
    total_one: 'lettura',
    total_other: 'letture',
    hint: 'La lettura più alta determina le ore del motore. Toccane una per correggerla.',
    highestIsNotLatest:
      'Questa lettura determina le ore, ma una successiva è più bassa. Tocca quella errata per correggerla.',
    meterValue: '{{hours}} sul nuovo contaore',
    sources: {
      engine: 'Prima lettura',
      engineHoursReading: 'Lettura',
      service: 'Intervento',
      trip: 'Uscita',
    },
    editTitle: 'Correggi lettura',
    delete: 'Elimina lettura',
    deleteTitle: 'Eliminare questa lettura?',
    deleteMessage:
      'La più alta tra le letture rimaste determinerà le ore del motore.',
  },
  meter: {
    title: 'Contaore sostituito',
    description: 'Riporta le ore su un nuovo contaore.',
    date: 'Data di sostituzione',
    oldMeterHours: 'Ultima lettura del vecchio contaore',
    oldMeterHint: 'Se si era fermato, aggiungi le ore non contate.',
    newMeterHours: 'Prima lettura del nuovo contaore',
    explanation:
      'Da questa data inserisci le ore che segna il nuovo contaore. Hullkeep somma quelle del vecchio, così i promemoria restano corretti.',
    hoursAdded: 'Nuovo contaore: si sommano {{hours}}',
    hoursSubtracted: 'Nuovo contaore: si sottraggono {{hours}}',
    undo: 'Rimuovi',
    undoTitle: 'Rimuovere questa sostituzione del contaore?',
    undoMessage:
      'Le letture successive alla sostituzione ({{date}}) tornano al valore del contaore. Quelle di quel giorno non cambiano: ricordati di controllarle.',
  },
  deletion: {
    action: 'Elimina motore',
    title: 'Eliminare «{{name}}»?',
    message:
      'Le letture del contaore saranno eliminate. Restano gli interventi, le uscite e i promemoria con una data di scadenza.',
    reminders_one:
      'Sarà eliminato anche questo promemoria, che scade solo in base alle ore:\n{{titles}}',
    reminders_other:
      'Saranno eliminati anche questi promemoria, che scadono solo in base alle ore:\n{{titles}}',
  },
  missing: {
    title: 'Motore eliminato',
    message: 'Questo motore non è più tra i tuoi dati.',
  },
};

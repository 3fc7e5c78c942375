import type {Translation} from '..';

export const engines: Translation['engines'] = {
  title: 'Motoren',
  add: 'Motor toevoegen',
  addHint: 'Houd draaiuren en onderhoud bij.',
  unnamed: 'Motor',
  horsepower: '{{horsepower, number}} pk',
  fields: {
    position: 'Positie',
    make: 'Merk',
    model: 'Model',
    serialNo: 'Serienummer',
    horsepower: 'Vermogen (pk)',
    fuelType: 'Brandstof',
  },
  fuelTypes: {
    diesel: 'Diesel',
    petrol: 'Benzine',
    electric: 'Elektrisch',
    other: 'Overig',
  },
  form: {
    newTitle: 'Nieuwe motor',
    editTitle: 'Bewerk motor',
    makeExample: 'bijv. Yanmar',
    modelExample: 'bijv. 3YM30',
    positionExample: 'bijv. Stuurboord',
    hoursHint: 'Wat de urenteller vandaag aangeeft.',
    duplicateName:
      'Geef elke motor een eigen positie, zoals Bakboord of Stuurboord.',
  },
  hoursField: {
    label: 'Draaiuren',
    previousReading: 'Vorige stand: {{hours}} op {{date}}',
    lowerThanRecorded: 'Minder uren dan vastgelegd ({{hours}})',
    useNewMeter: 'Voer de stand van de nieuwe teller in.',
    lifetimeTotal: '{{hours}} in totaal, met de uren van de oude teller',
  },
  validation: {
    hoursRequired: 'Voer de urenstand in.',
    futureDate: 'Kies vandaag of een eerdere datum.',
    beforePreviousMeter: 'Kies een datum na de inbouw van de vorige teller.',
  },
  update: {
    title: 'Uren bijwerken',
    shortAction: 'Bijwerken',
    placeholder: 'Stand van de urenteller',
    blankHint: 'Sla motoren over die je niet hebt afgelezen.',
    saved_one: '{{count, number}} urenstand opgeslagen',
    saved_other: '{{count, number}} urenstanden opgeslagen',
  },
  readingAge: {
    today: 'Stand van vandaag',
    yesterday: 'Stand van gisteren',
    daysAgo_one: 'Stand {{count, number}} dag geleden',
    daysAgo_other: 'Stand {{count, number}} dagen geleden',
  },
  readings: {
    title: 'Urenstanden',
    latest: 'Laatste urenstanden',
    showAll_one: '{{count, number}} urenstand tonen',
    showAll_other: 'Alle {{count, number}} urenstanden tonen',
    total_one: 'urenstand',
    total_other: 'urenstanden',
    hint: 'De hoogste stand bepaalt de draaiuren. Tik op een stand om die te corrigeren.',
    highestIsNotLatest:
      'Deze stand bepaalt de draaiuren, maar een latere is lager. Tik op de onjuiste stand om die te corrigeren.',
    meterValue: '{{hours}} op de nieuwe teller',
    sources: {
      engine: 'Eerste urenstand',
      engineHoursReading: 'Urenstand',
      service: 'Beurt',
      trip: 'Tocht',
    },
    editTitle: 'Stand corrigeren',
    delete: 'Urenstand verwijderen',
    deleteTitle: 'Deze urenstand verwijderen?',
    deleteMessage: 'De hoogste overgebleven stand bepaalt dan de draaiuren.',
  },
  meter: {
    title: 'Teller vervangen',
    description: 'Neem de uren mee naar een nieuwe teller.',
    date: 'Vervangen op',
    oldMeterHours: 'Eindstand oude teller',
    oldMeterHint: 'Stond hij stil? Tel de gemiste uren er dan bij op.',
    newMeterHours: 'Beginstand nieuwe teller',
    explanation:
      'Voer vanaf deze datum de uren in zoals de nieuwe teller ze aangeeft. Hullkeep telt de uren van de oude teller erbij op, zodat je herinneringen blijven kloppen.',
    hoursAdded: 'Nieuwe teller: er komt {{hours}} bij',
    hoursSubtracted: 'Nieuwe teller: er gaat {{hours}} af',
    undo: 'Terugdraaien',
    undoTitle: 'Vervanging van de teller terugdraaien?',
    undoMessage:
      'Standen na {{date}} gaan terug naar wat de teller aangaf. De standen van die dag blijven gelijk, dus controleer ze daarna.',
  },
  deletion: {
    action: 'Motor verwijderen',
    title: '‘{{name}}’ verwijderen?',
    message:
      'De urenstanden worden verwijderd. Beurten, tochten en herinneringen met een vervaldatum blijven bewaard.',
    reminders_one:
      'Deze herinnering werkt alleen op draaiuren en wordt ook verwijderd:\n{{titles}}',
    reminders_other:
      'Deze herinneringen werken alleen op draaiuren en worden ook verwijderd:\n{{titles}}',
  },
  missing: {
    title: 'Motor verwijderd',
    message: 'Deze motor staat niet meer in je gegevens.',
  },
};

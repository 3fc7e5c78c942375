import type {Translation} from '..';

export const engines: Translation['engines'] = {
  title: 'Motoren',
  add: 'Motor hinzufügen',
  addHint: 'Stunden erfassen und rechtzeitig warten.',
  unnamed: 'Motor',
  horsepower: '{{horsepower, number}} PS',
  fields: {
    position: 'Position',
    make: 'Hersteller',
    model: 'Modell',
    serialNo: 'Seriennummer',
    horsepower: 'Leistung (PS)',
    fuelType: 'Kraftstoff',
  },
  fuelTypes: {
    diesel: 'Diesel',
    petrol: 'Benzin',
    electric: 'Elektro',
    other: 'Andere',
  },
  form: {
    newTitle: 'Neuer Motor',
    editTitle: 'Motor ändern',
    makeExample: 'z. B. Yanmar',
    modelExample: 'z. B. 3YM30',
    positionExample: 'z. B. Steuerbord',
    hoursHint: 'Der heutige Stand des Zählers.',
    duplicateName:
      'Gib jedem Motor eine eigene Position, etwa Backbord oder Steuerbord.',
  },
  hoursField: {
    label: 'Betriebsstunden',
    previousReading: 'Letzter Stand: {{hours}} am {{date}}',
    lowerThanRecorded: 'Weniger Stunden als bisher erfasst ({{hours}})',
    useNewMeter: 'Gib den Stand des neuen Zählers ein.',
    lifetimeTotal: 'Insgesamt {{hours}}, mit den Stunden des alten Zählers',
  },
  validation: {
    hoursRequired: 'Gib den Zählerstand ein.',
    futureDate: 'Wähle heute oder ein früheres Datum.',
    beforePreviousMeter: 'Wähle ein Datum nach dem Einbau des vorigen Zählers.',
  },
  update: {
    title: 'Stunden eintragen',
    shortAction: 'Eintragen',
    placeholder: 'Zählerstand',
    blankHint: 'Lass Motoren aus, die du nicht abgelesen hast.',
    saved_one: '{{count, number}} Zählerstand gespeichert',
    saved_other: '{{count, number}} Zählerstände gespeichert',
  },
  readingAge: {
    today: 'Stand von heute',
    yesterday: 'Stand von gestern',
    daysAgo_one: 'Stand vor {{count, number}} Tag',
    daysAgo_other: 'Stand vor {{count, number}} Tagen',
  },
  readings: {
    title: 'Zählerstände',
    latest: 'Letzte Zählerstände',
    showAll_one: '{{count, number}} Zählerstand anzeigen',
    showAll_other: 'Alle {{count, number}} Zählerstände anzeigen',
    total_one: 'Zählerstand',
    total_other: 'Zählerstände',
    hint: 'Der höchste Stand bestimmt die Betriebsstunden. Tippe auf einen Stand, um ihn zu korrigieren.',
    highestIsNotLatest:
      'Dieser Stand bestimmt die Betriebsstunden, aber ein späterer ist niedriger. Tippe auf den falschen, um ihn zu korrigieren.',
    meterValue: '{{hours}} auf dem neuen Zähler',
    sources: {
      engine: 'Erster Zählerstand',
      engineHoursReading: 'Zählerstand',
      service: 'Service',
      trip: 'Törn',
    },
    editTitle: 'Stand korrigieren',
    delete: 'Zählerstand löschen',
    deleteTitle: 'Diesen Zählerstand löschen?',
    deleteMessage:
      'Danach bestimmt der höchste verbleibende Stand die Betriebsstunden.',
  },
  meter: {
    title: 'Zähler getauscht',
    description: 'Stunden auf einen neuen Zähler übertragen.',
    date: 'Getauscht am',
    oldMeterHours: 'Endstand des alten Zählers',
    oldMeterHint:
      'Falls er stehen geblieben ist, rechne die fehlenden Stunden dazu.',
    newMeterHours: 'Anfangsstand des neuen Zählers',
    explanation:
      'Gib die Stunden ab diesem Datum so ein, wie der neue Zähler sie zeigt. Hullkeep addiert die Stunden des alten Zählers, damit deine Erinnerungen weiter stimmen.',
    hoursAdded: 'Neuer Zähler: {{hours}} werden addiert',
    hoursSubtracted: 'Neuer Zähler: {{hours}} werden abgezogen',
    undo: 'Rückgängig',
    undoTitle: 'Zählertausch rückgängig machen?',
    undoMessage:
      'Stände nach dem {{date}} werden auf den abgelesenen Wert zurückgesetzt. Die Stände dieses Tages bleiben unverändert. Prüfe sie anschließend.',
  },
  deletion: {
    action: 'Motor löschen',
    title: '„{{name}}“ löschen?',
    message:
      'Seine Zählerstände werden gelöscht. Services, Törns und Erinnerungen mit Fälligkeitsdatum bleiben erhalten.',
    reminders_one:
      'Diese Erinnerung richtet sich nur nach Betriebsstunden und wird ebenfalls gelöscht:\n{{titles}}',
    reminders_other:
      'Diese Erinnerungen richten sich nur nach Betriebsstunden und werden ebenfalls gelöscht:\n{{titles}}',
  },
  missing: {
    title: 'Motor gelöscht',
    message: 'Diesen Motor gibt es in deinen Einträgen nicht mehr.',
  },
};

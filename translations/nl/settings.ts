import type {Translation} from '..';

export const settings: Translation['settings'] = {
  title: 'Instellingen',
  version: 'Hullkeep {{version}}',
  account: {title: 'Account', signedIn: 'Ingelogd', signedOut: 'Uitgelogd'},
  notifications: {
    title: 'Meldingen',
    maintenance: 'Gepland onderhoud',
    maintenanceDescription: 'Voor de vervaldatum en op de dag zelf',
    documents: 'Documenten die verlopen',
    documentsDescription: '30 dagen vooraf en op de dag zelf',
  },
  units: {
    title: 'Eenheden en valuta',
    fuel: 'Brandstof',
    length: 'Lengte',
    L: 'Liters',
    gal: 'US-gallons',
    m: 'Meters',
    ft: 'Voet',
    currency: 'Standaardvaluta',
    currencyHint:
      'Voor nieuwe invoer en overzichten. Bestaande bedragen houden hun valuta.',
  },
  data: {
    title: 'Je gegevens',
    import: 'Spreadsheet importeren',
    importDescription: 'Beurten, uitgaven, tochten of herinneringen',
    export: 'Alles exporteren',
    exportDescription: 'Spreadsheets, foto’s en documenten',
  },
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen?',
    message:
      'Je gegevens blijven op deze telefoon, verborgen tot je weer inlogt. Tot die tijd krijg je geen meldingen.',
    pendingMessage:
      'Sommige wijzigingen staan nog niet in je back-up. Ze blijven alleen op deze telefoon, verborgen tot je weer inlogt. Tot die tijd krijg je geen meldingen.',
    failed:
      'Uitloggen is niet gelukt. Misschien is de opslag van deze telefoon vol.',
  },
  deleteAccount: {
    action: 'Account verwijderen',
    title: 'Je account verwijderen?',
    message:
      'Hiermee verwijder je alle boten, gegevens, foto’s en documenten van {{email}} van deze telefoon, van je andere apparaten en uit de back-up. Dit kan niet ongedaan worden gemaakt.',
    unreachable:
      'Om je account te verwijderen heb je verbinding nodig. Controleer die en probeer het opnieuw.',
    signInFirst: 'Log opnieuw in voordat je je account verwijdert.',
    failed:
      'Je account kon niet helemaal worden verwijderd. Probeer het opnieuw.',
  },
};

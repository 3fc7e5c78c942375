import type {Translation} from '..';

export const files: Translation['files'] = {
  share: 'Delen',
  shareFailed:
    'Dit bestand kon niet worden gedeeld. Misschien is de opslag van deze telefoon vol.',
  percentage: '{{value, number}}%',
  importing: 'Bezig met toevoegen…',
  stillImporting:
    'Er wordt nog een bestand toegevoegd. Sla zo meteen opnieuw op.',
  openSettings: 'Instellingen',
  sizeKb: '{{value, number}} kB',
  sizeMb: '{{value, number}} MB',
  pdf: 'PDF',
  sources: {
    camera: 'Foto maken',
    library: 'Kiezen uit foto’s',
    files: 'Bestand kiezen',
  },
  importErrors: {
    partial_one: '{{count, number}} bestand is niet toegevoegd.',
    partial_other: '{{count, number}} bestanden zijn niet toegevoegd.',
    cameraDenied:
      'Hullkeep mag de camera niet gebruiken. Je kunt dit toestaan in Instellingen.',
    cameraUnavailable: 'De camera is niet beschikbaar op dit apparaat.',
    diskFull:
      'De opslag van deze telefoon is vol. Maak ruimte vrij en probeer het opnieuw.',
    empty: 'Dit bestand is leeg.',
    tooLarge: 'Dit bestand is groter dan de limiet van {{limit, number}} MB.',
    undecodable:
      'Deze afbeelding is beschadigd, of deze telefoon kan het bestandstype niet lezen.',
    unreadable:
      'Dit bestand kon niet worden gelezen. Staat het in de cloud? Download het dan eerst.',
    unsupportedImageType:
      'Je kunt alleen JPEG-, PNG- en HEIC-afbeeldingen als foto toevoegen.',
    unsupportedType:
      'Je kunt alleen pdf-, JPEG-, PNG- en HEIC-bestanden toevoegen.',
  },
  upload: {
    queued: 'Wacht op upload',
    uploading: 'Bezig met uploaden',
    failed: 'Upload mislukt',
    retry: '{{name}} opnieuw uploaden',
  },
  uploadFailures: {
    connection: 'Upload mislukt. Staat nog op deze telefoon.',
    quotaExceeded: 'Geen back-up: de opslag van je account is vol.',
    tooLarge: 'Geen back-up: het bestand is te groot voor de server.',
    unreadable: 'Geen back-up: het bestand staat niet meer op deze telefoon.',
    unsupportedType:
      'Geen back-up: de server accepteert dit bestandstype niet.',
  },
  receipts: {
    add: 'Bon toevoegen',
    title: 'Bon',
    numbered: 'Bon {{number, number}}',
    remove: '{{name}} verwijderen',
  },
  viewer: {
    pageOf: 'Pagina {{number, number}} van {{total, number}}',
    fileOf: 'Bestand {{number, number}} van {{total, number}}',
    previous: 'Vorige',
    next: 'Volgende',
    downloadAgain: 'Opnieuw downloaden',
  },
  unavailable: {
    downloading: {
      title: 'Bezig met downloaden',
      message: 'Daarna open je het bestand ook zonder verbinding.',
    },
    offline: {
      title: 'Nog niet op deze telefoon',
      message: 'Het bestand wordt gedownload zodra je weer online bent.',
    },
    signedOut: {
      title: 'Nog niet op deze telefoon',
      message: 'Log opnieuw in om het bestand te downloaden.',
    },
    notUploaded: {
      title: 'Nog op je andere apparaat',
      message:
        'Open Hullkeep met verbinding op het apparaat waarop dit bestand is toegevoegd. Dan verschijnt het hier.',
    },
    connection: {
      title: 'Downloaden mislukt',
      message: 'De server reageerde niet, of de verbinding is verbroken.',
    },
    diskFull: {
      title: 'Downloaden mislukt',
      message:
        'De opslag van deze telefoon is vol. Maak ruimte vrij en probeer het opnieuw.',
    },
    notFound: {
      title: 'Downloaden mislukt',
      message:
        'Het bestand staat niet in je back-up. Open Hullkeep met verbinding op het apparaat waarop het is toegevoegd.',
    },
    unreadable: {
      title: 'Kan dit bestand niet tonen',
      message:
        'Misschien is het beschadigd of beveiligd met een wachtwoord. Deel het om een andere app te proberen.',
    },
    deleted: {
      title: 'Niet meer aanwezig',
      message: 'Dit is verwijderd, misschien op een ander apparaat.',
    },
  },
};

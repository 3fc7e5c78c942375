import type {Translation} from '..';

export const recovery: Translation['recovery'] = {
  unreadable: {
    title: 'Je gegevens konden niet worden geopend',
    message:
      'Er is niets gewijzigd of verwijderd. Probeer het opnieuw, of herstart de telefoon als dit blijft gebeuren.',
  },
  restore: {
    action: 'Herstellen uit back-up',
    title: 'Herstellen uit je back-up?',
    message:
      'Je hebt verbinding nodig. Wijzigingen zonder back-up ontbreken straks, maar de onleesbare kopie blijft op deze telefoon.',
    confirm: 'Herstellen',
    failed:
      'Het herstellen kon niet worden gestart. Misschien is de opslag van deze telefoon vol.',
  },
  crash: {
    title: 'Er is iets misgegaan',
    message: 'Je opgeslagen gegevens staan veilig op deze telefoon.',
    action: 'Terug naar Start',
  },
};

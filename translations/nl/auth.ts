import type {Translation} from '..';

export const auth: Translation['auth'] = {
  tagline:
    'Onderhoud, papieren, tochten en kosten van je boot, ook zonder bereik.',
  email: {
    label: 'E-mailadres',
    placeholder: 'naam@example.com',
    submit: 'Code versturen',
    explanation:
      'Geen wachtwoord nodig. We mailen je een code van zes cijfers en maken een account aan als je nieuw bent.',
  },
  code: {
    prompt: 'Voer de code in die we hebben gestuurd naar',
    label: 'Inlogcode',
    resendCountdown: 'Nieuwe code mogelijk over {{time}}',
    resend: 'Nieuwe code versturen',
    resent: 'We hebben een nieuwe code gestuurd.',
    changeEmail: 'Ander e-mailadres gebruiken',
  },
  errors: {
    invalidEmail: 'Voer een e-mailadres in, zoals naam@example.com.',
    invalidCode:
      'Deze code is onjuist of verlopen. Controleer hem of vraag een nieuwe aan.',
    rateLimited: 'Te veel pogingen met dit adres. Probeer het later opnieuw.',
    unreachable:
      'Hullkeep is niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
    storage:
      'Je inloggegevens konden niet op deze telefoon worden opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  },
  expired: {
    title: 'Log opnieuw in',
    message:
      'Je gegevens staan nog op deze telefoon. De back-up is gepauzeerd tot je inlogt.',
    continueOffline: 'Offline doorgaan',
    banner: 'Je bent uitgelogd, dus wijzigingen komen niet in je back-up.',
    signIn: 'Inloggen',
  },
  deleted: {
    title: 'Account verwijderd',
    message:
      'Je gegevens en bestanden zijn van deze telefoon en uit de back-up verwijderd.',
  },
  earlierRecords: {
    title: 'Gegevens op deze telefoon bewaren?',
    message:
      'Op deze telefoon staan gegevens van een eerder account met hetzelfde adres. Bewaar ze om ze aan dit account toe te voegen, of wis ze voorgoed.',
    keep: 'Bewaren',
    erase: 'Wissen',
  },
};

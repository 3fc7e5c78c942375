import type {Translation} from '..';

export const auth: Translation['auth'] = {
  tagline:
    'Wartung, Papiere, Törns und Kosten deines Boots – auch ohne Empfang.',
  email: {
    label: 'E-Mail-Adresse',
    placeholder: 'name@example.com',
    submit: 'Code senden',
    explanation:
      'Du brauchst kein Passwort. Wir mailen dir einen sechsstelligen Code und legen dein Konto an, falls du neu bist.',
  },
  code: {
    prompt: 'Dein Code ging per E-Mail an',
    label: 'Anmeldecode',
    resendCountdown: 'Neuer Code in {{time}} möglich',
    resend: 'Neuen Code senden',
    resent: 'Wir haben dir einen neuen Code geschickt.',
    changeEmail: 'Andere E-Mail-Adresse nutzen',
  },
  errors: {
    invalidEmail: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    invalidCode:
      'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    rateLimited:
      'Zu viele Versuche mit dieser Adresse. Versuche es später erneut.',
    unreachable:
      'Hullkeep ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    storage:
      'Die Anmeldung ließ sich auf diesem Gerät nicht speichern. Gib Speicher frei und versuche es erneut.',
  },
  expired: {
    title: 'Bitte melde dich erneut an',
    message:
      'Deine Einträge sind noch auf diesem Gerät. Das Backup pausiert, bis du dich anmeldest.',
    continueOffline: 'Offline fortfahren',
    banner: 'Du bist abgemeldet. Änderungen werden nicht gesichert.',
    signIn: 'Anmelden',
  },
  deleted: {
    title: 'Konto gelöscht',
    message:
      'Deine Einträge und Dateien wurden von diesem Gerät und aus dem Backup gelöscht.',
  },
  earlierRecords: {
    title: 'Einträge auf diesem Gerät behalten?',
    message:
      'Auf diesem Gerät liegen Einträge eines früheren Kontos mit derselben Adresse. Du kannst sie in dieses Konto übernehmen oder endgültig löschen.',
    keep: 'Behalten',
    erase: 'Löschen',
  },
};

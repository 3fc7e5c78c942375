import type {Translation} from '..';

export const recovery: Translation['recovery'] = {
  unreadable: {
    title: 'Deine Einträge ließen sich nicht öffnen',
    message:
      'Es wurde nichts geändert oder gelöscht. Versuche es erneut oder starte das Gerät neu, falls es wieder passiert.',
  },
  restore: {
    action: 'Aus Backup wiederherstellen',
    title: 'Aus deinem Backup wiederherstellen?',
    message:
      'Dafür brauchst du eine Verbindung. Nie gesicherte Änderungen werden fehlen, aber die unlesbare Kopie bleibt auf diesem Gerät.',
    confirm: 'Wiederherstellen',
    failed:
      'Die Wiederherstellung ließ sich nicht starten. Vielleicht ist auf diesem Gerät kein Platz mehr.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Einträge sind auf diesem Gerät sicher.',
    action: 'Zur Startseite',
  },
};

import type {Translation} from '..';

export const notifications: Translation['notifications'] = {
  channelName: 'Wartung und Dokumente',
  permission: {
    message:
      'Benachrichtigungen sind aus. Du wirst nicht erinnert, wenn etwas fällig ist.',
    action: 'Einstellungen',
  },
  dueDate: {
    today: 'Heute fällig',
    inDays_one: 'Fällig in {{count, number}} Tag',
    inDays_other: 'Fällig in {{count, number}} Tagen',
  },
  expiry: {
    today: 'Läuft heute ab',
    inDays_one: 'Läuft in {{count, number}} Tag ab',
    inDays_other: 'Läuft in {{count, number}} Tagen ab',
  },
  hours: {
    due: 'Fällig in {{hours, number}}\u00a0h Laufzeit',
    overdue: 'Nach Betriebsstunden überfällig',
  },
  forecast: 'Bei deiner Nutzung bald fällig. Prüfe den Betriebsstundenzähler.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}: {{message}}',
  groupTitle_one: '{{count, number}} Sache steht an',
  groupTitle_other: '{{count, number}} Dinge stehen an',
  groupLine: '{{title}} ({{owner}}): {{message}}',
  groupMore_one: 'Und {{count, number}} weitere',
  groupMore_other: 'Und {{count, number}} weitere',
};

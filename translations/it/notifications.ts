import type {Translation} from '..';

export const notifications: Translation['notifications'] = {
  channelName: 'Avvisi per manutenzione e documenti',
  permission: {
    message:
      'Le notifiche sono disattivate: non riceverai avvisi sulle scadenze.',
    action: 'Impostazioni',
  },
  dueDate: {
    today: 'Da fare oggi',
    inDays_one: 'Da fare tra {{count, number}} giorno',
    inDays_other: 'Da fare tra {{count, number}} giorni',
  },
  expiry: {
    today: 'Scade oggi',
    inDays_one: 'Scade tra {{count, number}} giorno',
    inDays_other: 'Scade tra {{count, number}} giorni',
  },
  hours: {
    due: 'Da fare tra {{hours, number}} h di moto',
    overdue: 'In ritardo in base alle ore motore',
  },
  forecast: 'Al ritmo attuale manca poco. Controlla il contaore.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}: {{message}}',
  groupTitle_one: '{{count, number}} scadenza da controllare',
  groupTitle_other: '{{count, number}} scadenze da controllare',
  groupLine: '{{title}} ({{owner}}): {{message}}',
  groupMore_one: 'E {{count, number}} altra',
  groupMore_other: 'E altre {{count, number}}',
};

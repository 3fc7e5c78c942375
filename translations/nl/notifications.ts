import type {Translation} from '..';

export const notifications: Translation['notifications'] = {
  channelName: 'Onderhoud en documenten',
  permission: {
    message:
      'Meldingen staan uit, dus je krijgt geen seintje als er iets moet gebeuren.',
    action: 'Instellingen',
  },
  dueDate: {
    today: 'Vandaag te doen',
    inDays_one: 'Te doen over {{count, number}} dag',
    inDays_other: 'Te doen over {{count, number}} dagen',
  },
  expiry: {
    today: 'Verloopt vandaag',
    inDays_one: 'Verloopt over {{count, number}} dag',
    inDays_other: 'Verloopt over {{count, number}} dagen',
  },
  hours: {
    due: 'Te doen over {{hours, number}}\u00a0u draaien',
    overdue: 'Draaiuren overschreden',
  },
  forecast: 'Bij je huidige gebruik binnenkort te doen. Kijk op de urenteller.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}: {{message}}',
  groupTitle_one: '{{count, number}} punt vraagt aandacht',
  groupTitle_other: '{{count, number}} punten vragen aandacht',
  groupLine: '{{title}} ({{owner}}): {{message}}',
  groupMore_one: 'En nog {{count, number}}',
  groupMore_other: 'En nog {{count, number}}',
};

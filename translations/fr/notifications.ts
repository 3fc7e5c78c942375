import type {Translation} from '..';

export const notifications: Translation['notifications'] = {
  channelName: 'Alertes d’entretien et de documents',
  permission: {
    message:
      'Les notifications sont désactivées\u00a0: vous ne recevrez aucune alerte d’échéance.',
    action: 'Réglages',
  },
  dueDate: {
    today: 'À faire aujourd’hui',
    inDays_one: 'À faire dans {{count, number}} jour',
    inDays_other: 'À faire dans {{count, number}} jours',
  },
  expiry: {
    today: 'Expire aujourd’hui',
    inDays_one: 'Expire dans {{count, number}} jour',
    inDays_other: 'Expire dans {{count, number}} jours',
  },
  hours: {
    due: 'À faire dans {{hours, number}} h moteur',
    overdue: 'En retard selon les heures moteur',
  },
  forecast:
    'Bientôt à faire, à votre rythme actuel. Vérifiez le compteur d’heures.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}\u00a0: {{message}}',
  groupTitle_one: '{{count, number}} point à traiter',
  groupTitle_other: '{{count, number}} points à traiter',
  groupLine: '{{title}} ({{owner}})\u00a0: {{message}}',
  groupMore_one: 'Et {{count, number}} autre',
  groupMore_other: 'Et {{count, number}} autres',
};

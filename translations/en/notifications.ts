export const notifications = {
  channelName: 'Maintenance and document alerts',
  permission: {
    message:
      'Notifications are off, so you won’t be alerted when something is due.',
    action: 'Open Settings',
  },
  dueDate: {
    today: 'Due today',
    inDays_one: 'Due in {{count, number}} day',
    inDays_other: 'Due in {{count, number}} days',
  },
  expiry: {
    today: 'Expires today',
    inDays_one: 'Expires in {{count, number}} day',
    inDays_other: 'Expires in {{count, number}} days',
  },
  hours: {
    due: 'Due in {{hours, number}} h of running',
    overdue: 'Overdue by engine hours',
  },
  forecast: 'Due soon at your current use. Check the hour meter.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}: {{message}}',
  groupTitle_one: '{{count, number}} thing needs attention',
  groupTitle_other: '{{count, number}} things need attention',
  groupLine: '{{title}} ({{owner}}): {{message}}',
  groupMore_one: 'And {{count, number}} more',
  groupMore_other: 'And {{count, number}} more',
};

import type {Translation} from '..';

export const notifications: Translation['notifications'] = {
  channelName: 'Avisos de mantenimiento y documentos',
  permission: {
    message:
      'Las notificaciones están desactivadas, así que no recibirás avisos de vencimiento.',
    action: 'Abrir Ajustes',
  },
  dueDate: {
    today: 'Vence hoy',
    inDays_one: 'Vence en {{count, number}} día',
    inDays_other: 'Vence en {{count, number}} días',
  },
  expiry: {
    today: 'Caduca hoy',
    inDays_one: 'Caduca en {{count, number}} día',
    inDays_other: 'Caduca en {{count, number}} días',
  },
  hours: {
    due: 'Vence en {{hours, number}} h de motor',
    overdue: 'Atrasado por horas de motor',
  },
  forecast: 'A tu ritmo actual, vence pronto. Mira el horómetro.',
  boatAndEngine: '{{boat}}, {{engine}}',
  singleBody: '{{owner}}: {{message}}',
  groupTitle_one: '{{count, number}} asunto requiere tu atención',
  groupTitle_other: '{{count, number}} asuntos requieren tu atención',
  groupLine: '{{title}} ({{owner}}): {{message}}',
  groupMore_one: 'Y {{count, number}} más',
  groupMore_other: 'Y {{count, number}} más',
};

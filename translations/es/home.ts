import type {Translation} from '..';

export const home: Translation['home'] = {
  welcome: {
    title: 'Te damos la bienvenida a bordo',
    message:
      'Mantenimiento, papeles, travesías y gastos de tu barco en un solo lugar. Funciona sin conexión.',
  },
  allArchived: {
    title: 'Ningún barco en uso',
    message_one:
      'Tu barco está archivado y sus datos siguen a salvo. Reactívalo cuando vuelva al agua.',
    message_other:
      'Tus barcos están archivados y sus datos siguen a salvo. Reactiva uno cuando vuelva al agua.',
    action: 'Ver barcos archivados',
  },
  hours: {
    noEngine: 'Aún sin motor',
    noEngineHint: 'Añade uno y anota sus horas',
    engineCount_one: '{{count, number}} motor',
    engineCount_other: '{{count, number}} motores',
    boatCount_one: 'En {{count, number}} barco',
    boatCount_other: 'En {{count, number}} barcos',
  },
  staleHours: {
    oneBoat_one:
      'La última lectura de horas de {{boat}} es de hace {{count, number}} día. Puede que toque revisión.',
    oneBoat_other:
      'La última lectura de horas de {{boat}} es de hace {{count, number}} días. Puede que toque revisión.',
    severalBoats_one:
      '{{count, number}} motor lleva más de {{days, number}} días sin lectura. Puede que toque revisión.',
    severalBoats_other:
      '{{count, number}} motores llevan más de {{days, number}} días sin lectura. Puede que toque revisión.',
    action: 'Actualizar',
  },
  quickActions: {
    service: 'Trabajo',
    serviceLabel: 'Anotar trabajo',
    trip: 'Travesía',
    tripLabel: 'Anotar travesía',
    expense: 'Gasto',
    expenseLabel: 'Añadir gasto',
  },
};

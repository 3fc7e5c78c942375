import type {Translation} from '..';

export const validation: Translation['validation'] = {
  boatRequired: 'Wähle ein Boot.',
  titleRequired: 'Gib einen Titel ein.',
  tooLong_one: 'Verwende höchstens {{count, number}} Zeichen.',
  tooLong_other: 'Verwende höchstens {{count, number}} Zeichen.',
  notNumber: 'Gib eine Zahl ein.',
  notInteger: 'Gib eine ganze Zahl ein.',
  belowMinimum: 'Gib mindestens {{minimum, number}} ein.',
  aboveMaximum: 'Gib höchstens {{maximum, number}} ein.',
  tooManyDecimals_one: 'Verwende höchstens {{count, number}} Nachkommastelle.',
  tooManyDecimals_other:
    'Verwende höchstens {{count, number}} Nachkommastellen.',
};

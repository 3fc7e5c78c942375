import type {Translation} from '..';

export const validation: Translation['validation'] = {
  boatRequired: 'Choisissez un bateau.',
  titleRequired: 'Saisissez un titre.',
  tooLong_one: 'Ne dépassez pas {{count, number}} caractère.',
  tooLong_other: 'Ne dépassez pas {{count, number}} caractères.',
  notNumber: 'Saisissez un nombre.',
  notInteger: 'Saisissez un nombre entier.',
  belowMinimum: 'Saisissez au moins {{minimum, number}}.',
  aboveMaximum: 'Saisissez au plus {{maximum, number}}.',
  tooManyDecimals_one: 'Ne dépassez pas {{count, number}} décimale.',
  tooManyDecimals_other: 'Ne dépassez pas {{count, number}} décimales.',
};

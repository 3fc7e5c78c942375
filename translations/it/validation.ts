import type {Translation} from '..';

export const validation: Translation['validation'] = {
  boatRequired: 'Scegli una barca.',
  titleRequired: 'Inserisci un titolo.',
  tooLong_one: 'Usa al massimo {{count, number}} carattere.',
  tooLong_other: 'Usa al massimo {{count, number}} caratteri.',
  notNumber: 'Inserisci un numero.',
  notInteger: 'Inserisci un numero intero.',
  belowMinimum: 'Inserisci almeno {{minimum, number}}.',
  aboveMaximum: 'Inserisci al massimo {{maximum, number}}.',
  tooManyDecimals_one: 'Usa al massimo {{count, number}} decimale.',
  tooManyDecimals_other: 'Usa al massimo {{count, number}} decimali.',
};

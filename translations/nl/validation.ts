import type {Translation} from '..';

export const validation: Translation['validation'] = {
  boatRequired: 'Kies een boot.',
  titleRequired: 'Voer een titel in.',
  tooLong_one: 'Gebruik maximaal {{count, number}} teken.',
  tooLong_other: 'Gebruik maximaal {{count, number}} tekens.',
  notNumber: 'Voer een getal in.',
  notInteger: 'Voer een heel getal in.',
  belowMinimum: 'Voer {{minimum, number}} of meer in.',
  aboveMaximum: 'Voer {{maximum, number}} of minder in.',
  tooManyDecimals_one: 'Gebruik maximaal {{count, number}} decimaal.',
  tooManyDecimals_other: 'Gebruik maximaal {{count, number}} decimalen.',
};

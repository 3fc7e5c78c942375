import type {Translation} from '..';

export const validation: Translation['validation'] = {
  boatRequired: 'Elige un barco.',
  titleRequired: 'Introduce un título.',
  tooLong_one: 'Usa como máximo {{count, number}} carácter.',
  tooLong_other: 'Usa como máximo {{count, number}} caracteres.',
  notNumber: 'Introduce un número.',
  notInteger: 'Introduce un número entero.',
  belowMinimum: 'Introduce {{minimum, number}} o más.',
  aboveMaximum: 'Introduce {{maximum, number}} o menos.',
  tooManyDecimals_one: 'Usa como máximo {{count, number}} decimal.',
  tooManyDecimals_other: 'Usa como máximo {{count, number}} decimales.',
};

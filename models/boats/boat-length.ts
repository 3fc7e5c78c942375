import type {TFunction} from 'i18next';
import type {Formatters} from '../formatters';
import {getFieldValue, UNIT_FRACTION_DIGITS, type LengthUnit} from '../units';

/** "10.3 m" or "33.79 ft" */
export function formatLength(
  lengthM: number,
  unit: LengthUnit,
  t: TFunction,
  {formatNumber}: Formatters,
): string {
  return t('common.quantity', {
    value: formatNumber(getFieldValue(lengthM, unit), UNIT_FRACTION_DIGITS),
    unit: t(`common.units.${unit}`),
  });
}

export type DecimalMark = '.' | ',';

const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function getLocaleDecimalMark(locale: string): DecimalMark {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Whether the separator could be a decimal mark or group thousands, as in `1.250`. */
export function isAmbiguousNumber(unsignedText: string): boolean {
  return AMBIGUOUS_NUMBER.test(unsignedText);
}

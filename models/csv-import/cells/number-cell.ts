import {isAmbiguousNumber, type DecimalMark} from '../../csv/decimal-mark';
import {parseDecimalInput} from '../../decimal-input';

export interface NumberCell {
  /** The unsigned number with its separators. */
  digits: string;
  exponent: number;
  isNegative: boolean;
  /** The text around the number, such as a unit or a currency. */
  affixText: string;
}

const MAX_NUMBER_TEXT_LENGTH = 60;
const PLAIN_NUMBER = /^[\d.,]*\d$/;
const NUMBER_WITH_AFFIXES =
  /^(\D*)(\d(?:[\d.,\s'’]*\d)?)(?:e([+-]?\d+))?(\D*)$/i;
// The mark of "$.50", but not the full stop of "kr.50".
const LEADING_DECIMAL_MARK = /(?:^|[^a-z])([.,])$/i;
// "120,-" is a whole amount, not a negative one.
const WHOLE_AMOUNT_DASH = /^[.,:][-–—]+/;
const MINUS_SIGN = /[-−–—]/;
const SIGNS = /[-−–—+]/g;

/** Returns null for text that does not hold exactly one number. */
export function splitNumberCell(text: string): NumberCell | null {
  // A spreadsheet's error value, such as #DIV/0!, starts with "#".
  if (text.length > MAX_NUMBER_TEXT_LENGTH || text.startsWith('#')) {
    return null;
  }
  if (PLAIN_NUMBER.test(text)) {
    return {digits: text, exponent: 0, isNegative: false, affixText: ''};
  }
  const match = NUMBER_WITH_AFFIXES.exec(text);
  if (!match) {
    return null;
  }
  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  const affixText = `${prefix} ${suffix.replace(WHOLE_AMOUNT_DASH, '')}`;
  return {
    digits: (LEADING_DECIMAL_MARK.exec(prefix)?.[1] ?? '') + digits,
    exponent: Number(exponent),
    isNegative:
      MINUS_SIGN.test(affixText) ||
      (prefix.includes('(') && suffix.includes(')')),
    affixText: affixText.replace(SIGNS, ' ').trim(),
  };
}

export function resolveAmbiguousNumber(
  digits: string,
  decimalMark: DecimalMark,
): number {
  return Number(
    digits.replace(/[.,]/, mark => (mark === decimalMark ? '.' : '')),
  );
}

/** `columnMark` decides a number such as `1.250`. Returns null for malformed digit groups. */
export function resolveNumber(
  cell: NumberCell,
  columnMark: DecimalMark,
): number | null {
  const magnitude = resolveMagnitude(cell, columnMark);
  if (magnitude === null || !Number.isFinite(magnitude)) {
    return null;
  }
  return cell.isNegative ? 0 - magnitude : magnitude;
}

function resolveMagnitude(
  {digits, exponent}: NumberCell,
  columnMark: DecimalMark,
): number | null {
  if (exponent !== 0) {
    return Number(`${digits.replace(',', '.')}e${exponent}`);
  }
  // Every locale reads an unambiguous number alike.
  return isAmbiguousNumber(digits)
    ? resolveAmbiguousNumber(digits, columnMark)
    : parseDecimalInput(digits, 'en');
}

/** Returns the decimal mark that `digits` proves, or null when it proves none. */
export function findDecimalMark(digits: string): DecimalMark | null {
  const commaIndex = digits.lastIndexOf(',');
  const pointIndex = digits.lastIndexOf('.');
  if (commaIndex === pointIndex || isAmbiguousNumber(digits)) {
    return null;
  }
  const lastSeparator = commaIndex > pointIndex ? ',' : '.';
  if (digits.indexOf(lastSeparator) === digits.lastIndexOf(lastSeparator)) {
    return lastSeparator;
  }
  // A repeated separator groups thousands, unless the cell is no number at all.
  const otherSeparator = lastSeparator === ',' ? '.' : ',';
  return parseDecimalInput(digits, 'en') === null ? null : otherSeparator;
}

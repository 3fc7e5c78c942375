const SPACES_AND_APOSTROPHES = /[\s'’]/g;
const LEADING_MINUS = /^[-−]/;
const UNGROUPED_DIGITS = /^\d*$/;
// Groups of three digits, or India's groups of two before the last three.
const GROUPED_DIGITS = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a typed number, or returns null. Either separator can be the decimal
 * mark, because a phone's keypad may offer only one. `locale` decides only
 * whether a single separator before exactly three digits groups thousands.
 */
export function parseDecimalInput(text: string, locale: string): number | null {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(LEADING_MINUS, '');
  if (!/^[\d.,\s'’]+$/.test(unsignedText) || !/\d/.test(unsignedText)) {
    return null;
  }

  const markIndex = findDecimalMarkIndex(unsignedText, locale);
  const integerDigits = removeGrouping(unsignedText.slice(0, markIndex));
  const fractionDigits = unsignedText.slice(markIndex + 1);
  if (integerDigits === null || !UNGROUPED_DIGITS.test(fractionDigits)) {
    return null;
  }

  const magnitude = Number(`${integerDigits}.${fractionDigits}`);
  return LEADING_MINUS.test(trimmedText) ? 0 - magnitude : magnitude;
}

/** Counts the decimals as typed, so that a mistaken "1,250" does not pass for 1.25. */
export function countTypedDecimals(text: string, locale: string): number {
  const unsignedText = text.trim().replace(LEADING_MINUS, '');
  return unsignedText.slice(findDecimalMarkIndex(unsignedText, locale) + 1)
    .length;
}

/** Returns the length of `text` when it has no decimal mark. */
function findDecimalMarkIndex(text: string, locale: string): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[lastIndex];
  if (separator === undefined || text.indexOf(separator) !== lastIndex) {
    return text.length;
  }
  const groupsThousands =
    AMBIGUOUS_NUMBER.test(text) &&
    (1_000_000).toLocaleString(locale).includes(separator);
  return groupsThousands ? text.length : lastIndex;
}

/** Returns null when the groups are malformed. */
function removeGrouping(integerText: string): string | null {
  if (UNGROUPED_DIGITS.test(integerText)) {
    return integerText;
  }
  const separators = new Set(
    integerText.replace(SPACES_AND_APOSTROPHES, ' ').match(/\D/g),
  );
  const isWellFormed =
    separators.size === 1 &&
    GROUPED_DIGITS.test(integerText.replace(/\D/g, '_'));
  return isWellFormed ? integerText.replace(/\D/g, '') : null;
}

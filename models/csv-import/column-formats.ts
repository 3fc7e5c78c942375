import {isAmbiguousNumber, type DecimalMark} from '../csv/decimal-mark';
import {resolveDate, splitDateCell, type DateOrder} from './cells/date-cell';
import {findDecimalMark, splitNumberCell} from './cells/number-cell';

/** What the cells of one column say about its date order or decimal mark. */
export interface FormatEvidence<Format> {
  /** The number of cells that can be read in only that format. */
  voteCounts: Map<Format, number>;
  /** A cell whose value depends on the format, if the column does not settle it. */
  unsettledText: string | null;
}

/** A format that the file left open, and that the user can switch. */
export interface FormatAmbiguity<Format> {
  format: Format;
  exampleText: string;
}

export interface FormatDecision<Format> {
  formatByColumnIndex: ReadonlyMap<number, Format>;
  ambiguity: FormatAmbiguity<Format> | null;
}

const MONTH_FIRST_HEADER = /\bmm?[-./]dd?\b/i;
const DAY_FIRST_HEADER = /\b(dd?|tt|jj|gg)[-./]mm?\b/i;

function addVotes<Format>(
  voteCounts: Map<Format, number>,
  format: Format,
  count: number = 1,
): void {
  voteCounts.set(format, (voteCounts.get(format) ?? 0) + count);
}

export function collectDateEvidence(
  cells: readonly string[],
  header: string,
): FormatEvidence<DateOrder> {
  const voteCounts = new Map<DateOrder, number>();
  let ambiguousText: string | null = null;
  let yearFirstText: string | null = null;
  if (MONTH_FIRST_HEADER.test(header) && !/y[-./]m/i.test(header)) {
    addVotes(voteCounts, 'monthFirst');
  } else if (DAY_FIRST_HEADER.test(header)) {
    addVotes(voteCounts, 'dayFirst');
  }

  for (const text of cells) {
    const cell = splitDateCell(text);
    if (!cell || cell.order) {
      continue;
    }
    const first = Number(cell.parts[0]);
    const second = Number(cell.parts[1]);
    if (Math.min(first, second) <= 12 && Math.max(first, second) > 12) {
      addVotes(voteCounts, first > 12 ? 'dayFirst' : 'monthFirst');
    } else if (
      ambiguousText === null &&
      first !== second &&
      resolveDate(cell, 'dayFirst')
    ) {
      ambiguousText = text;
    }
    // No other cell can prove that 26-06-14 does not start with its year.
    if (text.includes('-') && resolveDate(cell, 'yearFirst')) {
      yearFirstText ??= text;
    }
  }
  return {
    voteCounts,
    unsettledText:
      (voteCounts.size === 1 ? null : ambiguousText) ?? yearFirstText,
  };
}

export function collectDecimalEvidence(
  cells: readonly string[],
): FormatEvidence<DecimalMark> {
  const voteCounts = new Map<DecimalMark, number>();
  let ambiguousText: string | null = null;
  for (const text of cells) {
    const digits = splitNumberCell(text)?.digits ?? '';
    const decimalMark = findDecimalMark(digits);
    if (decimalMark) {
      addVotes(voteCounts, decimalMark);
    } else if (isAmbiguousNumber(digits)) {
      ambiguousText ??= digits;
    }
  }
  return {
    voteCounts,
    unsettledText: voteCounts.size === 1 ? null : ambiguousText,
  };
}

/**
 * Gives each column the format that most of its cells prove. An unsettled column
 * takes `chosenFormat`, else what most cells of the file prove, else `localeFormat`.
 */
export function decideFormats<Format>(
  evidenceByColumnIndex: ReadonlyMap<number, FormatEvidence<Format>>,
  localeFormat: Format,
  chosenFormat: Format | undefined,
): FormatDecision<Format> {
  const fileVoteCounts = new Map<Format, number>();
  for (const {voteCounts} of evidenceByColumnIndex.values()) {
    voteCounts.forEach((count, format) =>
      addVotes(fileVoteCounts, format, count),
    );
  }
  const fileFormat = chosenFormat ?? findMajority(fileVoteCounts, localeFormat);

  const formatByColumnIndex = new Map<number, Format>();
  let ambiguity: FormatAmbiguity<Format> | null = null;
  for (const [index, {voteCounts, unsettledText}] of evidenceByColumnIndex) {
    if (unsettledText === null) {
      formatByColumnIndex.set(index, findMajority(voteCounts, fileFormat));
    } else {
      formatByColumnIndex.set(index, fileFormat);
      ambiguity ??= {format: fileFormat, exampleText: unsettledText};
    }
  }
  return {formatByColumnIndex, ambiguity};
}

/** `defaultFormat` wins a tie. */
function findMajority<Format>(
  voteCounts: ReadonlyMap<Format, number>,
  defaultFormat: Format,
): Format {
  let majorityFormat = defaultFormat;
  for (const [format, count] of voteCounts) {
    if (count > (voteCounts.get(majorityFormat) ?? 0)) {
      majorityFormat = format;
    }
  }
  return majorityFormat;
}

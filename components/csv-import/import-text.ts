import type {TFunction} from 'i18next';
import type {SkippedLine} from '../../models/csv-import/parse-table';
import type {CsvTable} from '../../models/csv-import/read-table';
import {cleanText} from '../../models/field-schemas';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH} from '../../models/records';

const SHORT_EXCERPT_LENGTH = 40;
export const LONG_EXCERPT_LENGTH = 100;

/** Returns the start of text from a file as one line. */
export function getExcerpt(
  text: string,
  maxLength: number = SHORT_EXCERPT_LENGTH,
): string {
  const excerpt = cleanText(text.slice(0, maxLength)).replace(
    /\s*\n\s*/g,
    ' · ',
  );
  return text.length > maxLength ? `${excerpt}…` : excerpt;
}

export function getColumnName(
  {headers}: CsvTable,
  columnIndex: number,
  t: TFunction,
): string {
  return (
    getExcerpt(headers[columnIndex] ?? '') ||
    t('csvImport.unnamedColumn', {number: columnIndex + 1})
  );
}

export function formatSkipReason(
  {errorCode, columnIndex = 0}: SkippedLine,
  cells: readonly string[],
  table: CsvTable,
  t: TFunction,
): string {
  return t(`csvImport.rowErrors.${errorCode}`, {
    column: getColumnName(table, columnIndex, t),
    value: getExcerpt(cells[columnIndex] ?? ''),
    maxTitleLength: MAX_TITLE_LENGTH,
    maxNotesLength: MAX_NOTES_LENGTH,
  });
}

/** Why no row of a file can be read. */
export type CsvFileErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tooManyQuoteErrors'
  | 'notUtf8'
  | 'workbook';

/** Why one line is skipped. */
export type CsvRowErrorCode =
  | 'aboveHeader'
  | 'repeatedHeader'
  | 'totalRow'
  | 'unclosedQuote'
  | 'extraCells'
  | 'missingValue'
  | 'missingDue'
  | 'repeatWithoutDue'
  | 'textTooLong'
  | 'invalidDate'
  | 'invalidTime'
  | 'endBeforeStart'
  | 'invalidNumber'
  | 'negativeNumber'
  | 'negativeAmount'
  | 'zeroAmount'
  | 'outOfRange'
  | 'tooManyDecimals'
  | 'unknownUnit'
  | 'unknownCurrency'
  | 'ambiguousCurrency'
  | 'conflictingCurrency'
  | 'invalidCoordinate'
  | 'incompletePosition'
  | 'unassignedBoat'
  | 'unassignedEngine';

export type CsvErrorCode = CsvFileErrorCode | 'missingColumn' | CsvRowErrorCode;

export interface CsvImportError<Code extends CsvErrorCode = CsvErrorCode> {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  errorCode: Code;
  /** The column at fault, if a single one is. */
  columnIndex?: number;
}

/** How a row was changed so that it can be saved. */
export type AdjustmentCode =
  | 'titleShortened'
  | 'unknownCategory'
  | 'unknownKind'
  | 'amountRounded'
  | 'hoursRounded'
  | 'hoursInNotes'
  | 'endsNextDay';

export class CsvFileError extends Error {
  readonly errorCode: CsvFileErrorCode;

  constructor(errorCode: CsvFileErrorCode) {
    super(`CSV file refused with code ${errorCode}`);
    this.name = 'CsvFileError';
    this.errorCode = errorCode;
  }
}

export class CsvRowError extends Error {
  readonly errorCode: CsvRowErrorCode;
  readonly columnIndex: number | undefined;

  constructor(errorCode: CsvRowErrorCode, column?: {index: number}) {
    super(`CSV row skipped with code ${errorCode}`);
    this.name = 'CsvRowError';
    this.errorCode = errorCode;
    this.columnIndex = column?.index;
  }
}

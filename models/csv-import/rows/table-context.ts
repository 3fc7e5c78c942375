import {groupByKey} from '../../collections';
import type {CsvField} from '../../csv/columns';
import {getLocaleDecimalMark, type DecimalMark} from '../../csv/decimal-mark';
import {isCurrencyToken} from '../cells/currency-tokens';
import {getLocaleDateOrder, type DateOrder} from '../cells/date-cell';
import {findHeaderUnitFactor} from '../cells/unit-tokens';
import {
  collectDateEvidence,
  collectDecimalEvidence,
  decideFormats,
  type FormatAmbiguity,
  type FormatDecision,
} from '../column-formats';
import type {ColumnMapping} from '../column-mapping';
import {findEngineSide, getHeaderEngineName} from '../engine-names';
import {DATE_FIELDS, isNumberField, UNITS_BY_FIELD} from '../field-kinds';
import {listMatchingColumns} from '../header-matching';
import {listTitleCurrencyTokens} from '../header-units';
import type {CsvImportOptions} from '../import-options';
import {listColumnCells, type CsvTable} from '../read-table';
import {getMatchKey, splitTokens} from '../tokens';

const DOTTED_DATE = /^\D*\d+\./;

interface MappedColumn {
  index: number;
  field: CsvField;
  header: string;
}

/** A mapped column, with what its header and cells say about its format. */
export interface Column extends MappedColumn {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  currencyTokens: readonly string[];
  unitFactor: number | undefined;
  engineName: string | null;
}

export interface CurrencyAmbiguity {
  candidates: readonly string[];
  /** Null until the user chooses, unless the default currency is a candidate. */
  currency: string | null;
}

/** What the file leaves open. Each entry has its answer in `FormatChoices`. */
export interface Ambiguities {
  dateOrder: FormatAmbiguity<DateOrder> | null;
  decimalMark: FormatAmbiguity<DecimalMark> | null;
  currencyBySymbol: Map<string, CurrencyAmbiguity>;
  hasNegativeAmounts: boolean;
  hasUnitlessFuel: boolean;
}

export interface TableContext {
  options: CsvImportOptions;
  columnsByField: ReadonlyMap<CsvField, readonly Column[]>;
  /** LubeLogger writes 0 for a cost or a reading that was never entered. */
  isZeroBlank: boolean;
  /** The columns of fuel quantities, mapped or not. */
  fuelColumnIndexes: readonly number[];
  /** The columns that can mark a row as income, mapped or not. */
  typeColumnIndexes: readonly number[];
  /** Reading the rows adds to it. */
  ambiguities: Ambiguities;
}

export function createTableContext(
  table: CsvTable,
  mapping: ColumnMapping,
  options: CsvImportOptions,
): TableContext {
  const mappedColumns = table.headers.flatMap((header, index) => {
    const field = mapping[index];
    return field ? [{index, field, header}] : [];
  });
  const dateOrders = decideDateOrders(table, mappedColumns, options);
  const decimalMarks = decideDecimalMarks(table, mappedColumns, options);
  const titleCurrencyTokens = mapping.includes('currency')
    ? []
    : listTitleCurrencyTokens(table.rowsAboveHeader);
  const hoursColumnCount = mapping.filter(
    field => field === 'engineHours',
  ).length;
  const columns = mappedColumns.map(({index, field, header}): Column => {
    const headerTokens = splitTokens(header);
    const currencyTokens = headerTokens.filter(isCurrencyToken);
    const units = UNITS_BY_FIELD[field];
    const namesEngine =
      hoursColumnCount > 1 || findEngineSide(header) !== undefined;
    return {
      index,
      field,
      header,
      dateOrder: dateOrders.formatByColumnIndex.get(index) ?? 'dayFirst',
      decimalMark: decimalMarks.formatByColumnIndex.get(index) ?? '.',
      currencyTokens:
        currencyTokens.length > 0 ? currencyTokens : titleCurrencyTokens,
      unitFactor: units && findHeaderUnitFactor(headerTokens, units),
      engineName: namesEngine ? getHeaderEngineName(header) : null,
    };
  });

  const {headers} = table;
  return {
    options,
    columnsByField: groupByKey(columns, column => column.field),
    isZeroBlank: headers.map(getMatchKey).includes('odometer'),
    fuelColumnIndexes: listMatchingColumns(headers, 'fuelUsed', 'fuelUsed'),
    typeColumnIndexes: [
      ...listMatchingColumns(headers, 'kind', 'kind'),
      ...listMatchingColumns(headers, 'category', 'category'),
    ],
    ambiguities: {
      dateOrder: dateOrders.ambiguity,
      decimalMark: decimalMarks.ambiguity,
      currencyBySymbol: new Map(),
      hasNegativeAmounts: false,
      hasUnitlessFuel: false,
    },
  };
}

function decideDateOrders(
  table: CsvTable,
  columns: readonly MappedColumn[],
  {locale, dateOrder}: CsvImportOptions,
): FormatDecision<DateOrder> {
  const evidenceByColumnIndex = new Map(
    columns
      .filter(({field}) => DATE_FIELDS.includes(field))
      .map(({index, header}) => [
        index,
        collectDateEvidence(listColumnCells(table, index), header),
      ]),
  );
  // No locale that puts the month first writes dates with full stops.
  const isDotted = [...evidenceByColumnIndex.values()].some(({unsettledText}) =>
    DOTTED_DATE.test(unsettledText ?? ''),
  );
  return decideFormats(
    evidenceByColumnIndex,
    isDotted ? 'dayFirst' : getLocaleDateOrder(locale),
    dateOrder,
  );
}

function decideDecimalMarks(
  table: CsvTable,
  columns: readonly MappedColumn[],
  {locale, decimalMark}: CsvImportOptions,
): FormatDecision<DecimalMark> {
  const evidenceByColumnIndex = new Map(
    columns
      .filter(({field}) => isNumberField(field))
      .map(({index}) => [
        index,
        collectDecimalEvidence(listColumnCells(table, index)),
      ]),
  );
  return decideFormats(
    evidenceByColumnIndex,
    getLocaleDecimalMark(locale),
    decimalMark,
  );
}

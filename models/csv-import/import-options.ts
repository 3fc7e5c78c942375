import type {CsvRecordType} from '../csv/columns';
import type {DecimalMark} from '../csv/decimal-mark';
import type {FuelUnit} from '../units';
import type {DateOrder} from './cells/date-cell';
import type {ColumnMapping} from './column-mapping';

/** The user's answers where a file can be read in several ways. */
export interface FormatChoices {
  /** Applies to the date columns whose cells do not settle their order. */
  dateOrder?: DateOrder;
  /** Applies to the number columns whose cells do not settle their mark. */
  decimalMark?: DecimalMark;
  /** The ISO 4217 code meant by a symbol that several currencies share. */
  currencyBySymbol?: ReadonlyMap<string, string>;
  /** Costs are negative numbers, as on a bank statement. */
  negatesAmounts?: boolean;
  fuelUnit?: FuelUnit;
}

export interface CsvImportOptions<
  Type extends CsvRecordType = CsvRecordType,
> extends FormatChoices {
  recordType: Type;
  /** A BCP 47 tag. It decides the date order and decimal mark that the file leaves open. */
  locale: string;
  /** The currency of amounts that name none. */
  defaultCurrency: string;
  /** The unit of fuel quantities that name none. */
  fuelUnit: FuelUnit;
  /** Defaults to matching the columns by header. */
  mapping?: ColumnMapping;
  /** The `fromName` of trips in a file without that column, such as a fuel log. */
  defaultFromName?: string;
}

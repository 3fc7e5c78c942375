import {parseCsvImport} from '../../models/csv-import';
import type {CsvImportOptions} from '../../models/csv-import/import-options';
import type {CsvRecordType} from '../../models/csv/columns';

export const GERMAN_EXPENSES_CSV = [
  '\ufeffBootskosten 2026;;;',
  ';;;',
  'Datum;Kategorie;Betrag;Notizen',
  '01.06.2026;Kraftstoff;12,50 €;Kanister für Außenborder',
  '14.06.2026;Liegeplatz;1.250,00 €;Sommer',
  'Summe;;1.262,50 €;',
  '',
].join('\r\n');

export const LUBELOGGER_SERVICES_CSV = `Date,Description,Cost,Notes,Odometer,Tags
3/4/2026,Water pump,"$1,234.50","Used the ""heavy duty"" kit
Keep the old housing",412,cooling
11/20/2026,Winterize,$0.00,,468,
`;

export const LUBELOGGER_FUEL_CSV = `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags
6/14/2026,420,12.5,56.25,0.64,True,False,Fuel dock,
`;

export const GALLON_TRIPS_CSV = `DATE, From ,To,Fuel (gal)
2026-07-04,North Ramp,Gull Island,10
2026-02-30,Gull Island,North Ramp,8
`;

export const FORMULA_EXPENSES_CSV = `Date,Category,Amount,Notes
04/03/2026,Other,5.00,=SUM(A1:A9)
`;

/** Parses for a phone set to en-GB, euros and litres. */
export function parseCsv<Type extends CsvRecordType>(
  recordType: Type,
  text: string,
  options: Partial<CsvImportOptions<Type>> = {},
) {
  return parseCsvImport(text, {
    recordType,
    locale: 'en-GB',
    defaultCurrency: 'EUR',
    fuelUnit: 'L',
    ...options,
  });
}

/** Returns the draft of the only row of `text`, or the code of its error. */
export function parseCsvRow<Type extends CsvRecordType>(
  ...parameters: Parameters<typeof parseCsv<Type>>
) {
  const {recordDrafts, errors} = parseCsv(...parameters);
  return errors[0]?.errorCode ?? recordDrafts[0];
}

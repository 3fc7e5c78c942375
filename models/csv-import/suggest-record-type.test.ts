import {
  GALLON_TRIPS_CSV,
  GERMAN_EXPENSES_CSV,
  LUBELOGGER_SERVICES_CSV,
} from '../../__tests__/support/csv-files';
import {readCsvTable} from './read-table';
import {suggestRecordType} from './suggest-record-type';

describe('suggestRecordType', () => {
  it.each([
    ['service', LUBELOGGER_SERVICES_CSV],
    ['expense', GERMAN_EXPENSES_CSV],
    ['trip', GALLON_TRIPS_CSV],
    ['reminder', 'Task,Due\nAntifoul,2027-03-01'],
    ['expense', 'Date,Description,Amount\n2026-06-01,Rope,12'],
    ['expense', 'Date,Item,Paid\n2026-06-01,Rope,12'],
    [
      'reminder',
      'Task,Frequency,Last done,Next due,Notes\nOil,Annually,2026-06-01,2027-06-01,',
    ],
    [null, 'Date,Fixed\n2026-06-01,Bilge pump'],
  ])('suggests %s', (expected, text) => {
    expect(suggestRecordType(readCsvTable(text))).toBe(expected);
  });
});

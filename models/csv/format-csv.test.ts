import {
  BOAT_ID,
  buildExpense,
  buildService,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {formatCsv} from './format-csv';
import {formatRecordsCsv} from './format-records';

describe('formatCsv', () => {
  it.each([
    ['en-GB', '\ufeff"a,b",-1.5,1250.00,\r\n'],
    ['de-DE', '\ufeff"a,b";"-1,5";"1250,00";\r\n'],
  ])('uses the delimiter and decimal mark of %s', (locale, expected) => {
    expect(formatCsv([['a,b', -1.5, {cents: 125000}, null]], locale)).toBe(
      expected,
    );
  });

  it.each(['=SUM(A1:A9)', '+1', '-2+3', '@A1', ' =1', "'=1"])(
    'escapes %s',
    text => {
      expect(formatCsv([[text]], 'en-GB')).toBe(`\ufeff'${text}\r\n`);
    },
  );

  it('leaves a harmless leading apostrophe alone', () => {
    expect(formatCsv([["'t Zandt"]], 'nl-NL')).toBe("\ufeff't Zandt\r\n");
  });

  it('writes no number that could be read as thousands', () => {
    expect(formatCsv([[1.125]], 'en-GB')).toBe('\ufeff1.1250\r\n');
  });
});

describe('formatRecordsCsv', () => {
  const options = {
    locale: {language: 'en', formatTag: 'en-US'},
    fuelUnit: 'gal',
    boatNameById: new Map([[BOAT_ID, 'Sea Lark']]),
    engineNameById: new Map(),
  };

  it('writes headers and categories in the language of the app', () => {
    expect(
      formatRecordsCsv('expense', [buildExpense()], {
        ...options,
        locale: {language: 'de', formatTag: 'de-DE'},
      }),
    ).toBe(
      '\ufeffBoot;Datum;Kategorie;Betrag;Währung;Notizen\r\nSea Lark;2027-06-14;Kraftstoff;"50,00";EUR;\r\n',
    );
  });

  it.each([
    [37.8541, 'Fuel (gal)'],
    [20, 'Fuel (L)'],
  ])(
    'writes %d litres under %s, so that nothing is rounded',
    (fuelUsed, expected) => {
      expect(
        formatRecordsCsv('trip', [buildTrip({fuelUsed})], options),
      ).toContain(expected);
    },
  );

  it('marks the hours of a deleted engine', () => {
    expect(
      formatRecordsCsv(
        'service',
        [buildService({engineId: 'deleted', engineHours: 3000})],
        options,
      ),
    ).toContain(',Former engine,3000,');
  });
});

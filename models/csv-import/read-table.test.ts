import fc from 'fast-check';
import {parseCsv, parseCsvRow} from '../../__tests__/support/csv-files';
import {readCsvTable} from './read-table';

describe('layout', () => {
  it.each([
    ['tabs', 'Date\tAmount\n2026-06-01\t12,50'],
    ['semicolons', 'Date;Amount\n2026-06-01;12,50'],
    ['a sep= line', 'sep=;\r\nDate;Amount\r\n2026-06-01;12,50'],
    ['mixed line endings', 'Costs\r\nDate,Amount\r2026-06-01,12.50\n'],
    [
      'a title with commas',
      'Sea Lark, Kiel, 2026\nDate;Amount\n2026-06-01;12,50',
    ],
    [
      'a title with a date',
      'Printed,2026-12-31\nDate,Amount\n2026-06-01,12.50',
    ],
    ['blank rows and columns', ',,\n,Date,Amount\n\n,2026-06-01,12.50\n , ,'],
    [
      'particulars above the header',
      'Boat,Sea Lark,Engine,Yanmar\nDate,Amount\n2026-06-01,12.50',
    ],
    ['a trailing delimiter', 'Date,Amount\n2026-06-01,12.50,'],
    ['a short row', 'Date,Amount,Notes\n2026-06-01,12.50'],
  ])('reads a file with %s cleanly', (_name, text) => {
    expect(parseCsv('expense', text)).toMatchObject({
      recordDrafts: [{date: '2026-06-01', amountCents: 1250}],
      errors: [],
    });
  });

  it('reads the first row of a file without a header', () => {
    const {recordDrafts} = parseCsv(
      'expense',
      '2026-06-01;12,50\n2026-06-02;3',
      {mapping: ['date', 'amount']},
    );
    expect(recordDrafts).toMatchObject([
      {amountCents: 1250},
      {amountCents: 300},
    ]);
  });

  it('applies a row of units below the header', () => {
    expect(
      parseCsvRow('trip', 'Date,Fuel,Cost\n,(gal),USD\n2026-06-01,10,40'),
    ).toMatchObject({fuelUsed: 37.8541, currency: 'USD'});
  });
});

describe('skipped lines', () => {
  const HEADER = 'Date,Category,Amount,Notes';

  it.each([
    ['repeatedHeader', HEADER],
    ['totalRow', ',Grand total 2026,"1,262.50",'],
    ['totalRow', '2026-12-31,Total,1262.50,'],
    ['extraCells', '2026-06-01,Fuel,12,Rope, 20 m'],
    ['extraCells', '2026-06-01,Fuel,12,50,'],
    ['extraCells', '2026-06-01,Fuel,12,50'],
    ['extraCells', '2026-06-01,Fuel,12,50 €'],
    ['extraCells', '2026-06-01,Fuel,€1,250.00'],
    ['unclosedQuote', '2026-06-01,Fuel,12,"Rope'],
    ['missingValue', ',Fuel,12,'],
  ])('reports %s for %s', (expected, line) => {
    expect(parseCsvRow('expense', `${HEADER}\n${line}`)).toBe(expected);
  });

  it('reports a split cost that shifts the hours into the notes', () => {
    expect(
      parseCsvRow(
        'service',
        'Date,Title,Cost,Hours,Notes\n2026-06-01,Oil,12,50,412',
      ),
    ).toBe('extraCells');
  });

  it('imports a whole amount before a note that starts with a number', () => {
    expect(
      parseCsvRow('expense', `${HEADER}\n2026-06-01,Fuel,80,50 L`),
    ).toMatchObject({amountCents: 8000, notes: '50 L'});
  });

  it('reports a dated total in a description column', () => {
    expect(
      parseCsvRow('expense', 'Date,Description,Amount\n2026-12-31,Total,42.50'),
    ).toBe('totalRow');
  });

  it('imports fuel bought at a Total station', () => {
    expect(
      parseCsvRow('expense', `${HEADER}\n2026-06-01,,80,Total`),
    ).toMatchObject({notes: 'Total'});
  });

  it('counts blank lines and the lines inside a cell', () => {
    const text = `${HEADER}\r\n\r\n2026-06-01,Fuel,1,"a\r\nb"\r\nsoon,Fuel,2,`;
    expect(parseCsv('expense', text).errors).toEqual([
      {lineNumber: 5, errorCode: 'invalidDate'},
    ]);
  });

  it('reads the rows after an unclosed quote', () => {
    const text = `${HEADER}\n2026-06-01,,1,"Rope\n2026-06-02,,2,\n2026-06-03,,3,"a, b"`;
    expect(parseCsv('expense', text)).toMatchObject({
      recordDrafts: [{amountCents: 200}, {amountCents: 300, notes: 'a, b'}],
      errors: [{lineNumber: 2, errorCode: 'unclosedQuote'}],
    });
  });

  it('reports a record that was sorted above the header', () => {
    const text = `2026-06-01,Fuel,1,\n${HEADER}\n2026-06-02,Fuel,2,`;
    expect(parseCsv('expense', text).errors).toEqual([
      {lineNumber: 1, errorCode: 'aboveHeader'},
    ]);
  });

  it('gives a draft or an error for every line that is not blank', () => {
    const cell = fc.oneof(
      fc.constantFrom(
        '2026-06-01',
        '1/2/26',
        '12.50',
        '1.250',
        '-3',
        'Fuel',
        'Total',
      ),
      fc.stringMatching(/^[^"\r\n]{0,8}1$/),
    );
    const line = fc
      .array(cell, {minLength: 1, maxLength: 5})
      .map(cells => cells.join(','));
    fc.assert(
      fc.property(fc.array(line, {minLength: 1}), lines => {
        const {recordDrafts, errors} = parseCsv(
          'expense',
          [HEADER, ...lines].join('\n'),
        );
        expect(recordDrafts.length + errors.length).toBe(lines.length);
      }),
      {seed: 7},
    );
  });
});

describe('refused files', () => {
  const buildRows = count => 'Date,Amount\n' + '2026-06-01,1\n'.repeat(count);

  it.each([
    ['an empty file', 'emptyFile', '\ufeff\r\n'],
    ['a header alone', 'emptyFile', 'Date,Amount\n'],
    ['a file without amounts', 'missingColumn', 'Date,Notes\n2026-06-01,a'],
    [
      'Windows-1252',
      'notUtf8',
      Buffer.from('Date,Amount\nfür,1', 'latin1').toString(),
    ],
    ['UTF-16', 'notUtf8', Buffer.from(buildRows(1), 'utf16le').toString()],
    ['an xlsx file', 'workbook', Buffer.from('504b03041400', 'hex').toString()],
    [
      'an xls file',
      'workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex').toString(),
    ],
    ['20,001 rows', 'tooManyRows', buildRows(20_001)],
    ['201 columns', 'tooManyColumns', `Date,Amount${',x'.repeat(199)}\n1,2`],
    [
      '60 unmatched quotes',
      'tooManyQuoteErrors',
      buildRows(1) + '"a"b,1\n'.repeat(60),
    ],
    ['more than 10 MB', 'fileTooLarge', 'a'.repeat(10 * 1024 * 1024 + 1)],
  ])('refuses %s with %s', (_name, errorCode, text) => {
    expect(parseCsv('expense', text)).toMatchObject({
      recordDrafts: [],
      errors: [{lineNumber: 1, errorCode}],
    });
  });

  it('accepts 20,000 rows', () => {
    expect(parseCsv('expense', buildRows(20_000)).recordDrafts).toHaveLength(
      20_000,
    );
  });
});

it('finds a row of unknown headers below a padded title', () => {
  const text = 'Boat:,Sea Lark,\nServiced,Fixed,Bill\n2026-06-01,Pump,12';

  expect(readCsvTable(text).headerLineNumber).toBe(2);
});

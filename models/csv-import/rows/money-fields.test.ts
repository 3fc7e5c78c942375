import {parseCsv, parseCsvRow} from '../../../__tests__/support/csv-files';

function buildFile(...amounts) {
  return ['Date;Amount', ...amounts.map(amount => `2026-06-01;${amount}`)].join(
    '\n',
  );
}

function parseAmount(text, options) {
  return parseCsvRow('expense', buildFile(text), options);
}

describe('amounts', () => {
  it.each([
    ['1,250.50', 125050],
    ['1.250,50 €', 125050],
    ['1\u202f250,50', 125050],
    ["1'250.50", 125050],
    ['€.50', 50],
    ['120,- €', 12000],
    ['SFr.50', 5000],
    ['1.25E+03', 125000],
    ['12.499999999', 1250],
  ])('reads %s', (text, amountCents) => {
    expect(parseAmount(text)).toMatchObject({amountCents});
  });

  it.each([
    ['negativeAmount', '-12.50'],
    ['negativeAmount', '(€12.50)'],
    ['negativeAmount', '12.50-'],
    ['zeroAmount', '0.00'],
    ['missingValue', '€ -'],
    ['invalidNumber', '12-15'],
    ['invalidNumber', '1,2,3'],
    ['invalidNumber', '#DIV/0!'],
    ['unknownCurrency', '12k'],
    ['unknownCurrency', '12 ₴'],
    ['tooManyDecimals', '1.234'],
    ['outOfRange', '1000000000000'],
  ])('reports %s for %s', (expected, text) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it('marks a rounded amount as adjusted', () => {
    expect(
      parseCsv('expense', buildFile('45.6789')).details.rows[0].adjustments,
    ).toEqual(['amountRounded']);
  });

  it('reads a bank statement with negatesAmounts', () => {
    expect(
      parseCsv('expense', buildFile('-12.50', '30'), {negatesAmounts: true}),
    ).toMatchObject({
      recordDrafts: [{amountCents: 1250}],
      errors: [{lineNumber: 3, errorCode: 'negativeAmount'}],
    });
  });
});

describe('decimal mark', () => {
  it('follows the column against the locale', () => {
    expect(parseCsv('expense', buildFile('1.250', '12,50'))).toMatchObject({
      recordDrafts: [{amountCents: 125000}, {amountCents: 1250}],
      details: {ambiguities: {decimalMark: null}},
    });
  });

  it('follows the locale in an ambiguous column, and says so', () => {
    expect(
      parseCsv('expense', buildFile('1.250'), {locale: 'de-DE'}),
    ).toMatchObject({
      recordDrafts: [{amountCents: 125000}],
      details: {
        ambiguities: {decimalMark: {format: ',', exampleText: '1.250'}},
      },
    });
  });

  it('follows another column before the locale', () => {
    expect(
      parseCsvRow(
        'service',
        'Date;Title;Hours;Cost\n2026-06-01;Oil;1.250;12,50',
      ),
    ).toMatchObject({engineHours: 1250});
  });

  it('follows the chosen mark', () => {
    expect(parseAmount('1.250', {decimalMark: ','})).toMatchObject({
      amountCents: 125000,
    });
  });
});

describe('currency', () => {
  it.each([
    ['12', 'EUR'],
    ['£12', 'GBP'],
    ['12 dkk', 'DKK'],
    ['US$12', 'USD'],
    ['$12 CAD', 'CAD'],
    ['12 zł', 'PLN'],
  ])('reads %s as %s', (text, currency) => {
    expect(parseAmount(text)).toMatchObject({currency});
  });

  it.each([
    ['header', 'Date,Amount (USD)\n2026-06-01,12'],
    ['currency column', 'Date,Amount,Currency\n2026-06-01,$12,usd'],
    ['title', 'Costs in USD\nDate,Amount\n2026-06-01,12'],
    ['cell, against the header', 'Date,Amount (€)\n2026-06-01,12 USD'],
  ])('takes it from the %s', (_name, text) => {
    expect(parseCsvRow('expense', text)).toMatchObject({currency: 'USD'});
  });

  it.each(['$12', '12 kr.', '¥12'])(
    'does not guess the currency of %s',
    text => {
      expect(parseAmount(text)).toBe('ambiguousCurrency');
    },
  );

  it('reads a shared symbol as the default currency that uses it', () => {
    expect(parseAmount('$12', {defaultCurrency: 'AUD'})).toMatchObject({
      currency: 'AUD',
    });
  });

  it('reads a shared symbol as the chosen currency', () => {
    expect(
      parseAmount('12 kr.', {currencyBySymbol: new Map([['kr', 'NOK']])}),
    ).toMatchObject({currency: 'NOK'});
  });

  it('reports a symbol that contradicts the currency column', () => {
    expect(
      parseCsvRow('expense', 'Date,Amount,Currency\n2026-06-01,£12,EUR'),
    ).toBe('conflictingCurrency');
  });
});

import * as fc from 'fast-check';
import {parseDecimalInput} from './decimal-input';
import {createFormatters} from './formatters';
import {convertToCents, CURRENCY_CODES, MAX_AMOUNT} from './money';

function buildFormatters(formatTag = 'en-GB', uses24HourClock = true) {
  return createFormatters({formatTag, uses24HourClock});
}

describe('dates', () => {
  it('shows the first of a month on that day in every time zone', () => {
    expect(buildFormatters().formatDate('2027-06-01')).toBe('1 Jun 2027');
  });

  it("follows the region's order", () => {
    expect(buildFormatters('en-US').formatDate('2027-06-01')).toBe(
      'Jun 1, 2027',
    );
  });

  it('omits the current year from a short date', () => {
    expect(buildFormatters().formatShortDate('2027-08-20', '2027-06-14')).toBe(
      '20 Aug',
    );
  });

  it('shows another year in a short date', () => {
    expect(buildFormatters().formatShortDate('2028-03-01', '2027-06-14')).toBe(
      '1 Mar 2028',
    );
  });

  it('shows a time as it was recorded', () => {
    expect(buildFormatters().formatDateTime('2027-06-01T23:30:00+09:30')).toBe(
      '1 Jun 2027, 23:30',
    );
  });

  it("follows the phone's 12-hour clock", () => {
    expect(
      buildFormatters('en-GB', false).formatDateTime(
        '2027-06-01T23:30:00+02:00',
      ),
    ).toMatch(/11:30\spm$/);
  });
});

describe('money', () => {
  it('shows two decimals for a whole amount', () => {
    expect(buildFormatters().formatMoney(24000, 'EUR')).toBe('€240.00');
  });

  it('shows no decimals for a currency without a minor unit', () => {
    expect(buildFormatters().formatAmount(150000, 'JPY')).toBe('1,500');
  });

  it('never rounds a stored amount', () => {
    expect(buildFormatters().formatAmount(150050, 'JPY')).toBe('1,500.50');
  });

  it('names a currency in the language', () => {
    expect(buildFormatters('fr-FR').formatCurrencyName('DKK')).toBe(
      'Couronne danoise',
    );
  });

  it.each([
    'en-GB',
    'en-US',
    'en-IN',
    'en-ZA',
    'de-DE',
    'de-AT',
    'de-CH',
    'es-ES',
    'es-MX',
    'fr-FR',
    'it-IT',
    'nl-NL',
  ])('parses a formatted amount back to itself in %s', formatTag => {
    const {formatAmount} = buildFormatters(formatTag);
    const cents = fc.oneof(
      fc.integer({min: 0, max: MAX_AMOUNT * 100}),
      fc.integer({min: 0, max: 200_000}).map(amount => amount * 100),
    );
    fc.assert(
      fc.property(
        cents,
        fc.constantFrom('JPY', ...CURRENCY_CODES),
        (amountCents, currency) => {
          const amount = parseDecimalInput(
            formatAmount(amountCents, currency),
            formatTag,
          );
          expect(convertToCents(amount ?? NaN)).toBe(amountCents);
        },
      ),
      {seed: 20270614},
    );
  });
});

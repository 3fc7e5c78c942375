import {createI18n} from '../translations';
import {
  createAmountSchema,
  createTextSchema,
  requireValue,
} from './field-schemas';
import {createFormatters} from './formatters';

function buildContext(formatTag = 'en-GB') {
  const {t} = createI18n(
    'en',
    createFormatters({formatTag, uses24HourClock: true}),
  );
  return {t, formatTag};
}

function getErrorMessage(schema, text: string) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('a text field', () => {
  it('parses blank text as null', () => {
    expect(createTextSchema(buildContext()).parse('  ')).toBeNull();
  });

  it('drops characters that the server cannot store', () => {
    expect(createTextSchema(buildContext()).parse('a\0b\ud83d')).toBe('ab');
  });

  it('keeps a surrogate pair', () => {
    expect(createTextSchema(buildContext()).parse('Sea \u{1f426}')).toBe(
      'Sea \u{1f426}',
    );
  });

  it('names the length limit', () => {
    expect(
      getErrorMessage(createTextSchema(buildContext(), 4000), 'a'.repeat(4001)),
    ).toBe('Use at most 4,000 characters.');
  });

  it('refuses blank text when required', () => {
    expect(
      getErrorMessage(
        requireValue(createTextSchema(buildContext()), 'Enter a title.'),
        ' ',
      ),
    ).toBe('Enter a title.');
  });
});

describe('an amount field', () => {
  it('parses cents without a floating-point error', () => {
    expect(createAmountSchema(buildContext()).parse('1.15')).toBe(115);
  });

  it.each([
    ['de-DE', '1,250', 'Use at most 2 decimal places.'],
    ['en-GB', '12abc', 'Enter a number.'],
    ['en-GB', '-1', 'Enter 0 or more.'],
    ['en-GB', '1000000000000', 'Enter 999,999,999,999 or less.'],
  ])(
    'in %s explains what is wrong with "%s"',
    (formatTag, text, expectedMessage) => {
      expect(
        getErrorMessage(createAmountSchema(buildContext(formatTag)), text),
      ).toBe(expectedMessage);
    },
  );
});

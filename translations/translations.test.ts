import {createI18n, TRANSLATIONS} from '.';
import {createFormatters} from '../models/formatters';
import {LANGUAGES, type Language} from '../models/locale';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';

/** Lists each string of `group` with its dotted key. */
function listEntries(group: object, keyPrefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

/** Ignores the count of a `_one` form, which a language may omit. */
function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listEntries(TRANSLATIONS[language]).map(([key, text]) => {
      const comparedText = key.endsWith('_one')
        ? text.replace(COUNT_PLACEHOLDER, '')
        : text;
      return [key, new Set(comparedText.match(PLACEHOLDER_PATTERN))];
    }),
  );
}

function listSingularKeysWithCount(language: Language) {
  return listEntries(TRANSLATIONS[language])
    .filter(
      ([key, text]) => key.endsWith('_one') && text.includes(COUNT_PLACEHOLDER),
    )
    .map(([key]) => key);
}

function formatEngineCount(language: Language, count: number) {
  const formatters = createFormatters({
    formatTag: 'en-GB',
    uses24HourClock: true,
  });
  return createI18n(language, formatters).t('home.hours.engineCount', {count});
}

describe('placeholders', () => {
  it.each(LANGUAGES.filter(language => language !== 'en'))(
    'are the same in %s as in English',
    language => {
      expect(getPlaceholdersByKey(language)).toEqual(
        getPlaceholdersByKey('en'),
      );
    },
  );

  it('include the count in French singular forms, which 0 also selects', () => {
    expect(listSingularKeysWithCount('fr')).toEqual(
      expect.arrayContaining(listSingularKeysWithCount('en')),
    );
  });
});

describe('plural selection', () => {
  it.each([
    ['en', '1 engine'],
    ['de', '1 Motor'],
    ['es', '1 motor'],
    ['fr', '1 moteur'],
    ['it', '1 motore'],
    ['nl', '1 motor'],
  ] as const)('formats a count of 1 in %s as "%s"', (language, expected) => {
    expect(formatEngineCount(language, 1)).toBe(expected);
  });

  it.each([
    ['en', '2 engines'],
    ['de', '2 Motoren'],
    ['es', '2 motores'],
    ['fr', '2 moteurs'],
    ['it', '2 motori'],
    ['nl', '2 motoren'],
  ] as const)('formats a count of 2 in %s as "%s"', (language, expected) => {
    expect(formatEngineCount(language, 2)).toBe(expected);
  });

  it.each([
    ['en', '0 engines'],
    ['de', '0 Motoren'],
    ['es', '0 motores'],
    ['fr', '0 moteur'],
    ['it', '0 motori'],
    ['nl', '0 motoren'],
  ] as const)('formats a count of 0 in %s as "%s"', (language, expected) => {
    expect(formatEngineCount(language, 0)).toBe(expected);
  });
});

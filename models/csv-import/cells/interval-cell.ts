import {createTokenSet, getMatchKey} from '../tokens';

const ANNUAL_WORDS = createTokenSet(`
  annual annually yearly jahrlich anual anualmente annuel annuelle annuale jaarlijks
`);
const MONTHLY_WORDS = createTokenSet(
  'monthly monatlich mensual mensuel mensuelle mensile maandelijks',
);

/** Returns the months of an interval that is written as a word, such as "Annually". */
export function parseIntervalWord(text: string): number | null {
  const word = getMatchKey(text);
  if (ANNUAL_WORDS.has(word)) {
    return 12;
  }
  return MONTHLY_WORDS.has(word) ? 1 : null;
}

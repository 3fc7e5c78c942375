import {CURRENCY_CODES} from '../../money';
import {hasCurrencySymbol} from '../tokens';

const DOLLARS =
  'USD CAD AUD NZD XCD BSD BBD BMD BZD FJD HKD JMD KYD SGD TTD TWD';
const PESOS = 'MXN ARS CLP COP DOP UYU';

/** Tokens, and the currencies that each can mean. */
const CURRENCY_TOKENS: Record<string, string> = {
  '€ euro euros': 'EUR',
  '£ pound pounds sterling': 'GBP',
  $: `${DOLLARS} ${PESOS}`,
  'dollar dollars': DOLLARS,
  'peso pesos': `${PESOS} PHP`,
  'us$ us': 'USD',
  'c$ ca$ can$ ca': 'CAD',
  'a$ au$': 'AUD',
  nz$: 'NZD',
  ec$: 'XCD',
  hk$: 'HKD',
  s$: 'SGD',
  mx$: 'MXN',
  r$: 'BRL',
  'kr kroner kronor kronen': 'DKK NOK SEK ISK',
  dkr: 'DKK',
  nkr: 'NOK',
  skr: 'SEK',
  '¥ ￥': 'JPY CNY',
  'yen jp': 'JPY',
  'fr francs': 'CHF XPF',
  'sfr franken': 'CHF',
  // Withdrawn in 2023, but common in the records of Adriatic cruises.
  'hrk kn kuna': 'HRK',
  zl: 'PLN',
  kc: 'CZK',
  r: 'ZAR',
  '₺ tl': 'TRY',
  '₹': 'INR',
  '₩': 'KRW',
  '₪': 'ILS',
  '₱': 'PHP',
  '฿': 'THB',
};

const CURRENCIES_BY_TOKEN = new Map<string, readonly string[]>([
  ...CURRENCY_CODES.map(code => [code.toLowerCase(), [code]] as const),
  ...DOLLARS.split(' ').map(
    code => [`${code.toLowerCase()}$`, [code]] as const,
  ),
  ...Object.entries(CURRENCY_TOKENS).flatMap(([tokens, codes]) =>
    tokens.split(' ').map(token => [token, codes.split(' ')] as const),
  ),
]);

/** Also true for a symbol whose currency is not known. */
export function isCurrencyToken(token: string): boolean {
  return CURRENCIES_BY_TOKEN.has(token) || hasCurrencySymbol(token);
}

/** Lists the ISO 4217 codes that `token` can mean. */
export function listTokenCurrencies(token: string): readonly string[] {
  return CURRENCIES_BY_TOKEN.get(token) ?? [];
}

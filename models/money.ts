import {codes} from 'currency-codes';

export interface Money {
  /** Integer hundredths, in every currency. */
  amountCents: number;
  currency: string;
}

export const MAX_AMOUNT = 999_999_999_999;

// ISO 4217 also lists metals, funds and test codes, which nobody pays with.
const NON_CURRENCY_CODES =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|XAG|XAU|XB[A-D]|XDR|XPD|XPT|XSU|XTS|XUA|XXX)$/;

export const CURRENCY_CODES: readonly string[] = codes().filter(
  code => !NON_CURRENCY_CODES.test(code),
);

export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

/** Returns one total for each currency: `defaultCurrency` first, then by code. */
export function sumByCurrency(
  amounts: readonly Money[],
  defaultCurrency: string,
): Money[] {
  const centsByCurrency = new Map<string, number>();
  for (const {amountCents, currency} of amounts) {
    centsByCurrency.set(
      currency,
      (centsByCurrency.get(currency) ?? 0) + amountCents,
    );
  }
  const totals = Array.from(centsByCurrency, ([currency, amountCents]) => ({
    amountCents,
    currency,
  })).sort((first, second) => (first.currency < second.currency ? -1 : 1));
  return [
    ...totals.filter(total => total.currency === defaultCurrency),
    ...totals.filter(total => total.currency !== defaultCurrency),
  ];
}

// Leading apostrophes match too, so that unescaping restores every text exactly.
const FORMULA_START = /^'*\s*[=+\-@＝＋－＠\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}

import {CATEGORY_ALIASES, KIND_ALIASES} from '../../csv/value-aliases';
import {createAliasLookup} from '../tokens';

const INCOME_LABEL =
  /^(income|refund|einnahmen?|erstattung|ingresos?|reembolso|recettes?|remboursement|entrat[ae]|rimborso|inkomsten|terugbetaling)$/i;
const UNCHECKED_LABEL = /^(no?|false|nein|falsch|falso|non|faux|nee|onwaar)$/i;

export const findCategory = createAliasLookup(CATEGORY_ALIASES);
export const findKind = createAliasLookup(KIND_ALIASES);

export function isIncomeLabel(text: string): boolean {
  return INCOME_LABEL.test(text);
}

export function isUncheckedLabel(text: string): boolean {
  return UNCHECKED_LABEL.test(text);
}

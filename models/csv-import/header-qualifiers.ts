import type {CsvField} from '../csv/columns';
import {isCurrencyToken} from './cells/currency-tokens';
import {findEngineSide} from './engine-names';
import {AMOUNT_FIELDS, DATE_FIELDS, isFieldUnit} from './field-kinds';
import {createTokenSet} from './tokens';

const PREPOSITIONS = createTokenSet('in en');
const FULL_AMOUNT_WORDS = createTokenSet(`
  incl inc including gross vat gst tax paid inkl brutto mwst
  con iva incluido pagado ttc paye inclusa pagato btw betaald
`);
// They name the record itself, as in "Date of purchase" and "Work carried out".
const RECORD_WORDS = createTokenSet(`
  service work job task maintenance repair item description expense purchase
  payment transaction invoice done performed completed carried out paid
  der arbeit arbeiten wartung ausgabe durchgefuhrte ausgefuhrte
  servicio trabajo gasto compra pago factura realizado realizados
  intervention travaux entretien depense achat paiement facture effectues realises
  intervento lavoro lavori spesa acquisto pagamento fattura eseguito eseguiti
  werk werkzaamheden onderhoud uitgave aankoop uitgevoerd uitgevoerde
`);
const RECORD_WORD_FIELDS: readonly CsvField[] = [
  'date',
  'title',
  'kind',
  'category',
  'notes',
];
// A trip stores the reading at its end, so "Engine hours start" is not matched.
const READING_WORDS = createTokenSet(
  '1 2 3 4 end finish final ende fin fine eind einde',
);
const DATE_PATTERN_TOKEN = /^([dtjg]{1,2}|m{1,3}|[yja]{2,4}|date|time)$/;

/** Whether a qualifier keeps a header's meaning: "Fuel (gal)" does, and "Fuel (L/h)" does not. */
export function acceptsQualifier(
  field: CsvField,
  qualifier: readonly string[],
): boolean {
  const tokens = qualifier.filter(token => !PREPOSITIONS.has(token));
  if (tokens.length === 0) {
    return qualifier.length === 0;
  }
  return (
    isFieldUnit(field, tokens.join('')) ||
    tokens.every(token => acceptsToken(field, token))
  );
}

function acceptsToken(field: CsvField, token: string): boolean {
  if (RECORD_WORD_FIELDS.includes(field) && RECORD_WORDS.has(token)) {
    return true;
  }
  if (AMOUNT_FIELDS.includes(field)) {
    return isCurrencyToken(token) || FULL_AMOUNT_WORDS.has(token);
  }
  if (DATE_FIELDS.includes(field)) {
    return DATE_PATTERN_TOKEN.test(token);
  }
  if (field === 'engineHours') {
    return (
      READING_WORDS.has(token) ||
      isFieldUnit(field, token) ||
      findEngineSide(token) !== undefined
    );
  }
  return field === 'engine' && READING_WORDS.has(token);
}

import type {PaperSize} from '../../../services/print-service';

const LETTER_COUNTRY_CODES = /^(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

export function getPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.test(countryCode) ? 'letter' : 'a4';
}

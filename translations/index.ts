// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Formatters} from '../models/formatters';
import {LANGUAGES, type Language} from '../models/locale';
import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {nl} from './nl';

export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

export const TRANSLATIONS: Record<Language, Translation> = {
  en,
  de,
  es,
  fr,
  it,
  nl,
};

export function createI18n(language: Language, formatters: Formatters): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, {translation: TRANSLATIONS[code]}]),
    ),
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes them itself.
    interpolation: {escapeValue: false},
  });
  // `{{value, number}}` follows the phone's region, not the language.
  i18n.services.formatter?.add('number', (value: number) =>
    formatters.formatNumber(value, 2),
  );
  return i18n;
}

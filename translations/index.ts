// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Formatters} from '../models/formatters';
import type {Language} from '../models/locale';
import {de} from './de';
import {en} from './en';
import {nl} from './nl';

export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

export function createI18n(language: Language, formatters: Formatters): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      de: {translation: de},
      nl: {translation: nl},
    },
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

import type {i18n as I18n, TFunction} from 'i18next';
import {createFormatters, type Formatters} from '../models/formatters';
import type {AppServices} from '../services/app-services';
import {createI18n} from '../translations';

/** What every account on the device shares. */
export interface AppEnvironment {
  services: AppServices;
  formatters: Formatters;
  i18n: I18n;
  t: TFunction;
}

export function createAppEnvironment(services: AppServices): AppEnvironment {
  const formatters = createFormatters(services.locale);
  const i18n = createI18n(services.locale.language, formatters);
  return {services, formatters, i18n, t: i18n.t};
}

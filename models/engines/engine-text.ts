import type {TFunction} from 'i18next';
import type {Formatters} from '../formatters';
import type {Engine} from '../records';
import {HOURS_FRACTION_DIGITS} from './engine-hours';

/** "Yanmar 3YM30", or null when neither is set. */
export function getMakeAndModel({
  make,
  model,
}: Pick<Engine, 'make' | 'model'>): string | null {
  return [make, model].filter(Boolean).join(' ') || null;
}

/** "Port", else "Yanmar 3YM30", else "Engine". */
export function getEngineName(
  engine: Pick<Engine, 'position' | 'make' | 'model'>,
  t: TFunction,
): string {
  return engine.position ?? getMakeAndModel(engine) ?? t('engines.unnamed');
}

/** 1,262.4 h */
export function formatHours(
  hours: number,
  t: TFunction,
  {formatFixed}: Formatters,
): string {
  return t('common.hours', {value: formatFixed(hours, HOURS_FRACTION_DIGITS)});
}

import type {TFunction} from 'i18next';
import {roundToDigits} from '../../models/numbers';

export function formatFileSize(sizeBytes: number, t: TFunction): string {
  const sizeKb = Math.ceil(sizeBytes / 1024);
  return sizeKb < 1000
    ? t('files.sizeKb', {value: sizeKb})
    : t('files.sizeMb', {value: roundToDigits(sizeKb / 1024, 1)});
}

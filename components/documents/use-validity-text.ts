import {useTranslation} from 'react-i18next';
import type {Document} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';

/** "until 4 Jul" or "no expiry" */
export function useValidityText({expiryDate}: Document): string {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const today = useAppSelector(selectToday);
  return expiryDate === null
    ? t('documents.validity.noExpiry')
    : t('documents.validity.until', {date: formatShortDate(expiryDate, today)});
}

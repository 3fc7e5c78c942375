import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '../../models/dates';
import type {Document} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {
  selectExpiryStatus,
  selectRenewalByDocumentId,
} from '../../store/documents/document-selectors';
import {useAppSelector} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {APPEARANCE_BY_EXPIRY_STATUS} from './document-icons';

function formatDaysLeft(dayCount: number, t: TFunction): string {
  if (dayCount === 0) {
    return t('documents.viewer.expiresToday');
  }
  return dayCount > 0
    ? t('documents.viewer.expiresIn', {count: dayCount})
    : t('documents.viewer.expiredAgo', {count: -dayCount});
}

/** Says that a document is renewed, expired or about to expire. Otherwise it renders nothing. */
export function ExpiryBanner({
  document,
}: {
  document: Document;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const status = useAppSelector(state => selectExpiryStatus(state, document));
  const renewal = useAppSelector(state =>
    selectRenewalByDocumentId(state).get(document.id),
  );

  if (renewal) {
    return (
      <Banner
        shape="strip"
        icon={CalendarCheck}
        message={t('documents.viewer.renewed')}
        action={{
          label: t('documents.viewer.openRenewal'),
          onPress: () =>
            navigation.navigate('DocumentViewer', {documentId: renewal.id}),
        }}
      />
    );
  }
  if (status === 'valid' || document.expiryDate === null) {
    return null;
  }
  return (
    <Banner
      {...APPEARANCE_BY_EXPIRY_STATUS[status]}
      shape="strip"
      message={formatDaysLeft(countDaysBetween(today, document.expiryDate), t)}
    />
  );
}

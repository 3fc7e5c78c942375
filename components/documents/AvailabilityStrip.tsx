import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../store/device/device-slice';
import {
  selectListedDocuments,
  selectUnavailableDocumentIds,
} from '../../store/documents/document-selectors';
import {useAppSelector} from '../common/app-hooks';
import {Banner} from '../common/Banner';

/** Says whether the listed documents open without a connection. Online, it shows only while some would not. */
export function AvailabilityStrip(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const documentCount = useAppSelector(selectListedDocuments).length;
  const unavailableCount = useAppSelector(selectUnavailableDocumentIds).size;

  if (unavailableCount > 0) {
    const messageKey = isOnline ? 'incomplete' : 'offlineIncomplete';
    return (
      <Banner
        shape="strip"
        tone={isOnline ? 'accent' : 'warning'}
        icon={isOnline ? CloudDownload : CloudOff}
        message={t(`documents.availability.${messageKey}`, {
          count: unavailableCount,
        })}
      />
    );
  }
  if (isOnline || documentCount === 0) {
    return null;
  }
  return (
    <Banner
      shape="strip"
      icon={CloudOff}
      message={t('documents.availability.offlineComplete', {
        count: documentCount,
      })}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWaitingUploadCount} from '../../store/files/upload-selectors';
import {
  selectBackupState,
  selectLastSyncAt,
  selectRefusedItems,
  selectWaitingChangeCount,
} from '../../store/sync/sync-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {BACKUP_APPEARANCE} from './backup-appearance';

/** "3 changes waiting · 1 file waiting", or the time of the last backup when nothing waits. */
function useBackupSummary(): string | null {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const changeCount = useAppSelector(selectWaitingChangeCount);
  const fileCount = useAppSelector(selectWaitingUploadCount);
  const refusedCount = useAppSelector(
    state => selectRefusedItems(state).length,
  );
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const counts = joinDetails(
    changeCount > 0 && t('sync.summary.changes', {count: changeCount}),
    fileCount > 0 && t('sync.summary.files', {count: fileCount}),
    refusedCount > 0 && t('sync.summary.refused', {count: refusedCount}),
  );
  return counts || (lastSyncAt && formatDateTime(lastSyncAt));
}

export function BackupStatusRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backupState = useAppSelector(selectBackupState);
  return (
    <Row
      leading={<IconTile {...BACKUP_APPEARANCE[backupState]} />}
      title={t(`sync.states.${backupState}.title`)}
      subtitle={useBackupSummary()}
      hasChevron
      onPress={() => navigation.navigate('BackupStatus')}
    />
  );
}

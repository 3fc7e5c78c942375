import FileUp from 'lucide-react-native/icons/file-up';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectWaitingUploadCount} from '../../store/files/upload-selectors';
import {
  selectBackupState,
  selectLastSyncAt,
  selectWaitingChangeCount,
} from '../../store/sync/sync-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {StatusCard} from '../common/StatusCard';
import {IconTile} from '../common/Tiles';
import {BACKUP_APPEARANCE} from './backup-appearance';

export function BackupHeadline(): ReactElement {
  const {t} = useTranslation();
  const backupState = useAppSelector(selectBackupState);
  return (
    // Focusable, so that a keyboard can scroll a list without controls.
    <View tabIndex={0}>
      <StatusCard
        {...BACKUP_APPEARANCE[backupState]}
        title={t(`sync.states.${backupState}.title`)}
        message={t(`sync.states.${backupState}.message`)}
      />
    </View>
  );
}

export function BackupFigures(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const changeCount = useAppSelector(selectWaitingChangeCount);
  const fileCount = useAppSelector(selectWaitingUploadCount);
  return (
    <Card>
      <Row
        leading={<IconTile icon={Clock} />}
        title={t('sync.lastBackup')}
        subtitle={
          lastSyncAt ? formatDateTime(lastSyncAt) : t('sync.noBackupYet')
        }
      />
      <Row
        leading={
          <IconTile
            icon={PencilLine}
            tone={changeCount > 0 ? 'warning' : 'accent'}
          />
        }
        title={t('sync.records')}
        subtitle={
          changeCount > 0
            ? t('sync.summary.changes', {count: changeCount})
            : t('sync.nothingWaiting')
        }
      />
      <Row
        leading={
          <IconTile icon={FileUp} tone={fileCount > 0 ? 'warning' : 'accent'} />
        }
        title={t('sync.files')}
        subtitle={
          fileCount > 0
            ? t('sync.summary.files', {count: fileCount})
            : t('sync.nothingWaiting')
        }
      />
    </Card>
  );
}

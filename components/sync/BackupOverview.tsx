import FileUp from 'lucide-react-native/icons/file-up';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectWaitingUploadCount} from '../../store/files/upload-selectors';
import {
  selectBackupState,
  selectLastSyncAt,
  selectWaitingChangeCount,
} from '../../store/sync/sync-selectors';
import {TONE_COLORS} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {BACKUP_APPEARANCE} from './backup-appearance';

export function BackupHeadline(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const backupState = useAppSelector(selectBackupState);
  const {icon, tone} = BACKUP_APPEARANCE[backupState];
  const {content, container} = TONE_COLORS[tone];
  return (
    <Card>
      {/* Focusable, so that a keyboard can scroll a list without controls. */}
      <View tabIndex={0} style={styles.headline}>
        <View style={[styles.graphic, {backgroundColor: colors[container]}]}>
          <Icon icon={icon} color={content} size={40} />
        </View>
        <AppText variant="headline" role="heading" isCentered>
          {t(`sync.states.${backupState}.title`)}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t(`sync.states.${backupState}.message`)}
        </AppText>
      </View>
    </Card>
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

const styles = StyleSheet.create({
  headline: {gap: SPACING.sm, padding: SPACING.xl},
  graphic: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
});

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBackupState} from '../../store/sync/sync-selectors';
import {useAppSelector} from '../common/app-hooks';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {BACKUP_APPEARANCE} from './backup-appearance';

export function BackupStatusButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backupState = useAppSelector(selectBackupState);
  return (
    <HeaderButton
      icon={BACKUP_APPEARANCE[backupState].icon}
      label={t('sync.statusLabel', {
        status: t(`sync.states.${backupState}.title`),
      })}
      onPress={() => navigation.navigate('BackupStatus')}
    />
  );
}

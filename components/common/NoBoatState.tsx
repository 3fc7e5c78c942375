import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsRestored} from '../../store/sync/sync-slice';
import {useAppSelector} from './app-hooks';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** What a tab shows before the account has a boat. `message` says what the tab is for. */
export function NoBoatState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRestored = useAppSelector(selectIsRestored);
  if (!isRestored) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('sync.restore.noBoatTitle')}
        message={t('sync.restore.noBoatMessage')}>
        <Button
          label={t('sync.restore.noBoatAction')}
          onPress={() => navigation.navigate('BackupStatus')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Sailboat}
      title={t('common.noBoat.title')}
      message={message}>
      <Button
        label={t('common.noBoat.action')}
        onPress={() => navigation.navigate('BoatEdit', {})}
      />
    </EmptyState>
  );
}

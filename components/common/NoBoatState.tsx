import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBoats} from '../../store/records/boat-selection';
import {selectIsRestored} from '../../store/sync/sync-slice';
import {useAppSelector} from './app-hooks';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** What a screen shows while the account has no active boat. `message` says what the screen is for. */
export function NoBoatState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRestored = useAppSelector(selectIsRestored);
  const archivedBoatCount = useAppSelector(state => selectBoats(state).length);

  function addBoat(): void {
    navigation.navigate('BoatEdit', {});
  }

  function openBoatList(): void {
    navigation.navigate(
      'Tabs',
      {
        screen: 'HomeTab',
        params: {screen: 'BoatList', initial: false, pop: true},
      },
      {pop: true},
    );
  }

  if (archivedBoatCount > 0) {
    return (
      <EmptyState
        icon={Archive}
        title={t('home.allArchived.title')}
        message={t('home.allArchived.message', {count: archivedBoatCount})}>
        <Button label={t('home.allArchived.action')} onPress={openBoatList} />
        <Button variant="tonal" label={t('boats.add')} onPress={addBoat} />
      </EmptyState>
    );
  }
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
      <Button label={t('common.noBoat.action')} onPress={addBoat} />
    </EmptyState>
  );
}

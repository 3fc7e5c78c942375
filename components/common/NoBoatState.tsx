import {useNavigation} from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** What a tab shows before the account has a boat. `message` says what the tab is for. */
export function NoBoatState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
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

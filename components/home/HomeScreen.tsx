import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.tabs.home')}
      headerBottom={<BoatSwitcher />}
      headerRight={
        <HeaderButton
          label={t('settings.title')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'HomeTab',
              params: {screen: 'Settings'},
            })
          }
        />
      }>
      <NoBoatState message={t('common.tabs.home')} />
    </Screen>
  );
}

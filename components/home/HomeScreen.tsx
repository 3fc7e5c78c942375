import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Logo} from '../../assets/Logo';
import {
  selectActiveBoats,
  selectBoats,
} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import type {StackScreenProps} from '../routes';
import {BackupStatusButton} from '../sync/BackupStatusButton';
import {Dashboard} from './Dashboard';
import {EmptyHome} from './EmptyHome';
import type {HomeStackRoutes} from './routes';

export function HomeScreen({
  navigation,
}: StackScreenProps<HomeStackRoutes, 'Home'>): ReactElement {
  const {t} = useTranslation();
  const hasBoat = useAppSelector(state => selectBoats(state).length > 0);
  const hasActiveBoat = useAppSelector(
    state => selectActiveBoats(state).length > 0,
  );
  const settingsButton = (
    <HeaderButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      title={t('common.appName')}
      titleIcon={<Logo size={20} />}
      headerRight={hasBoat ? <BackupStatusButton /> : settingsButton}
      headerBottom={<BoatSwitcher />}>
      {hasActiveBoat ? <Dashboard /> : <EmptyHome />}
    </Screen>
  );
}

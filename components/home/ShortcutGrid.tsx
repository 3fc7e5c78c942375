import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RADIUS} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ButtonGrid} from './ButtonGrid';
import type {HomeNavigation} from './routes';
import {useIsNarrowScreen} from './use-is-narrow-screen';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function Shortcut({icon, label, onPress}: ShortcutProps): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon icon={icon} size={22} />
      <AppText
        variant={isNarrowScreen ? 'badge' : 'label'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ShortcutGrid(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation<HomeNavigation>();
  return (
    <ButtonGrid>
      <Shortcut
        icon={Sailboat}
        label={t('boats.title')}
        onPress={() => navigate('BoatList')}
      />
      <Shortcut
        icon={Wrench}
        label={t('common.tabs.maintenance')}
        onPress={() => navigate('MaintenanceTab')}
      />
      <Shortcut
        icon={FileText}
        label={t('common.tabs.documents')}
        onPress={() => navigate('DocumentsTab')}
      />
      <Shortcut
        icon={Route}
        label={t('common.tabs.trips')}
        onPress={() => navigate('TripsTab')}
      />
      <Shortcut
        icon={Wallet}
        label={t('common.tabs.expenses')}
        onPress={() => navigate('ExpensesTab', {screen: 'Expenses', pop: true})}
      />
      <Shortcut
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigate('Settings')}
      />
    </ButtonGrid>
  );
}

const useStyles = createThemedStyles(colors => ({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));

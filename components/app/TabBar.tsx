import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectUrgentDocumentCount} from '../../store/documents/document-selectors';
import {selectUrgentReminderCount} from '../../store/maintenance/reminder-selectors';
import {CONTENT_COLUMN, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import type {TabRoutes} from '../routes';

const MAX_SHOWN_COUNT = 99;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const urgentReminderCount = useAppSelector(selectUrgentReminderCount);
  const urgentDocumentCount = useAppSelector(selectUrgentDocumentCount);

  function getTabProps(
    name: keyof TabRoutes,
  ): Pick<TabProps, 'isSelected' | 'onPress'> {
    const route = state.routes.find(candidate => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    return {
      isSelected,
      onPress() {
        // A selected tab's stack answers this event by returning to its first screen.
        navigation.emit({
          type: 'tabPress',
          target: route?.key,
          canPreventDefault: true,
        });
        if (!isSelected) {
          navigation.navigate(name);
        }
      },
    };
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        <Tab
          icon={House}
          label={t('common.tabs.home')}
          {...getTabProps('HomeTab')}
        />
        <Tab
          icon={Wrench}
          count={urgentReminderCount}
          label={t('common.tabs.maintenance')}
          {...getTabProps('MaintenanceTab')}
        />
        <Tab
          icon={FileText}
          count={urgentDocumentCount}
          label={t('common.tabs.documents')}
          {...getTabProps('DocumentsTab')}
        />
        <Tab
          icon={Route}
          label={t('common.tabs.trips')}
          {...getTabProps('TripsTab')}
        />
        <Tab
          icon={Wallet}
          label={t('common.tabs.expenses')}
          {...getTabProps('ExpensesTab')}
        />
      </View>
    </View>
  );
}

interface TabProps {
  icon: LucideIcon;
  label: string;
  /** The number of records that need attention. */
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  icon,
  label,
  count = 0,
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'onBrandMuted';
  // As in the system's tab bar, labels keep their size and a long press enlarges them.
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        count > 0 ? t('common.tabs.withCount', {label, count}) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} color={color} size={22} />
        {count > 0 && (
          <View style={styles.count}>
            <AppText variant="tabLabel" color="brand" allowFontScaling={false}>
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.brand},
  tabs: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  // The negative margin leaves a short label's spare width to the long ones.
  pill: {
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: 15,
    paddingVertical: SPACING.xs,
    borderRadius: 15,
  },
  selectedPill: {backgroundColor: colors.brandOverlay},
  count: {
    position: 'absolute',
    top: -3,
    left: 32,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onBrand,
  },
}));

import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  selectActiveBoats,
  selectBoats,
} from '../../store/records/boat-selection';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {useAppSelector, useServices} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {ScrollContent} from '../common/screen/ScrollContent';
import {SegmentedControl} from '../common/SegmentedControl';
import {PermissionBanner} from '../notifications/PermissionBanner';
import type {StackScreenProps} from '../routes';
import {HistoryList} from './HistoryList';
import type {MaintenanceStackRoutes} from './routes';
import {UpcomingList} from './UpcomingList';

const SECTIONS = ['upcoming', 'history'] as const;

export function MaintenanceScreen({
  navigation,
  route,
}: StackScreenProps<MaintenanceStackRoutes, 'Maintenance'>): ReactElement {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const hasBoat = useAppSelector(selectBoats).length > 0;
  const hasActiveBoat = useAppSelector(selectActiveBoats).length > 0;
  const section = route.params?.section ?? 'upcoming';

  async function openAddMenu(): Promise<void> {
    const routeName = await dialogs.showActionSheet({
      title: t('maintenance.addMenuTitle'),
      cancelLabel: t('common.cancel'),
      actions: [
        {id: 'ReminderEdit', label: t('maintenance.newReminder')},
        {id: 'ServiceEdit', label: t('maintenance.logService')},
      ],
    });
    if (routeName) {
      navigation.navigate(routeName, {});
    }
  }

  return (
    <Screen
      title={t('common.tabs.maintenance')}
      headerRight={
        hasActiveBoat && (
          <HeaderButton
            icon={Plus}
            label={t('common.add')}
            onPress={openAddMenu}
          />
        )
      }
      headerBottom={<BoatSwitcher />}>
      <PermissionBanner shape="strip" />
      {hasBoat ? (
        <>
          <View style={styles.sectionControl}>
            <SegmentedControl
              label={t('common.tabs.maintenance')}
              options={SECTIONS.map(value => ({
                value,
                label: t(`maintenance.sections.${value}`),
              }))}
              value={section}
              onChange={value => navigation.setParams({section: value})}
            />
          </View>
          {section === 'upcoming' ? <UpcomingList /> : <HistoryList />}
        </>
      ) : (
        <ScrollContent>
          <NoBoatState message={t('maintenance.noBoat')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionControl: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

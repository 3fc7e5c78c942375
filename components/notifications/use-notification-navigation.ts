import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {isReminderOpen} from '../../models/maintenance/reminder-state';
import type {NotificationTarget} from '../../models/notifications/notification-content';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectSelectedBoatId} from '../../store/records/boat-selection';
import {selectRecord} from '../../store/records/record-selectors';
import {boatSelected} from '../../store/settings/settings-slice';
import type {AppStore} from '../../store/store-types';
import {useAppStore, useServices} from '../common/app-hooks';
import type {RootRoutes} from '../routes';

type TabsNavigation = NativeStackNavigationProp<RootRoutes, 'Tabs'>;

/** Opens the record or list of a tapped alert. Call it from the `Tabs` screen. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation<TabsNavigation>();
  const store = useAppStore();
  const {notifications} = useServices();

  useEffect(
    () =>
      notifications.onPress(data => {
        const target = data as NotificationTarget;
        if (!openRecord(target, navigation, store)) {
          openList(target, navigation, store);
        }
      }),
    [navigation, notifications, store],
  );
}

/** Pushes the record above any open form. Returns false for a list, and for a record that is done or deleted. */
function openRecord(
  {screen, recordId, boatId}: NotificationTarget,
  navigation: TabsNavigation,
  store: AppStore,
): boolean {
  const state = store.getState();
  const reminder = selectRecord(state, 'reminder', recordId);
  if (screen === 'reminder' && reminder && isReminderOpen(reminder)) {
    navigation.push('ReminderEdit', {reminderId: recordId});
    return true;
  }
  if (screen === 'document' && selectRecord(state, 'document', recordId)) {
    navigation.push('DocumentViewer', {documentId: recordId});
    return true;
  }
  if (screen === 'engineHours' && selectBoatEngines(state, boatId).length > 0) {
    navigation.push('UpdateHours', {boatId});
    return true;
  }
  return false;
}

function openList(
  {screen, boatId}: NotificationTarget,
  navigation: TabsNavigation,
  store: AppStore,
): void {
  const params = getListParams(screen);
  if (!params) {
    return;
  }
  if (selectSelectedBoatId(store.getState()) !== boatId) {
    store.dispatch(boatSelected(null));
  }
  // Unlike `navigate`, this changes the tab without closing a form above it.
  navigation.setParams(params);
}

/** Returns undefined for a notification that is not an alert, such as a push message. */
function getListParams(
  screen: NotificationTarget['screen'],
): RootRoutes['Tabs'] {
  switch (screen) {
    case 'reminder':
    case 'reminderList':
    case 'engineHours':
      return {
        screen: 'MaintenanceTab',
        params: {screen: 'Maintenance', params: {section: 'upcoming'}},
      };
    case 'document':
    case 'documentList':
      return {screen: 'DocumentsTab', params: {screen: 'Documents'}};
    case 'home':
      return {screen: 'HomeTab', params: {screen: 'Home', pop: true}};
    default:
      return undefined;
  }
}

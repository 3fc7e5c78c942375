import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {DARK_COLORS, LIGHT_COLORS} from '../styles/colors';
import {useIsDarkMode} from '../styles/theme';
import {TabBar} from './app/TabBar';
import {TabPreloader, type TabPreloaderProps} from './app/TabPreloader';
import {boatModals} from './boats';
import {csvImportModals} from './csv-import';
import {dataExportModals} from './data-export';
import {documentModals, DocumentsNavigator} from './documents';
import {engineModals} from './engines';
import {expenseModals, ExpensesNavigator} from './expenses';
import {fileModals} from './files';
import {HomeNavigator} from './home';
import {maintenanceModals, MaintenanceNavigator} from './maintenance';
import {useNotificationNavigation} from './notifications/use-notification-navigation';
import {photoModals} from './photos';
import {RootStack, SCREEN_OPTIONS, type TabRoutes} from './routes';
import {syncModals} from './sync';
import {templateModals} from './templates';
import {tripModals, TripsNavigator} from './trips';

const Tabs = createBottomTabNavigator<TabRoutes>();

const LIGHT_THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: LIGHT_COLORS.background},
};
const DARK_THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: DARK_COLORS.background},
};

// A native modal presentation would cover toasts and Sign-in on iOS.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
} as const;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabPreloader(props: TabPreloaderProps): ReactElement {
  return <TabPreloader {...props} />;
}

function TabNavigator(): ReactElement {
  useNotificationNavigation();
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}
      layout={renderTabPreloader}>
      <Tabs.Screen name="HomeTab" component={HomeNavigator} />
      <Tabs.Screen name="MaintenanceTab" component={MaintenanceNavigator} />
      <Tabs.Screen name="DocumentsTab" component={DocumentsNavigator} />
      <Tabs.Screen name="TripsTab" component={TripsNavigator} />
      <Tabs.Screen name="ExpensesTab" component={ExpensesNavigator} />
    </Tabs.Navigator>
  );
}

/** Five tabs, with each feature's forms and viewers as modals above them. */
export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useIsDarkMode() ? DARK_THEME : LIGHT_THEME}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Group screenOptions={MODAL_OPTIONS}>
          {boatModals}
          {engineModals}
          {photoModals}
          {maintenanceModals}
          {templateModals}
          {documentModals}
          {fileModals}
          {tripModals}
          {expenseModals}
          {syncModals}
          {csvImportModals}
          {dataExportModals}
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RootStack, SCREEN_OPTIONS} from '../routes';
import {MaintenanceScreen} from './MaintenanceScreen';
import {ReminderEditScreen} from './ReminderEditScreen';
import type {MaintenanceStackRoutes} from './routes';
import {ServiceEditScreen} from './ServiceEditScreen';

const Stack = createNativeStackNavigator<MaintenanceStackRoutes>();

export function MaintenanceNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
    </Stack.Navigator>
  );
}

export const maintenanceModals = (
  <>
    <RootStack.Screen name="ReminderEdit" component={ReminderEditScreen} />
    <RootStack.Screen name="ServiceEdit" component={ServiceEditScreen} />
  </>
);

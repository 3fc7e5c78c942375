import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SCREEN_OPTIONS} from '../routes';
import {MaintenanceScreen} from './MaintenanceScreen';
import type {MaintenanceStackRoutes} from './routes';

const Stack = createNativeStackNavigator<MaintenanceStackRoutes>();

export function MaintenanceNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
    </Stack.Navigator>
  );
}

export const maintenanceModals = <></>;

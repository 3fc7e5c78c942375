import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RootStack, SCREEN_OPTIONS} from '../routes';
import {TripEditScreen} from './TripEditScreen';
import {TripsScreen} from './TripsScreen';
import type {TripsStackRoutes} from './routes';

const Stack = createNativeStackNavigator<TripsStackRoutes>();

export function TripsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Trips" component={TripsScreen} />
    </Stack.Navigator>
  );
}

export const tripModals = (
  <RootStack.Screen name="TripEdit" component={TripEditScreen} />
);

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {BoatDetailScreen} from '../boats/BoatDetailScreen';
import {BoatListScreen} from '../boats/BoatListScreen';
import {SCREEN_OPTIONS} from '../routes';
import {SettingsScreen} from '../settings/SettingsScreen';
import {HomeScreen} from './HomeScreen';
import type {HomeStackRoutes} from './routes';

const Stack = createNativeStackNavigator<HomeStackRoutes>();

export function HomeNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="BoatList" component={BoatListScreen} />
      <Stack.Screen name="BoatDetail" component={BoatDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

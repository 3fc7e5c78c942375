import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SCREEN_OPTIONS} from '../routes';
import {DocumentsScreen} from './DocumentsScreen';
import type {DocumentsStackRoutes} from './routes';

const Stack = createNativeStackNavigator<DocumentsStackRoutes>();

export function DocumentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Documents" component={DocumentsScreen} />
    </Stack.Navigator>
  );
}

export const documentModals = <></>;

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RootStack, SCREEN_OPTIONS} from '../routes';
import {DocumentEditScreen} from './DocumentEditScreen';
import {DocumentsScreen} from './DocumentsScreen';
import {DocumentViewerScreen} from './DocumentViewerScreen';
import type {DocumentsStackRoutes} from './routes';

const Stack = createNativeStackNavigator<DocumentsStackRoutes>();

export function DocumentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Documents" component={DocumentsScreen} />
    </Stack.Navigator>
  );
}

export const documentModals = (
  <>
    <RootStack.Screen name="DocumentEdit" component={DocumentEditScreen} />
    <RootStack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
  </>
);

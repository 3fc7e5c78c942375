import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SCREEN_OPTIONS} from '../routes';
import {ExpensesScreen} from './ExpensesScreen';
import type {ExpensesStackRoutes} from './routes';

const Stack = createNativeStackNavigator<ExpensesStackRoutes>();

export function ExpensesNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Expenses" component={ExpensesScreen} />
    </Stack.Navigator>
  );
}

export const expenseModals = <></>;

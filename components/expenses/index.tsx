import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RootStack, SCREEN_OPTIONS} from '../routes';
import {ExpenseEditScreen} from './ExpenseEditScreen';
import {ExpensesScreen} from './ExpensesScreen';
import {FilteredExpensesScreen} from './FilteredExpensesScreen';
import type {ExpensesStackRoutes} from './routes';
import {SummariesScreen} from './SummariesScreen';

const Stack = createNativeStackNavigator<ExpensesStackRoutes>();

export function ExpensesNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Expenses" component={ExpensesScreen} />
      <Stack.Screen name="Summaries" component={SummariesScreen} />
      <Stack.Screen
        name="FilteredExpenses"
        component={FilteredExpensesScreen}
      />
    </Stack.Navigator>
  );
}

export const expenseModals = (
  <RootStack.Screen name="ExpenseEdit" component={ExpenseEditScreen} />
);

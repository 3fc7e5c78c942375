import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSelectedBoatId} from '../../store/records/boat-selection';
import {useAppSelector, useRecord} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import type {StackScreenProps} from '../routes';
import {ExpenseList} from './ExpenseList';
import type {ExpensesStackRoutes} from './routes';

/** The expenses behind one row of Summaries. A boat's row replaces the switcher, which has no archived boats. */
export function FilteredExpensesScreen({
  route: {params: filter},
}: StackScreenProps<ExpensesStackRoutes, 'FilteredExpenses'>): ReactElement {
  const {t} = useTranslation();
  const boat = useRecord('boat', filter.boatId);
  const selectedBoatId = useAppSelector(selectSelectedBoatId);
  return (
    <Screen
      title={boat?.name ?? t('common.tabs.expenses')}
      headerLeft={<BackButton />}
      headerBottom={!boat && <BoatSwitcher />}>
      <ExpenseList
        boatId={boat?.id ?? selectedBoatId ?? undefined}
        initialFilter={filter}
      />
    </Screen>
  );
}

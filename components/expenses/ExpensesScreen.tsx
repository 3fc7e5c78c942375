import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectHasExpenses} from '../../store/expenses/expense-selectors';
import {
  selectActiveBoats,
  selectSelectedBoatId,
} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Icon} from '../common/Icon';
import {NoBoatState} from '../common/NoBoatState';
import {Row} from '../common/Row';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {ScrollContent} from '../common/screen/ScrollContent';
import type {StackScreenProps} from '../routes';
import {useRefreshControl} from '../sync/use-refresh-control';
import {ExpenseList} from './ExpenseList';
import type {ExpensesStackRoutes} from './routes';

export function ExpensesScreen({
  navigation,
}: StackScreenProps<ExpensesStackRoutes, 'Expenses'>): ReactElement {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const boatId = useAppSelector(selectSelectedBoatId) ?? undefined;
  const hasBoat = useAppSelector(state => selectActiveBoats(state).length > 0);
  const hasExpenses = useAppSelector(state => selectHasExpenses(state, boatId));

  function addExpense(): void {
    navigation.navigate('ExpenseEdit', {});
  }

  const summariesLink = (
    <Card>
      <Row
        leading={<Icon icon={ChartColumn} />}
        title={t('summaries.title')}
        hasChevron
        onPress={() => navigation.navigate('Summaries')}
      />
    </Card>
  );
  const emptyState = hasBoat ? (
    <EmptyState
      icon={Wallet}
      title={t('expenses.emptyTitle')}
      message={t('expenses.emptyMessage')}>
      <Button label={t('expenses.addFirst')} onPress={addExpense} />
    </EmptyState>
  ) : (
    <NoBoatState message={t('expenses.noBoatMessage')} />
  );

  return (
    <Screen
      title={t('common.tabs.expenses')}
      headerRight={
        hasBoat && (
          <HeaderButton
            icon={Plus}
            label={t('expenses.add')}
            onPress={addExpense}
          />
        )
      }
      headerBottom={<BoatSwitcher />}>
      {hasExpenses ? (
        <ExpenseList boatId={boatId} header={summariesLink} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          {emptyState}
        </ScrollContent>
      )}
    </Screen>
  );
}

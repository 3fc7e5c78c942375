import FunnelX from 'lucide-react-native/icons/funnel-x';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoMonth} from '../../models/dates';
import type {ExpenseFilter} from '../../models/expenses/expense-filter';
import {sumByCurrency} from '../../models/money';
import type {Expense} from '../../models/records';
import {normalizeSearchText} from '../../models/search';
import {selectMatchingExpenses} from '../../store/expenses/expense-selectors';
import {selectDefaultCurrency} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {EmptyState, NoSearchResults} from '../common/EmptyState';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {SearchField} from '../common/SearchField';
import {getCategoryOptions} from './category-options';
import {formatPeriod} from './expense-text';
import {ExpenseFilterChips} from './ExpenseFilterChips';
import {ExpenseRow} from './ExpenseRow';

interface ExpenseListProps {
  /** Undefined for all boats. */
  boatId: string | undefined;
  initialFilter?: ExpenseFilter;
  /** Content above the search field. */
  header?: ReactNode;
}

/** Expenses by month, with search, filters and a total for each currency. */
export function ExpenseList({
  boatId,
  initialFilter = {},
  header,
}: ExpenseListProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [filter, setFilter] = useState(initialFilter);
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => ({
      filter: {...filter, boatId},
      query,
      categoryTexts: new Map(
        getCategoryOptions(t).map(({value, label}) => [
          value,
          normalizeSearchText(label),
        ]),
      ),
    }),
    [boatId, query, filter, t],
  );
  const expenses = useAppSelector(state =>
    selectMatchingExpenses(state, search),
  );

  function renderEmptyState(): ReactElement {
    if (query.trim() !== '') {
      return <NoSearchResults query={query} />;
    }
    return (
      <EmptyState
        icon={FunnelX}
        title={t('expenses.filter.emptyTitle')}
        message={t('expenses.filter.emptyMessage')}>
        <Button
          variant="tonal"
          label={t('expenses.filter.clear')}
          onPress={() => setFilter({})}
        />
      </EmptyState>
    );
  }

  return (
    <RecordList
      items={expenses}
      getItemId={expense => expense.id}
      renderRow={expense => <ExpenseRow expense={expense} />}
      getGroupKey={expense => getIsoMonth(expense.date)}
      getGroupTitle={expense =>
        formatPeriod(getIsoMonth(expense.date), formatters)
      }
      header={
        <>
          {header}
          <SearchField
            label={t('expenses.search')}
            query={query}
            onChange={setQuery}
          />
          <ExpenseFilterChips
            filter={filter}
            onChange={fields => setFilter({...filter, ...fields})}
          />
        </>
      }
      footer={<ExpenseTotals expenses={expenses} />}
      emptyState={renderEmptyState()}
    />
  );
}

function ExpenseTotals({
  expenses,
}: {
  expenses: readonly Expense[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatters();
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const amounts = useMemo(
    () => sumByCurrency(expenses, defaultCurrency),
    [expenses, defaultCurrency],
  );
  return (
    <ListTotals
      totals={[
        {
          figure: formatNumber(expenses.length),
          label: t('expenses.total', {count: expenses.length}),
        },
        ...amounts.map(({amountCents, currency}) => ({
          figure: formatMoney(amountCents, currency),
        })),
      ]}
    />
  );
}

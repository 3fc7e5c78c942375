import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoMonth} from '../../models/dates';
import type {ExpenseFilter} from '../../models/expenses/expense-filter';
import {
  convertPeriod,
  getPeriodUnit,
  type Period,
  type PeriodUnit,
} from '../../models/expenses/periods';
import {selectToday} from '../../store/device/device-slice';
import {selectSummary} from '../../store/expenses/summary-selectors';
import {
  selectActiveBoats,
  selectBoats,
  selectSelectedBoatId,
} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import {ScrollContent} from '../common/screen/ScrollContent';
import {SegmentedControl} from '../common/SegmentedControl';
import type {StackScreenProps} from '../routes';
import type {ExpensesStackRoutes} from './routes';
import {SummaryCard} from './SummaryCard';
import {
  BoatTable,
  CategoryTable,
  MonthTable,
  OtherCurrenciesTable,
} from './SummaryTables';

const PERIOD_UNITS: readonly PeriodUnit[] = ['month', 'year'];

export function SummariesScreen({
  navigation,
  route,
}: StackScreenProps<ExpensesStackRoutes, 'Summaries'>): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const period = route.params?.period ?? getIsoMonth(today);
  const summary = useAppSelector(state => selectSummary(state, period));
  const showsSeveralBoats = useAppSelector(
    state =>
      selectSelectedBoatId(state) === null && selectBoats(state).length > 1,
  );
  const hasActiveBoat = useAppSelector(selectActiveBoats).length > 0;
  const unit = getPeriodUnit(period);
  const hasCategories = summary.categories.length > 0;
  const hasOtherCurrencies = summary.otherCurrencies.length > 0;

  function changePeriod(nextPeriod: Period | undefined): void {
    navigation.setParams({period: nextPeriod});
  }

  function openExpenses(filter: ExpenseFilter): void {
    navigation.navigate('FilteredExpenses', {period, ...filter});
  }

  return (
    <Screen
      title={t('summaries.title')}
      headerLeft={<BackButton />}
      headerBottom={<BoatSwitcher />}>
      <ScrollContent>
        <SegmentedControl
          label={t('summaries.period')}
          options={PERIOD_UNITS.map(value => ({
            value,
            label: t(`summaries.units.${value}`),
          }))}
          value={unit}
          onChange={nextUnit =>
            changePeriod(convertPeriod(period, nextUnit, today))
          }
        />
        <SummaryCard summary={summary} onPeriodChange={changePeriod} />
        {hasCategories && (
          <CategoryTable summary={summary} onOpen={openExpenses} />
        )}
        {hasOtherCurrencies && (
          <OtherCurrenciesTable summary={summary} onOpen={openExpenses} />
        )}
        {unit === 'year' && summary.totalCents > 0 && (
          <MonthTable summary={summary} onOpen={openExpenses} />
        )}
        {hasCategories && showsSeveralBoats && (
          <BoatTable summary={summary} onOpen={openExpenses} />
        )}
        {!hasCategories && !hasOtherCurrencies && (
          <EmptyState
            icon={ChartColumn}
            title={t('summaries.emptyTitle')}
            message={t(`summaries.emptyMessage.${unit}`)}>
            {hasActiveBoat && (
              <Button
                variant="tonal"
                label={t('expenses.add')}
                onPress={() => navigation.navigate('ExpenseEdit', {})}
              />
            )}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExpenseFilter} from '../../models/expenses/expense-filter';
import type {Comparison, Summary} from '../../models/expenses/summary';
import {capitalizeText} from '../../models/formatters';
import {selectBoats} from '../../store/records/boat-selection';
import {CARD_PADDING} from '../../styles/metrics';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {CATEGORY_ICONS} from './category-options';
import {formatComparison} from './comparison-text';
import {MonthChart} from './SummaryCharts';

interface SummaryTableProps {
  summary: Summary;
  /** Opens a row's expenses. `filter.period` defaults to that of the summary. */
  onOpen: (filter: ExpenseFilter) => void;
}

export function CategoryTable({
  summary,
  onOpen,
}: SummaryTableProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      {summary.categories.map(row => (
        <ComparisonRow
          key={row.key}
          title={t(`expenses.categories.${row.key}`)}
          leading={<Icon icon={CATEGORY_ICONS[row.key]} />}
          comparison={row}
          summary={summary}
          onPress={() => onOpen({category: row.key})}
        />
      ))}
    </Card>
  );
}

export function OtherCurrenciesTable({
  summary,
  onOpen,
}: SummaryTableProps): ReactElement {
  const {t} = useTranslation();
  const {formatCurrencyName, formatMoney} = useFormatters();
  return (
    <>
      <GroupHeading>{t('summaries.otherCurrencies')}</GroupHeading>
      <Card>
        {summary.otherCurrencies.map(
          ({currency, amountCents, expenseCount}) => (
            <Row
              key={currency}
              title={formatCurrencyName(currency)}
              subtitle={t('summaries.expenseCount', {count: expenseCount})}
              trailing={
                <RowFigure>{formatMoney(amountCents, currency)}</RowFigure>
              }
              onPress={() => onOpen({currency})}
            />
          ),
        )}
      </Card>
    </>
  );
}

export function MonthTable({summary, onOpen}: SummaryTableProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatMonthName} = useFormatters();
  const monthsWithSpend = summary.months.filter(month => month.totalCents > 0);
  return (
    <>
      <GroupHeading>{t('summaries.byMonth')}</GroupHeading>
      <Card>
        <View style={styles.chart}>
          <MonthChart summary={summary} />
        </View>
        {monthsWithSpend.map(({month, totalCents}) => (
          <Row
            key={month}
            title={capitalizeText(formatMonthName(month))}
            trailing={
              <RowFigure>{formatMoney(totalCents, summary.currency)}</RowFigure>
            }
            onPress={() => onOpen({period: month})}
          />
        ))}
      </Card>
    </>
  );
}

export function BoatTable({summary, onOpen}: SummaryTableProps): ReactElement {
  const {t} = useTranslation();
  const boats = useAppSelector(selectBoats);
  const boatById = new Map(boats.map(boat => [boat.id, boat]));
  return (
    <>
      <GroupHeading>{t('summaries.byBoat')}</GroupHeading>
      <Card>
        {summary.boats.map(row => {
          const boat = boatById.get(row.key);
          return (
            boat && (
              <ComparisonRow
                key={boat.id}
                title={
                  boat.archivedAt
                    ? t('summaries.archivedBoat', {name: boat.name})
                    : boat.name
                }
                comparison={row}
                summary={summary}
                onPress={() => onOpen({boatId: boat.id})}
              />
            )
          );
        })}
      </Card>
    </>
  );
}

interface ComparisonRowProps {
  title: string;
  leading?: ReactNode;
  comparison: Comparison;
  summary: Summary;
  onPress: () => void;
}

function ComparisonRow({
  title,
  leading,
  comparison,
  summary,
  onPress,
}: ComparisonRowProps): ReactElement {
  const {t} = useTranslation();
  const {total, difference, percentage, change} = formatComparison(
    comparison,
    summary,
    t,
    useFormatters(),
  );
  return (
    <Row
      leading={leading}
      title={title}
      subtitle={difference}
      trailing={
        <>
          <RowFigure>{total}</RowFigure>
          <AppText variant="caption" color="textMuted" isTabular>
            {percentage}
          </AppText>
        </>
      }
      accessibilityLabel={joinDetails(title, total, change)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chart: {padding: CARD_PADDING},
});

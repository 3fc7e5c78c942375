import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {Summary} from '../../models/expenses/summary';
import {CARD_PADDING, CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {useFormatters} from '../common/app-hooks';
import {HorizontalBarChart, VerticalBarChart, type Bar} from './BarChart';

// An upper estimate for the text of a column's label, at the default text size.
const LABEL_CHARACTER_WIDTH = 7;

interface SummaryChartProps {
  summary: Summary;
}

/** Spend by category: columns while their labels fit side by side, else rows. */
export function CategoryChart({
  summary: {categories, currency},
}: SummaryChartProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const bars = categories
    .filter(row => row.totalCents > 0)
    .map(({key, totalCents}) => ({
      key,
      label: t(`expenses.categories.${key}`),
      value: totalCents,
      valueText: formatNumber(totalCents / 100, totalCents < 100 ? 2 : 0),
    }));
  const description = t('summaries.categoryChart', {
    values: bars
      .map(bar => `${bar.label} ${formatMoney(bar.value, currency)}`)
      .join(', '),
  });

  const chartWidth =
    Math.min(width, CONTENT_COLUMN.maxWidth) - 2 * (SPACING.lg + CARD_PADDING);
  const maxTextLength = Math.max(
    ...bars.flatMap(bar => [bar.label.length, bar.valueText.length]),
  );
  const columnWidth = maxTextLength * LABEL_CHARACTER_WIDTH * fontScale;
  return columnWidth * bars.length <= chartWidth ? (
    <VerticalBarChart bars={bars} description={description} />
  ) : (
    <HorizontalBarChart bars={bars} description={description} />
  );
}

/** The twelve months of a year. Only the highest has room for its value. */
export function MonthChart({
  summary: {months, currency},
}: SummaryChartProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatMonthName, formatNumber} = useFormatters();
  const totals = months.map(month => month.totalCents);
  const highestIndex = totals.indexOf(Math.max(...totals));
  const bars = months.map(({month, totalCents}, index): Bar => ({
    key: month,
    label: formatMonthName(month, 'narrow'),
    value: totalCents,
    valueText:
      index === highestIndex ? formatNumber(totalCents / 100) : undefined,
  }));
  const description = t('summaries.monthChart', {
    values: bars
      .map(
        bar =>
          `${formatMonthName(bar.key)} ${formatMoney(bar.value, currency)}`,
      )
      .join(', '),
  });
  return <VerticalBarChart bars={bars} description={description} />;
}

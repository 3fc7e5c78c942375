import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Period} from '../../models/expenses/periods';
import type {Summary} from '../../models/expenses/summary';
import {CARD_PADDING, MAX_BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {formatComparison} from './comparison-text';
import {PeriodPicker} from './PeriodPicker';
import {CategoryChart} from './SummaryCharts';

interface SummaryCardProps {
  summary: Summary;
  onPeriodChange: (period: Period | undefined) => void;
}

/** The period, its total, the change from the period before, and the chart. */
export function SummaryCard({
  summary,
  onPeriodChange,
}: SummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {total, change} = formatComparison(
    summary,
    summary,
    t,
    useFormatters(),
  );
  return (
    <Card>
      <View>
        <PeriodPicker period={summary.period} onChange={onPeriodChange} />
        <View style={styles.content}>
          <View accessible>
            <AppText
              variant="display"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {total}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {change}
            </AppText>
          </View>
          {summary.totalCents > 0 && <CategoryChart summary={summary} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
});

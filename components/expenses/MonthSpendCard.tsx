import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {MonthTotal} from '../../models/expenses/summary';
import {selectMonthSpend} from '../../store/expenses/summary-selectors';
import {CARD_PADDING, MAX_BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {Touchable} from '../common/Touchable';
import {getBarLengths} from './bar-lengths';

const BAR_WIDTH = 12;
const BAR_GAP = 5;
const MIN_BAR_HEIGHT = 3;
const CHART_HEIGHT = 48;

/** This month's spend for the selected boats. It opens Summaries. */
export function MonthSpendCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney, formatMonthName} = useFormatters();
  const {month, totalCents, currency, recentMonths, otherCurrencies} =
    useAppSelector(selectMonthSpend);
  const otherAmounts = otherCurrencies.map(total =>
    formatMoney(total.amountCents, total.currency),
  );

  function openSummaries(): void {
    navigation.navigate('Tabs', {
      screen: 'ExpensesTab',
      params: {
        screen: 'Summaries',
        params: {period: month},
        initial: false,
        pop: true,
      },
    });
  }

  return (
    <Card>
      <Touchable
        accessibilityHint={t('summaries.openHint')}
        onPress={openSummaries}
        style={styles.card}>
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="caption" color="textMuted">
              {t('summaries.spentIn', {month: formatMonthName(month)})}
            </AppText>
            <AppText
              variant="display"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatMoney(totalCents, currency)}
            </AppText>
            {otherAmounts.length > 0 && (
              <AppText variant="caption" color="textMuted">
                {t('summaries.plusAmounts', {
                  amounts: joinDetails(...otherAmounts),
                })}
              </AppText>
            )}
          </View>
          <RecentMonthBars months={recentMonths} />
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Touchable>
    </Card>
  );
}

function RecentMonthBars({
  months,
}: {
  months: readonly MonthTotal[];
}): ReactElement {
  const colors = useColors();
  const heights = getBarLengths(
    months.map(month => month.totalCents),
    MIN_BAR_HEIGHT,
    CHART_HEIGHT,
  );
  return (
    <Svg
      aria-hidden
      width={heights.length * (BAR_WIDTH + BAR_GAP) - BAR_GAP}
      height={CHART_HEIGHT}>
      {heights.map((height, index) => (
        <Rect
          key={index}
          x={index * (BAR_WIDTH + BAR_GAP)}
          y={CHART_HEIGHT - height}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={
            index === heights.length - 1 ? colors.accent : colors.accentMuted
          }
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  // The bars move below an amount that leaves them no room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: {flexShrink: 1},
});

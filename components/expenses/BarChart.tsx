import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {getBarLengths} from './bar-lengths';

export interface Bar {
  key: string;
  label: string;
  value: number;
  /** Omitted where there is no room for it. */
  valueText?: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** What a screen reader says in place of the chart. */
  description: string;
}

const PLOT_HEIGHT = 136;
const MAX_COLUMN_HEIGHT = 116;
const MIN_COLUMN_HEIGHT = 3;
const MAX_COLUMN_WIDTH = 48;
const VALUE_TEXT_WIDTH = 96;
const ROW_BAR_HEIGHT = 10;
const MIN_ROW_BAR_PERCENTAGE = 1.5;
const BAR_RADIUS = 5;

/** Columns, for labels that fit side by side. */
export function VerticalBarChart({
  bars,
  description,
}: BarChartProps): ReactElement {
  const colors = useColors();
  const heights = getBarLengths(
    bars.map(bar => bar.value),
    MIN_COLUMN_HEIGHT,
    MAX_COLUMN_HEIGHT,
  );
  return (
    <View accessible role="img" aria-label={description} style={styles.columns}>
      <Svg width="100%" height={PLOT_HEIGHT + 1} style={styles.baseline}>
        <Line
          x1={0}
          x2="100%"
          y1={PLOT_HEIGHT + 0.5}
          y2={PLOT_HEIGHT + 0.5}
          stroke={colors.border}
        />
      </Svg>
      {bars.map((bar, index) => (
        <Column key={bar.key} bar={bar} height={heights[index] ?? 0} />
      ))}
    </View>
  );
}

function Column({bar, height}: {bar: Bar; height: number}): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.column}>
      <View style={styles.plot}>
        <AppText
          variant="badge"
          allowFontScaling={false}
          isCentered
          style={styles.valueText}>
          {bar.valueText}
        </AppText>
        <Svg width="100%" height={height}>
          <Rect
            width="100%"
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={bar.value > 0 ? colors.accent : colors.border}
          />
        </Svg>
      </View>
      <AppText
        variant="badge"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.columnLabel}>
        {bar.label}
      </AppText>
    </View>
  );
}

/** One row for each bar, which leaves room for any label. */
export function HorizontalBarChart({
  bars,
  description,
}: BarChartProps): ReactElement {
  const colors = useColors();
  const percentages = getBarLengths(
    bars.map(bar => bar.value),
    MIN_ROW_BAR_PERCENTAGE,
    100,
  );
  return (
    <View accessible role="img" aria-label={description} style={styles.rows}>
      {bars.map((bar, index) => (
        <View key={bar.key}>
          <View style={styles.rowTexts}>
            <AppText variant="caption" color="textMuted">
              {bar.label}
            </AppText>
            <AppText variant="label" isTabular>
              {bar.valueText}
            </AppText>
          </View>
          <Svg width="100%" height={ROW_BAR_HEIGHT}>
            <Rect
              width="100%"
              height={ROW_BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={colors.accentContainer}
            />
            <Rect
              width={`${percentages[index]}%`}
              height={ROW_BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={colors.accent}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  baseline: {position: 'absolute'},
  column: {flex: 1, alignItems: 'center', gap: 6},
  plot: {
    width: '64%',
    maxWidth: MAX_COLUMN_WIDTH,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  valueText: {minWidth: VALUE_TEXT_WIDTH},
  columnLabel: {fontWeight: '400'},
  rows: {gap: SPACING.sm},
  rowTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: 2,
  },
});

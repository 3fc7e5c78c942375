import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {clampValue} from '../../models/numbers';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Omit it when text beside the bar says the same. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor = 'border',
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(clampValue(fraction, 0, 1) * 100);
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      role="progressbar"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 5, borderRadius: 3},
});

import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {TYPOGRAPHY, type TextVariant} from '../../styles/metrics';
import {useColors} from '../../styles/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for figures in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'text'
  | 'destructive'
  | 'brandPrimary'
  | 'brandTonal'
  | 'brandText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {content: ColorName; container?: ColorName}
> = {
  primary: {content: 'onAccent', container: 'accent'},
  tonal: {content: 'accent', container: 'accentContainer'},
  text: {content: 'accent'},
  destructive: {content: 'error', container: 'surface'},
  brandPrimary: {content: 'onBrandHighlight', container: 'brandHighlight'},
  brandTonal: {content: 'onBrand', container: 'brandOverlay'},
  brandText: {content: 'onBrand'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The `brand…` variants are for brand-coloured backgrounds. */
  variant?: ButtonVariant;
  /** Compact buttons fit three across. A small one is a pill, for use inside rows. */
  size?: 'large' | 'compact' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {content, container} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <View
        style={[
          styles.container,
          styles[size],
          container ? {backgroundColor: colors[container]} : styles.unfilled,
        ]}>
        {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
        {icon && !isBusy && (
          <Icon icon={icon} color={content} size={size === 'large' ? 18 : 16} />
        )}
        <AppText
          variant={size === 'large' ? 'title' : 'action'}
          color={content}
          isCentered
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: {
    minHeight: 50,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  compact: {flexGrow: 1, borderRadius: RADIUS.button, padding: SPACING.xs},
  small: {
    minHeight: 36,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  unfilled: {paddingHorizontal: 0},
  label: {flexShrink: 1},
});

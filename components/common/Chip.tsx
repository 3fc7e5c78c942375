import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const MAX_WIDTH = 280;

type ChipBackground = 'background' | 'surface' | 'brand';

interface ChipColors {
  content: ColorName;
  container: ColorName;
}

const SELECTED_COLORS: Record<ChipBackground, ChipColors> = {
  background: {content: 'onAccent', container: 'accent'},
  surface: {content: 'onAccent', container: 'accent'},
  brand: {content: 'brand', container: 'onBrand'},
};

const UNSELECTED_COLORS: Record<ChipBackground, ChipColors> = {
  background: {content: 'text', container: 'surface'},
  surface: {content: 'accent', container: 'accentContainer'},
  brand: {content: 'onBrand', container: 'brandOverlay'},
};

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `menu` opens a sheet, and a `button` acts at once. */
  kind?: 'radio' | 'checkbox' | 'menu' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** The colour behind the chip. */
  background?: ChipBackground;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  kind = 'radio',
  isSelected = false,
  icon,
  background = 'background',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const {content, container} = (
    isSelected ? SELECTED_COLORS : UNSELECTED_COLORS
  )[background];
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  return (
    <Touchable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.target, {maxWidth: MAX_WIDTH * fontScale}]}>
      <View style={[styles.chip, {backgroundColor: colors[container]}]}>
        {icon && <Icon icon={icon} color={content} size={16} />}
        <AppText
          variant="action"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={
            background === 'brand' ? MAX_BAR_FONT_SCALE : undefined
          }
          style={styles.label}>
          {label}
        </AppText>
        {kind === 'menu' && (
          <Icon icon={ChevronDown} color={content} size={16} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    flexShrink: 1,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  label: {flexShrink: 1},
});

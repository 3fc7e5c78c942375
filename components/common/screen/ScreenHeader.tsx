import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';

export interface ScreenHeaderProps {
  title: string;
  /** A graphic before the title. */
  titleIcon?: ReactNode;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Content below the title, such as the boat switcher. */
  headerBottom?: ReactNode;
}

export function ScreenHeader({
  title,
  titleIcon,
  headerLeft,
  headerRight,
  headerBottom,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Equal sides centre the title, although the buttons differ in width.
  const [sideWidth, setSideWidth] = useState(MIN_TOUCH_SIZE);

  function measureSide({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setSideWidth(width => Math.max(width, Math.ceil(layout.width)));
  }

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.bar}>
        <View style={[styles.leftSide, {minWidth: sideWidth}]}>
          <View onLayout={measureSide}>{headerLeft}</View>
        </View>
        <View style={styles.titleArea}>
          {titleIcon}
          <AppText
            variant="barTitle"
            color="onBrand"
            role="heading"
            numberOfLines={2}
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
        </View>
        <View
          style={[
            styles.rightSide,
            headerRight
              ? {minWidth: sideWidth}
              : [styles.emptySide, {width: sideWidth}],
          ]}>
          <View onLayout={measureSide} style={styles.buttons}>
            {headerRight}
          </View>
        </View>
      </View>
      <View style={CONTENT_COLUMN}>{headerBottom}</View>
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  /** Shown in place of the label. */
  icon?: LucideIcon;
  onPress: () => void;
}

export function HeaderButton({
  label,
  icon,
  onPress,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  if (icon) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="onBrand"
        size={24}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.textButton}>
      <AppText color="onBrand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.brand},
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.xs,
  },
  leftSide: {alignItems: 'flex-start'},
  rightSide: {alignItems: 'flex-end'},
  // A long title takes this space before it wraps.
  emptySide: {flexShrink: 1000},
  buttons: {flexDirection: 'row'},
  titleArea: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: {flexShrink: 1},
  textButton: {justifyContent: 'center', paddingHorizontal: SPACING.md},
}));

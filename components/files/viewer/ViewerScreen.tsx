import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  MAX_BAR_FONT_SCALE,
  SPACING,
} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Screen} from '../../common/screen/Screen';
import {HeaderButton} from '../../common/screen/ScreenHeader';
import {Touchable} from '../../common/Touchable';

interface ViewerScreenProps {
  title: string;
  subtitle?: string;
  /** `ViewerAction` elements, for the bar at the lower edge. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of the document, receipt and photo viewers. */
export function ViewerScreen({
  title,
  subtitle,
  actions,
  children,
}: ViewerScreenProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      title={title}
      headerLeft={
        <HeaderButton
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      }
      headerBottom={
        subtitle ? (
          <AppText
            variant="caption"
            color="onBrandMuted"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null
      }>
      {children}
      {actions && (
        <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
    </Screen>
  );
}

interface ViewerActionProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** As in the tab bar, the label keeps its size and a long press enlarges it. */
export function ViewerAction({
  icon,
  label,
  isDisabled,
  onPress,
}: ViewerActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabledAction]}>
      <Icon icon={icon} color="onBrand" size={22} />
      <AppText
        variant="badge"
        color="onBrand"
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  subtitle: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  bar: {backgroundColor: colors.brand},
  actions: {...CONTENT_COLUMN, flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
  },
  disabledAction: {opacity: 0.5},
}));

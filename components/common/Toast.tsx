import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const ICON_BY_TYPE = {success: CircleCheck, error: CircleAlert, info: Info};
const DURATION_MS_BY_TYPE = {success: 3000, error: 7000, info: 6000};
// Clears the tab bar and a form's Save button.
const BOTTOM_OFFSET = 84;

type ToastType = keyof typeof ICON_BY_TYPE;

export function showToast(
  type: ToastType,
  message: string,
  detail?: string,
): void {
  Toast.show({
    type,
    text1: message,
    text2: detail,
    visibilityTime: DURATION_MS_BY_TYPE[type],
  });
  AccessibilityInfo.announceForAccessibility(
    detail ? `${message}. ${detail}` : message,
  );
}

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon icon={ICON_BY_TYPE[type as ToastType]} color="background" />
      <View style={styles.texts}>
        <AppText variant="action" color="background">
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="caption" color="background">
            {text2}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function renderToast(params: ToastConfigParams<unknown>): ReactElement {
  return <ToastCard {...params} />;
}

const TOAST_CONFIG: ToastConfig = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 420,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
  },
  texts: {flexShrink: 1},
}));

import {
  ActionSheetProvider,
  type ActionSheetOptions,
  type ActionSheetProps,
  type ActionSheetProviderRef,
} from '@expo/react-native-action-sheet';
import {createRef, useImperativeHandle, useRef, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {RADIUS} from '../../styles/metrics';
import {useColors} from '../../styles/theme';

const MAX_HEIGHT_FRACTION = 0.8;

interface ActionSheetHostProps {
  children: ReactElement;
}

/** Set while `ActionSheetHost` is mounted. */
export const actionSheetRef = createRef<ActionSheetProps>();

/** Wraps the app, and draws action sheets above it on Android. */
export function ActionSheetHost({
  children,
}: ActionSheetHostProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemedActionSheetProvider>{children}</ThemedActionSheetProvider>
    </SafeAreaProvider>
  );
}

function ThemedActionSheetProvider({
  children,
}: ActionSheetHostProps): ReactElement {
  const providerRef = useRef<ActionSheetProviderRef>(null);
  const androidOptions = useAndroidSheetOptions();
  useImperativeHandle(actionSheetRef, () => ({
    showActionSheetWithOptions: (options, onSelect) =>
      providerRef.current?.showActionSheetWithOptions(
        {...androidOptions, ...options},
        onSelect,
      ),
  }));
  return (
    <ActionSheetProvider ref={providerRef}>{children}</ActionSheetProvider>
  );
}

function useAndroidSheetOptions(): Partial<ActionSheetOptions> {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  return {
    // Without its own window, the sheet would open behind a visible Modal.
    useModal: true,
    tintColor: colors.text,
    destructiveColor: colors.error,
    titleTextStyle: {color: colors.textMuted, fontWeight: '600'},
    messageTextStyle: {color: colors.textMuted},
    containerStyle: {
      maxHeight: height * MAX_HEIGHT_FRACTION,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  };
}

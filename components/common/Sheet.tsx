import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  MAX_BAR_FONT_SCALE,
  SPACING,
} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the sheet at full height, so that it does not jump while a search filters it. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isTall,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + 56}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="textMuted"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    // In dark mode the scrim has nearly the sheet's colour.
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tallSheet: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: {flex: 1},
}));

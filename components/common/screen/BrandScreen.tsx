import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {Logo} from '../../../assets/Logo';
import {SPACING} from '../../../styles/metrics';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {AppText} from '../AppText';

interface BrandScreenProps {
  title?: string;
  message?: string;
  isLoading?: boolean;
  children?: ReactNode;
}

/** A full-colour screen under the logo, for what comes before the tabs: launch, sign-in and restore. */
export function BrandScreen({
  title,
  message,
  isLoading,
  children,
}: BrandScreenProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <Svg
        width="100%"
        height={150}
        viewBox="0 0 390 150"
        preserveAspectRatio="none"
        style={styles.waves}
        aria-hidden>
        <Path
          d="M0 18C45 -6 85 -4 130 18S215 42 260 18S345 -6 390 18V150H0Z"
          fill={colors.onBrand}
          opacity={0.06}
        />
        <Path
          d="M0 68C45 88 85 88 130 68S215 48 260 68S345 88 390 68V150H0Z"
          fill={colors.onBrand}
          opacity={0.08}
        />
      </Svg>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.spaceAbove} />
          <View style={styles.identity}>
            <Logo size={68} />
            <AppText
              variant="wordmark"
              color="onBrand"
              allowFontScaling={false}>
              {t('common.appName')}
            </AppText>
          </View>
          {title && (
            <AppText
              variant="heading"
              color="onBrand"
              role="heading"
              isCentered>
              {title}
            </AppText>
          )}
          {message && (
            <AppText color="onBrandMuted" isCentered>
              {message}
            </AppText>
          )}
          {isLoading && (
            <ActivityIndicator
              color={colors.onBrand}
              aria-label={t('common.loading')}
            />
          )}
          {children}
          <View style={styles.spaceBelow} />
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.brand},
  waves: {position: 'absolute', bottom: 0},
  body: {flex: 1},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  spaceAbove: {flexGrow: 1},
  spaceBelow: {flexGrow: 2},
  identity: {alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm},
}));

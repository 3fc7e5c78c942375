import type {LucideIcon} from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SPACING} from '../../styles/metrics';
import {createThemedStyles, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const GRAPHIC_SIZE = 120;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.graphic} aria-hidden>
        <Svg
          width={GRAPHIC_SIZE}
          height={GRAPHIC_SIZE}
          viewBox="0 0 120 120"
          style={StyleSheet.absoluteFill}>
          <Path
            d="M0 88C20 78 38 82 60 88S100 96 120 86V120H0Z"
            fill={colors.accentMuted}
          />
          <Path
            d="M0 102C22 110 40 106 60 101S98 95 120 104V120H0Z"
            fill={colors.accent}
          />
        </Svg>
        <Icon icon={icon} size={44} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function NoSearchResults({query}: {query: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.search.noResultsTitle')}
      message={t('common.search.noResultsMessage', {query: query.trim()})}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 40,
    paddingBottom: SPACING.lg,
  },
  graphic: {
    alignSelf: 'center',
    alignItems: 'center',
    width: GRAPHIC_SIZE,
    height: GRAPHIC_SIZE,
    marginBottom: SPACING.md,
    paddingTop: 28,
    borderRadius: GRAPHIC_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
  actions: {gap: SPACING.sm, marginTop: SPACING.md},
}));

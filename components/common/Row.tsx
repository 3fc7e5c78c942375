import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useHasLargeText} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface RowProps {
  /** A string, or nested text elements. */
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A figure or a badge. It moves below the title at large text sizes. */
  trailing?: ReactNode;
  /** Moves `trailing` below the title at every text size. */
  isTrailingStacked?: boolean;
  /** A separate control beside the row, or below it at large text sizes. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  isTrailingStacked,
  action,
  hasChevron,
  onPress,
  accessibilityLabel,
}: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const stacksTrailing = hasLargeText || isTrailingStacked;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="title" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {stacksTrailing && trailing ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {!stacksTrailing && trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );

  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? (
        <View style={hasLargeText && styles.stackedAction}>{action}</View>
      ) : null}
    </View>
  );
}

/** The figure at the end of a row, such as an amount. */
export function RowFigure({children}: {children: string}): ReactElement {
  return (
    <AppText variant="title" isTabular>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  wrappingRow: {flexWrap: 'wrap', rowGap: 0},
  stackedAction: {
    width: '100%',
    alignItems: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  texts: {flex: 1},
  trailing: {maxWidth: '50%', alignItems: 'flex-end'},
  stackedTrailing: {alignItems: 'flex-start', marginTop: SPACING.xs},
});

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLORS, type Tone} from '../../styles/colors';
import {
  CONTENT_COLUMN,
  MAX_BAR_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useAnnouncement} from './use-announcement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  /** An error is announced to screen readers. */
  tone?: Tone;
  action?: {label: string; onPress: () => void};
  /** A `strip` spans the screen below the header. A `card` sits among the content. */
  shape?: 'strip' | 'card';
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  shape = 'card',
}: BannerProps): ReactElement {
  const colors = useColors();
  const {content, container} = TONE_COLORS[tone];
  const isError = tone === 'error';
  const maxFontScale = shape === 'strip' ? MAX_BAR_FONT_SCALE : undefined;
  useAnnouncement(isError ? message : null);

  return (
    <View
      style={[
        shape === 'card' && styles.card,
        {backgroundColor: colors[container]},
      ]}>
      <View style={styles.content}>
        <View style={styles.statement}>
          <Icon icon={icon} color={content} size={18} />
          <AppText
            variant="caption"
            color={content}
            role={isError ? 'alert' : undefined}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <AppText
              variant="action"
              color={content}
              maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.button},
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  statement: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  message: {flex: 1},
  action: {justifyContent: 'center', maxWidth: '100%'},
});

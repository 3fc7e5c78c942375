import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLORS, type Tone} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

/** A status as an icon and a word, so that it never relies on colour. */
export function Badge({icon, label, tone}: BadgeProps): ReactElement {
  const colors = useColors();
  const {content, container} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[container]}]}>
      <Icon icon={icon} color={content} size={14} />
      <AppText variant="badge" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLORS, type Tone} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

interface StatusCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Further rows of the card. */
  children?: ReactNode;
}

/** The card that states how a longer operation stands. */
export function StatusCard({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  const colors = useColors();
  const {content, container} = TONE_COLORS[tone];
  return (
    <Card>
      <View style={styles.headline}>
        <View style={[styles.graphic, {backgroundColor: colors[container]}]}>
          <Icon icon={icon} color={content} size={40} />
        </View>
        <AppText variant="headline" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {gap: SPACING.sm, padding: SPACING.xl},
  graphic: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
});

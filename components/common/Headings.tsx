import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';

interface SectionProps {
  title: string;
  /** A small text button or a caption beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A part of a page under a large heading. */
export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <AppText variant="heading" role="heading" style={styles.sectionTitle}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

/** The small heading above a card. */
export function GroupHeading({children}: {children: string}): ReactElement {
  return (
    <AppText
      variant="label"
      color="textMuted"
      role="heading"
      style={styles.groupHeading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The header is taller than its text, to fit a button.
  section: {marginTop: -SPACING.sm},
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
  },
  sectionTitle: {flexShrink: 1},
  groupHeading: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});

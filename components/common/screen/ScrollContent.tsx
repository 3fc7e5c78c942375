import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {CONTENT_COLUMN, SPACING} from '../../../styles/metrics';

/** A scrolling column of cards with the page margins. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});

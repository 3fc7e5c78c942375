import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CARD_PADDING, SPACING} from '../../styles/metrics';

/** A horizontal row of thumbnails in a card. It scrolls to a newly added one. */
export function FileStrip({
  children,
}: {
  children: ReactElement[];
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(children.length);

  function scrollToAddedFile(): void {
    if (children.length > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    previousCountRef.current = children.length;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToAddedFile}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: CARD_PADDING},
});

import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../styles/metrics';

// Three cells of this width fit a screen that is 320 wide.
const MIN_CELL_WIDTH = 88;

/** Three equal columns, and fewer as the text grows. */
export function ButtonGrid({children}: {children: ReactNode}): ReactElement {
  const {fontScale, width} = useWindowDimensions();
  const minWidth = Math.min(MIN_CELL_WIDTH * fontScale, width / 2);
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, {minWidth}]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, flexBasis: '30%'},
});

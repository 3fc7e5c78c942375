import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../styles/theme';
import {Divider} from './Card';

/** Lays fields side by side in a card, and stacks them at large text sizes. */
export function Columns({children}: {children: ReactNode}): ReactElement {
  const isStacked = useHasLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={!isStacked && styles.row}>
      {columns.map((column, index) => (
        <View key={column.key} style={!isStacked && styles.column}>
          {isStacked && index > 0 && <Divider />}
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

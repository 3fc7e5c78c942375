import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface with a divider between its direct children. */
export function Card({children, style}: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  divider: {height: 1, backgroundColor: colors.border},
}));

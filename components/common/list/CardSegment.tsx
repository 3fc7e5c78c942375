import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {Divider} from '../Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, which cannot wrap their rows in a `Card`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {overflow: 'hidden', backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

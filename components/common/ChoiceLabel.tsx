import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import type {TextVariant} from '../../styles/metrics';
import {AppText} from './AppText';

interface ChoiceLabelProps {
  label: string;
  description?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** The text of a checkbox, a switch or an option. It fills the rest of its row. */
export function ChoiceLabel({
  label,
  description,
  variant,
  color,
}: ChoiceLabelProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});

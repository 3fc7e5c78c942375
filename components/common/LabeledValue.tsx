import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';

interface LabeledValueProps {
  label: string;
  value: string | null;
}

/** A read-only field on a detail screen. */
export function LabeledValue({label, value}: LabeledValueProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.container}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
      <AppText selectable color={value === null ? 'textMuted' : 'text'}>
        {value ?? t('common.notSet')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md},
});

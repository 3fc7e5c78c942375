import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {FIELD_CONTROL_STYLE, FieldFrame, type FieldNotes} from './FieldFrame';

interface PickerFieldProps extends FieldNotes {
  label: string;
  valueText: string | null;
  placeholder?: string;
  error?: string;
  onOpen: () => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or a native picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onOpen,
  onClear,
  ...notes
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const text = valueText ?? placeholder ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  const clearButton = onClear && valueText !== null && (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        label={t('common.clearField', {label})}
        color="textMuted"
        size={16}
        onPress={onClear}
      />
    </View>
  );

  return (
    <FieldFrame label={label} trailing={clearButton} {...notes}>
      <Touchable
        aria-label={t('common.fieldValue', {label, value: text})}
        onPress={openPicker}
        style={FIELD_CONTROL_STYLE}>
        <AppText color={valueText === null ? 'textMuted' : 'text'}>
          {text}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearButton: {marginLeft: -SPACING.sm, marginRight: -SPACING.md},
});

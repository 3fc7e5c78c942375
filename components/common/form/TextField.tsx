import {useState, type ReactElement, type ReactNode} from 'react';
import {
  useController,
  useFormContext,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {TYPOGRAPHY} from '../../../styles/metrics';
import {createThemedStyles, useColors} from '../../../styles/theme';
import type {FieldProps} from './field-props';
import {FIELD_CONTROL_STYLE, FieldFrame, type FieldNotes} from './FieldFrame';

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputAccessoryViewButtonLabel'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
  | 'selectTextOnFocus'
>;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, FieldNotes, InputOptions {
  /** The field that the keyboard's Next key focuses. */
  nextField?: FieldPath<Values>;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  nextField,
  trailing,
  warning,
  hint,
  ...inputOptions
}: TextFieldProps<Values>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const {setFocus} = useFormContext<Values>();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);

  function getReturnKeyProps(): TextInputProps {
    if (nextField) {
      return {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextField),
      };
    }
    return inputOptions.multiline ? {} : {returnKeyType: 'done'};
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      error={fieldState.error?.message}
      warning={warning}
      hint={hint}
      isFocused={isFocused}
      trailing={trailing}>
      <TextInput
        {...inputOptions}
        {...getReturnKeyProps()}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, inputOptions.multiline && styles.multilineInput]}
      />
    </FieldFrame>
  );
}

/** A text field with the decimal keypad. Its schema parses the text. */
export function NumberField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  // iOS keypads have no return key, and the button that React Native adds is in English by default.
  const returnKeyLabel = t(props.nextField ? 'common.next' : 'common.done');
  return (
    <TextField
      inputMode="decimal"
      inputAccessoryViewButtonLabel={returnKeyLabel}
      selectTextOnFocus
      {...props}
    />
  );
}

export function NotesField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('common.notes')}
      placeholder={t('common.optional')}
      multiline
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    ...FIELD_CONTROL_STYLE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  // A margin, not padding, so that scrolled text does not pass behind the label.
  multilineInput: {
    minHeight: 56,
    marginTop: FIELD_CONTROL_STYLE.paddingTop,
    paddingTop: 2,
    textAlignVertical: 'top',
  },
}));

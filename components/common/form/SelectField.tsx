import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {Option} from '../option';
import {OptionSheet} from '../OptionSheet';
import type {FieldProps} from './field-props';
import {PickerField} from './PickerField';

interface SelectFieldProps<
  Values extends FieldValues,
  Value,
> extends FieldProps<Values, Value> {
  options: readonly Option<Value>[];
  /** Adds a search field with this label to the sheet. */
  searchLabel?: string;
  /** Called after the user chose a different value, to reset fields that depend on it. */
  onValueChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  options,
  searchLabel,
  onValueChange,
}: SelectFieldProps<Values, Value>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);

  function changeValue(value: Value): void {
    if (value !== field.value) {
      field.onChange(value);
      onValueChange?.(value);
    }
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label ?? null}
        error={fieldState.error?.message}
        onOpen={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<Value>
          label={label}
          searchLabel={searchLabel}
          options={options}
          value={field.value}
          onChange={changeValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

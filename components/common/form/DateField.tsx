import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toIsoDate, toIsoDateTime, toLocalDate} from '../../../models/dates';
import {useFormatters, useServices} from '../app-hooks';
import type {FieldProps} from './field-props';
import type {FieldNotes} from './FieldFrame';
import {PickerField} from './PickerField';

interface DateFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string | null>, FieldNotes {
  /** The value is an `IsoDate` in mode `date`, and an `IsoDateTime` in mode `datetime`. */
  mode?: 'date' | 'datetime';
  /** Lets the user clear the value to null. */
  isOptional?: boolean;
  /** Where the picker opens while the field is empty. Defaults to now. */
  suggestedValue?: string | null;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  mode = 'date',
  isOptional,
  suggestedValue,
  ...notes
}: DateFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {clock, views} = useServices();
  const {formatDate, formatDateTime} = useFormatters();
  const {field, fieldState} = useController({control, name});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickerValue, setPickerValue] = useState(() => clock.getNow());
  const value: string | null = field.value;
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  function openPicker(): void {
    const startValue = value ?? suggestedValue;
    setPickerValue(startValue ? toLocalDate(startValue) : clock.getNow());
    setIsPickerOpen(true);
  }

  function confirmPicker(date: Date): void {
    setIsPickerOpen(false);
    // Confirming an unchanged time keeps the UTC offset with which it was recorded.
    if (value === null || date.getTime() !== pickerValue.getTime()) {
      field.onChange(mode === 'date' ? toIsoDate(date) : toIsoDateTime(date));
    }
  }

  return (
    <>
      <PickerField
        {...notes}
        label={label}
        valueText={value && formatValue(value)}
        placeholder={isOptional ? t('common.notSet') : undefined}
        error={fieldState.error?.message}
        onOpen={openPicker}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      <views.DateTimePicker
        isVisible={isPickerOpen}
        mode={mode}
        value={pickerValue}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmPicker}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}

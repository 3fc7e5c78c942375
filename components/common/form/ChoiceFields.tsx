import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {ChipGroup} from '../ChipGroup';
import type {Option} from '../option';
import {SwitchRow} from '../SwitchRow';
import type {FieldProps} from './field-props';

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldProps<
  Values,
  Value
> {
  options: readonly Option<Value>[];
  /** The colour behind the chips. */
  background?: 'background' | 'surface';
}

export function ChipField<Values extends FieldValues, Value>({
  control,
  name,
  ...groupProps
}: ChipFieldProps<Values, Value>): ReactElement {
  const {field} = useController({control, name});
  return (
    <ChipGroup<Value>
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface SwitchFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  boolean
> {
  description?: string;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values>): ReactElement {
  const {field} = useController({control, name});
  return (
    <SwitchRow {...rowProps} isOn={field.value} onChange={field.onChange} />
  );
}

import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

/** Binds a field component to the form value at `name`, which must have the type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

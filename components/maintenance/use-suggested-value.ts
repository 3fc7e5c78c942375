import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import type {ReminderFormValues} from '../../models/maintenance/reminder-form';

/** Fills an empty field when `suggestion` changes, and keeps it current until the user edits the field. */
export function useSuggestedValue(
  name: 'dueDate' | 'dueHours' | 'engineId',
  suggestion: string | null,
): void {
  const {getFieldState, getValues, setValue} =
    useFormContext<ReminderFormValues>();
  const previousRef = useRef({suggestion, isApplied: false});

  useEffect(() => {
    const previous = previousRef.current;
    if (suggestion === previous.suggestion) {
      return;
    }
    const value = getValues(name);
    const isApplied =
      !value || (previous.isApplied && value === previous.suggestion);
    if (isApplied) {
      setValue(name, suggestion, {
        shouldDirty: true,
        shouldValidate: getFieldState(name).invalid,
      });
    }
    previousRef.current = {suggestion, isApplied};
  }, [getFieldState, getValues, name, setValue, suggestion]);
}

import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import type {ReminderFormValues} from '../../models/maintenance/reminder-form';
import type {ServiceFormValues} from '../../models/maintenance/service-form';

interface SuggestionOptions {
  /** The field's default value is the first suggestion, not a stored value. */
  isInitiallyApplied?: boolean;
}

/** Fills an empty field when `suggestion` changes, and keeps it current until the user edits the field. */
export function useSuggestedValue(
  name: 'dueDate' | 'dueHours' | 'engineId' | 'engineHours',
  suggestion: string | null,
  {isInitiallyApplied = false}: SuggestionOptions = {},
): void {
  const {getFieldState, getValues, setValue} = useFormContext<
    ReminderFormValues | ServiceFormValues
  >();
  const previousRef = useRef({suggestion, isApplied: isInitiallyApplied});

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

import {useFormContext, useWatch} from 'react-hook-form';
import {formatHoursField} from '../../models/engines/hour-meter';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {Reminder} from '../../models/records';
import {selectHoursOnDate} from '../../store/maintenance/service-selectors';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {useSuggestedValue} from './use-suggested-value';

/** Suggests the engine's hours on the service date while one of `completedReminders` has an engine. */
export function useSuggestedHours(
  completedReminders: readonly Reminder[],
): void {
  const formatters = useFormatters();
  const {control} = useFormContext<ServiceFormValues>();
  const [engineId, date] = useWatch({control, name: ['engineId', 'date']});
  const engine = useRecord('engine', engineId);
  const needsHours = completedReminders.some(
    reminder => reminder.engineId !== null,
  );
  const hours = useAppSelector(state =>
    needsHours ? selectHoursOnDate(state, engineId, date) : null,
  );
  useSuggestedValue(
    'engineHours',
    formatHoursField(hours, engine, date, formatters),
    {isInitiallyApplied: true},
  );
}

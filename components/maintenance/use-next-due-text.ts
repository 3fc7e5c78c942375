import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseDecimalInput} from '../../models/decimal-input';
import {
  convertToLifetimeHours,
  getMeterOffset,
} from '../../models/engines/hour-meter';
import {getNextDue} from '../../models/maintenance/reminder-completion';
import {formatNextDue} from '../../models/maintenance/reminder-text';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {Reminder} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {
  useAppSelector,
  useFormatters,
  useRecord,
  useServices,
} from '../common/app-hooks';

/** Returns a function that previews a reminder's successor from the current values of the service form. */
export function useNextDueText(): (reminder: Reminder) => string | null {
  const {t} = useTranslation();
  const {locale} = useServices();
  const formatters = useFormatters();
  const {control} = useFormContext<ServiceFormValues>();
  const [engineId, date, hoursText, repeatOrigin] = useWatch({
    control,
    name: ['engineId', 'date', 'engineHours', 'repeatOrigin'],
  });
  const engine = useRecord('engine', engineId);
  const meterOffset = getMeterOffset(engine, useAppSelector(selectToday));
  const meterHours = parseDecimalInput(hoursText, locale.formatTag);
  const engineHours =
    meterHours === null
      ? null
      : convertToLifetimeHours(meterHours, engine, date);

  return reminder => {
    const nextDue = getNextDue(reminder, {date, engineHours}, repeatOrigin);
    return formatNextDue(nextDue, meterOffset, t, formatters);
  };
}

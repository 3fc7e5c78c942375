import * as z from 'zod';
import {addMonths, type IsoDate, type IsoDateTime} from '../dates';
import {HOURS_FRACTION_DIGITS, roundHours} from '../engines/engine-hours';
import {HOURS_LIMITS} from '../engines/hour-meter';
import {
  createBoatIdSchema,
  createNumberSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import type {Formatters} from '../formatters';
import type {Reminder} from '../records';
import {DEFAULT_LEAD_DAYS} from './reminder-state';

export interface ReminderFormValues {
  title: string;
  boatId: string;
  engineId: string | null;
  repeatMonths: string;
  dueDate: IsoDate | null;
  repeatHours: string;
  /** As the engine's current meter will show them. */
  dueHours: string;
  leadDays: string;
}
export type ReminderFields = Pick<Reminder, keyof ReminderFormValues>;

export const REPEAT_MONTHS_LIMITS = {
  minimum: 1,
  maximum: 600,
  maxFractionDigits: 0,
};
export const REPEAT_HOURS_LIMITS = {...HOURS_LIMITS, minimum: 1};
export const LEAD_DAYS_LIMITS = {minimum: 0, maximum: 60, maxFractionDigits: 0};

export function createReminder(
  ids: Pick<Reminder, 'id' | 'boatId' | 'engineId'>,
  now: IsoDateTime,
): Reminder {
  return {
    ...ids,
    title: '',
    dueDate: null,
    dueHours: null,
    repeatMonths: null,
    repeatHours: null,
    leadDays: DEFAULT_LEAD_DAYS,
    completedDate: null,
    completedByServiceId: null,
    reopenCount: 0,
    templateTaskId: null,
    createdAt: now,
  };
}

export function formatOptionalNumber(
  value: number | null,
  {formatNumber}: Formatters,
): string {
  return value === null ? '' : formatNumber(value, HOURS_FRACTION_DIGITS);
}

/** `meterOffset` is the engine's lifetime hours minus what its current meter shows. */
export function getReminderFormValues(
  reminder: Reminder,
  meterOffset: number,
  formatters: Formatters,
): ReminderFormValues {
  return {
    title: reminder.title,
    boatId: reminder.boatId,
    engineId: reminder.engineId,
    repeatMonths: formatOptionalNumber(reminder.repeatMonths, formatters),
    dueDate: reminder.dueDate,
    repeatHours: formatOptionalNumber(reminder.repeatHours, formatters),
    dueHours: formatOptionalNumber(
      addHours(reminder.dueHours, -meterOffset),
      formatters,
    ),
    leadDays: formatOptionalNumber(reminder.leadDays, formatters),
  };
}

function addHours(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : roundHours(first + second);
}

export function createReminderFormSchema(
  context: SchemaContext,
  meterOffset: number,
): z.ZodType<ReminderFields, ReminderFormValues> {
  const {t} = context;
  return z
    .object({
      title: requireValue(
        createTextSchema(context),
        t('validation.titleRequired'),
      ),
      boatId: createBoatIdSchema(context),
      engineId: z.string().nullable(),
      repeatMonths: createNumberSchema(context, REPEAT_MONTHS_LIMITS),
      dueDate: z.string().nullable(),
      repeatHours: createNumberSchema(context, REPEAT_HOURS_LIMITS),
      // Hours that fell due before the meter was replaced are negative on the new one.
      dueHours: createNumberSchema(context, {
        ...HOURS_LIMITS,
        minimum: HOURS_LIMITS.minimum - meterOffset,
      }).transform(meterHours => addHours(meterHours, meterOffset)),
      leadDays: requireValue(
        createNumberSchema(context, LEAD_DAYS_LIMITS),
        t('maintenance.reminderForm.leadDaysRequired'),
      ),
    })
    .superRefine(
      (fields, refinement) => {
        for (const {field, errorKey} of listDueErrors(fields)) {
          refinement.addIssue({
            code: 'custom',
            path: [field],
            message: t(`maintenance.reminderForm.${errorKey}`),
          });
        }
      },
      // Also when another field is invalid, so that all errors show at once.
      {when: () => true},
    );
}

interface DueError {
  field: 'dueDate' | 'dueHours';
  errorKey: `${'due' | 'dueDate' | 'dueHours' | 'engine'}Required`;
}

function listDueErrors(fields: ReminderFields): DueError[] {
  const errors: DueError[] = [];
  const countsHours = fields.dueHours !== null || fields.repeatHours !== null;
  if (fields.dueDate === null && fields.repeatMonths !== null) {
    errors.push({field: 'dueDate', errorKey: 'dueDateRequired'});
  } else if (fields.dueDate === null && !countsHours) {
    errors.push({field: 'dueDate', errorKey: 'dueRequired'});
  }
  if (countsHours && fields.engineId === null) {
    errors.push({field: 'dueHours', errorKey: 'engineRequired'});
  } else if (countsHours && fields.dueHours === null) {
    errors.push({field: 'dueHours', errorKey: 'dueHoursRequired'});
  }
  return errors;
}

/** Returns the date one typed interval after `today`, or null while the interval is blank or invalid. */
export function suggestDueDate(
  repeatMonthsText: string,
  today: IsoDate,
  context: SchemaContext,
): IsoDate | null {
  const schema = createNumberSchema(context, REPEAT_MONTHS_LIMITS);
  const repeatMonths = schema.safeParse(repeatMonthsText).data;
  return repeatMonths ? addMonths(today, repeatMonths) : null;
}

/** Returns the hours one typed interval after `meterHours`, or '' while either is unknown. */
export function suggestDueHours(
  repeatHoursText: string,
  meterHours: number | null,
  context: SchemaContext,
  formatters: Formatters,
): string {
  const schema = createNumberSchema(context, REPEAT_HOURS_LIMITS);
  const repeatHours = schema.safeParse(repeatHoursText).data ?? null;
  return formatOptionalNumber(addHours(meterHours, repeatHours), formatters);
}

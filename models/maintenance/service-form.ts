import * as z from 'zod';
import type {IsoDate} from '../dates';
import {
  convertFieldToLifetimeHours,
  createHoursSchema,
  formatHoursField,
} from '../engines/hour-meter';
import {
  createAmountSchema,
  createBoatIdSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import {
  createAttachmentsSchema,
  type AttachmentsValue,
} from '../files/attachments';
import type {Formatters} from '../formatters';
import {
  MAX_NOTES_LENGTH,
  type Engine,
  type Reminder,
  type ServiceRecord,
} from '../records';
import {REPEAT_ORIGINS, type RepeatOrigin} from './reminder-completion';
import {SERVICE_KINDS, type ServiceKind} from './service-history';

/** What the form saves besides the service itself. */
export interface ServiceLinks {
  addsExpense: boolean;
  receipts: AttachmentsValue;
  /** The reminders that a new service completes. */
  reminderIds: string[];
  repeatOrigin: RepeatOrigin;
}

interface ServiceFieldValues {
  title: string;
  boatId: string;
  date: IsoDate;
  kind: ServiceKind;
  engineId: string | null;
  /** As the meter shows them. */
  engineHours: string;
  /** The typed amount, which the schema converts to cents. */
  costCents: string;
  currency: string;
  notes: string;
}

export type ServiceFormValues = ServiceFieldValues & ServiceLinks;
export type ServiceFormOutput = Pick<ServiceRecord, keyof ServiceFieldValues> &
  ServiceLinks;

/** A service for `reminder` takes its title and is routine. Any other is a repair. */
export function createService(
  defaults: Pick<
    ServiceRecord,
    'id' | 'boatId' | 'engineId' | 'date' | 'currency' | 'engineHours'
  >,
  reminder?: Reminder,
): ServiceRecord {
  return {
    ...defaults,
    reminderId: reminder?.id ?? null,
    title: reminder?.title ?? '',
    kind: reminder ? 'routine' : 'repair',
    costCents: null,
    notes: null,
    expenseId: null,
  };
}

export function getServiceFieldValues(
  service: ServiceRecord,
  engine: Engine | undefined,
  formatters: Formatters,
): ServiceFieldValues {
  const {date, costCents, currency} = service;
  return {
    title: service.title,
    boatId: service.boatId,
    date,
    kind: service.kind,
    engineId: service.engineId,
    engineHours: formatHoursField(
      service.engineHours,
      engine,
      date,
      formatters,
    ),
    costCents:
      costCents === null ? '' : formatters.formatAmount(costCents, currency),
    currency,
    notes: service.notes ?? '',
  };
}

interface ServiceSchemaOptions {
  initialService: ServiceRecord;
  /** The engine, date and reminders that are chosen in the form. */
  engine: Engine | undefined;
  date: IsoDate;
  reminders: readonly Reminder[];
}

export function createServiceFormSchema(
  context: SchemaContext,
  options: ServiceSchemaOptions,
): z.ZodType<ServiceFormOutput, ServiceFormValues> {
  return z.object({
    title: requireValue(
      createTextSchema(context),
      context.t('validation.titleRequired'),
    ),
    boatId: createBoatIdSchema(context),
    date: z.string(),
    kind: z.enum(SERVICE_KINDS),
    engineId: z.string().nullable(),
    engineHours: createServiceHoursSchema(context, options),
    costCents: createAmountSchema(context),
    currency: z.string(),
    notes: createTextSchema(context, MAX_NOTES_LENGTH),
    addsExpense: z.boolean(),
    receipts: createAttachmentsSchema(context),
    reminderIds: z.array(z.string()),
    repeatOrigin: z.enum(REPEAT_ORIGINS),
  });
}

/** Parses the meter's value as lifetime hours. */
function createServiceHoursSchema(
  context: SchemaContext,
  {initialService, engine, date, reminders}: ServiceSchemaOptions,
): z.ZodType<number | null, string> {
  const stored = {date: initialService.date, hours: initialService.engineHours};
  const schema = createHoursSchema(context).transform(meterHours =>
    meterHours === null
      ? null
      : convertFieldToLifetimeHours(meterHours, engine, date, stored),
  );
  const isRequired = reminders.some(
    ({engineId, repeatHours}) =>
      engineId === engine?.id && repeatHours !== null,
  );
  return isRequired
    ? requireValue(schema, context.t('maintenance.serviceForm.hoursRequired'))
    : schema;
}

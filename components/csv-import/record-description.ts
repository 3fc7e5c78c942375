import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import type {CsvRecordType} from '../../models/csv/columns';
import {formatHours, getEngineName} from '../../models/engines/engine-text';
import type {Formatters} from '../../models/formatters';
import {formatRepeatInterval} from '../../models/maintenance/reminder-text';
import type {
  Engine,
  Expense,
  RecordByType,
  Reminder,
  ServiceRecord,
  Trip,
} from '../../models/records';
import {formatRoute} from '../../models/trips/trip-route';
import type {FuelUnit} from '../../models/units';
import {joinDetails} from '../common/join-details';
import {CATEGORY_ICONS} from '../expenses/category-options';
import {formatCoordinates, formatFuel} from '../trips/trip-text';
import {getExcerpt, LONG_EXCERPT_LENGTH} from './import-text';
import {RECORD_TYPE_ICONS} from './record-type-icons';

/** A record as the preview shows it. Empty lines are left out. */
interface RecordDescription {
  icon: LucideIcon;
  title: string;
  lines: (string | null)[];
  figure: string | null;
}

interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  fuelUnit: FuelUnit;
  engines: readonly Engine[];
  boatName: string | undefined;
}

const DESCRIBERS: {
  [Type in CsvRecordType]: (
    record: RecordByType[Type],
    context: DescriptionContext,
  ) => RecordDescription;
} = {
  service: describeService,
  expense: describeExpense,
  trip: describeTrip,
  reminder: describeReminder,
};

export function describeRecord<Type extends CsvRecordType>(
  recordType: Type,
  record: RecordByType[Type],
  context: DescriptionContext,
): RecordDescription {
  return DESCRIBERS[recordType](record, context);
}

function formatNotes(notes: string | null): string | null {
  return notes && getExcerpt(notes, LONG_EXCERPT_LENGTH);
}

function formatEngineUse(
  engineId: string | null,
  hours: number | null,
  {t, formatters, engines}: DescriptionContext,
): string {
  const engine = engines.find(({id}) => id === engineId);
  return joinDetails(
    engine && getEngineName(engine, t),
    hours !== null && formatHours(hours, t, formatters),
  );
}

function formatPosition(
  latitude: number | null,
  longitude: number | null,
  {t, formatters}: DescriptionContext,
): string | null {
  return latitude === null || longitude === null
    ? null
    : formatCoordinates({latitude, longitude}, t, formatters);
}

function describeService(
  service: ServiceRecord,
  context: DescriptionContext,
): RecordDescription {
  const {t, formatters, boatName} = context;
  return {
    icon: RECORD_TYPE_ICONS.service,
    title: service.title,
    lines: [
      joinDetails(
        formatters.formatDate(service.date),
        t(`maintenance.kinds.${service.kind}`),
        boatName,
      ),
      formatEngineUse(service.engineId, service.engineHours, context),
      formatNotes(service.notes),
    ],
    figure:
      service.costCents === null
        ? null
        : formatters.formatMoney(service.costCents, service.currency),
  };
}

function describeExpense(
  expense: Expense,
  {t, formatters, boatName}: DescriptionContext,
): RecordDescription {
  return {
    icon: CATEGORY_ICONS[expense.category],
    title: t(`expenses.categories.${expense.category}`),
    lines: [
      joinDetails(formatters.formatDate(expense.date), boatName),
      formatNotes(expense.notes),
    ],
    figure: formatters.formatMoney(expense.amountCents, expense.currency),
  };
}

function describeTrip(
  trip: Trip,
  context: DescriptionContext,
): RecordDescription {
  const {t, formatters, fuelUnit, boatName} = context;
  const times = [trip.startAt, trip.endAt].filter(time => time !== null);
  return {
    icon: RECORD_TYPE_ICONS.trip,
    title: formatRoute(trip),
    lines: [
      joinDetails(times.map(formatters.formatDateTime).join(' –\n'), boatName),
      ...trip.engineHours.map(({engineId, hours}) =>
        formatEngineUse(engineId, hours, context),
      ),
      trip.fuelCostCents === null
        ? null
        : formatters.formatMoney(trip.fuelCostCents, trip.currency),
      formatPosition(trip.startLat, trip.startLng, context),
      formatPosition(trip.endLat, trip.endLng, context),
      formatNotes(trip.notes),
    ],
    figure:
      trip.fuelUsed === null
        ? null
        : formatFuel(trip.fuelUsed, fuelUnit, t, formatters),
  };
}

function describeReminder(
  reminder: Reminder,
  context: DescriptionContext,
): RecordDescription {
  const {t, formatters, boatName} = context;
  const {dueDate, dueHours, completedDate} = reminder;
  return {
    icon: RECORD_TYPE_ICONS.reminder,
    title: reminder.title,
    lines: [
      joinDetails(
        dueDate &&
          t('csvImport.preview.dueOn', {date: formatters.formatDate(dueDate)}),
        dueHours !== null &&
          t('csvImport.preview.dueAt', {
            hours: formatHours(dueHours, t, formatters),
          }),
      ),
      joinDetails(
        boatName,
        formatEngineUse(reminder.engineId, null, context),
        formatRepeatInterval(reminder, t),
      ),
      completedDate &&
        t('csvImport.preview.doneOn', {
          date: formatters.formatDate(completedDate),
        }),
    ],
    figure: null,
  };
}

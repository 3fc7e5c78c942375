import * as z from 'zod';
import {addMonths, type IsoDate} from '../dates';
import {roundHours} from '../engines/engine-hours';
import {
  createNumberSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import {
  REPEAT_HOURS_LIMITS,
  REPEAT_MONTHS_LIMITS,
} from '../maintenance/reminder-form';
import {DEFAULT_LEAD_DAYS} from '../maintenance/reminder-state';
import {
  listMatchingEngines,
  type BoatWithEngines,
  type EngineWithHours,
  type ReminderDraft,
} from './reminder-drafts';
import {
  SCHEDULE_TEMPLATES,
  type ScheduleTemplate,
  type TemplateId,
  type TemplateTask,
} from './schedule-templates';

export interface TaskTiming {
  repeatMonths: number;
  repeatHours: number | null;
  /** The printed due date, or else when the job was last done. Null counts from today. */
  referenceDate: IsoDate | null;
}

/** A template's task with the user's choices. */
export interface TaskPlan extends TaskTiming {
  templateId: TemplateId;
  fuelType: ScheduleTemplate['fuelType'];
  taskId: TemplateTask['id'];
  hasPrintedDate: boolean;
  isSelected: boolean;
}

export function createTaskPlans(): TaskPlan[] {
  return SCHEDULE_TEMPLATES.flatMap(template =>
    template.tasks.map(task => ({
      templateId: template.id,
      fuelType: template.fuelType,
      taskId: task.id,
      hasPrintedDate: task.hasPrintedDate ?? false,
      isSelected: true,
      repeatMonths: task.repeatMonths,
      repeatHours: task.repeatHours ?? null,
      referenceDate: null,
    })),
  );
}

interface TaskTimingFormValues {
  repeatMonths: string;
  repeatHours: string;
  referenceDate: IsoDate | null;
}

export function createTaskTimingSchema(
  context: SchemaContext,
  {hasPrintedDate}: TaskPlan,
  today: IsoDate,
): z.ZodType<TaskTiming, TaskTimingFormValues> {
  const {t} = context;
  return z.object({
    repeatMonths: requireValue(
      createNumberSchema(context, REPEAT_MONTHS_LIMITS),
      t('validation.notNumber'),
    ),
    repeatHours: createNumberSchema(context, REPEAT_HOURS_LIMITS),
    referenceDate: z
      .string()
      .nullable()
      .refine(
        date => hasPrintedDate || date === null || date <= today,
        t('templates.timing.futureDate'),
      ),
  });
}

/** Builds one reminder for each engine that the task is for, or one for the boat. */
export function buildTaskDrafts(
  plan: TaskPlan,
  title: string,
  boat: BoatWithEngines,
  today: IsoDate,
): ReminderDraft[] {
  const {repeatMonths, repeatHours, referenceDate} = plan;
  const boatDraft: ReminderDraft = {
    boatId: boat.boatId,
    engineId: null,
    title,
    dueDate:
      plan.hasPrintedDate && referenceDate !== null
        ? referenceDate
        : addMonths(referenceDate ?? today, repeatMonths),
    dueHours: null,
    repeatMonths,
    repeatHours: null,
    leadDays: DEFAULT_LEAD_DAYS,
    templateTaskId: plan.taskId,
  };
  const engineDrafts = listMatchingEngines(boat, plan.fuelType).map(
    engineWithHours => ({
      ...boatDraft,
      engineId: engineWithHours.engine.id,
      dueHours:
        repeatHours === null
          ? null
          : roundHours(
              getHoursOnDate(engineWithHours, referenceDate) + repeatHours,
            ),
      repeatHours,
    }),
  );
  return engineDrafts.length > 0 ? engineDrafts : [boatDraft];
}

/** Returns the last reading up to `date`, or the first reading when all are later. */
function getHoursOnDate(
  {currentHours, readings}: EngineWithHours,
  date: IsoDate | null,
): number {
  if (date === null) {
    return currentHours;
  }
  const firstHours = readings.reduce(
    (lowest, {hours}) => Math.min(lowest, hours),
    currentHours,
  );
  return readings
    .filter(reading => reading.date <= date)
    .reduce((highest, {hours}) => Math.max(highest, hours), firstHours);
}

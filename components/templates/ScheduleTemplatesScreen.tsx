import BookOpen from 'lucide-react-native/icons/book-open';
import {Fragment, useState, type ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getEngineName} from '../../models/engines/engine-text';
import {
  listMatchingEngines,
  removeDuplicateDrafts,
  type ReminderDraft,
} from '../../models/templates/reminder-drafts';
import {
  SCHEDULE_TEMPLATES,
  suggestTemplateIds,
  type ScheduleTemplate,
  type TemplateId,
} from '../../models/templates/schedule-templates';
import {
  buildTaskDrafts,
  createTaskPlans,
  type TaskPlan,
} from '../../models/templates/task-plan';
import {selectOpenReminders} from '../../store/maintenance/reminder-selectors';
import {selectToday} from '../../store/device/device-slice';
import {selectBoatLookup} from '../../store/templates/template-selectors';
import {useAppSelector} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {BoatField} from '../common/form/BoatField';
import {GroupHeading} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import type {ModalScreenProps} from '../routes';
import {AddRemindersForm} from './AddRemindersForm';
import {TaskRow} from './TaskRow';
import {TemplateChips} from './TemplateChips';

export function ScheduleTemplatesScreen({
  route,
}: ModalScreenProps<'ScheduleTemplates'>): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const getBoat = useAppSelector(selectBoatLookup);
  // Fixed while the form is open, so that it does not list its own reminders as duplicates after a failed write.
  const [openReminders] = useState(useAppSelector(selectOpenReminders));

  function suggestForBoat(id: string): TemplateId[] {
    return suggestTemplateIds(getBoat(id).engines.map(({engine}) => engine));
  }

  const form = useForm({
    defaultValues: {
      boatId: route.params.boatId,
      templateIds: suggestForBoat(route.params.boatId),
      plans: createTaskPlans(),
    },
  });
  const {control} = form;
  const {field: templateIds} = useController({control, name: 'templateIds'});
  const {field: plans} = useController({control, name: 'plans'});
  const boat = getBoat(useWatch({control, name: 'boatId'}));
  const boatReminders = openReminders.filter(
    reminder => reminder.boatId === boat.boatId,
  );
  const templates = SCHEDULE_TEMPLATES.filter(template =>
    templateIds.value.includes(template.id),
  );
  const selectedPlans = plans.value.filter(
    plan => plan.isSelected && templateIds.value.includes(plan.templateId),
  );

  function listNewDrafts(taskPlans: readonly TaskPlan[]): ReminderDraft[] {
    const drafts = taskPlans.flatMap(plan =>
      buildTaskDrafts(plan, t(`templates.tasks.${plan.taskId}`), boat, today),
    );
    return removeDuplicateDrafts(drafts, boatReminders);
  }

  function replacePlan(previousPlan: TaskPlan, nextPlan: TaskPlan): void {
    plans.onChange(
      plans.value.map(plan => (plan === previousPlan ? nextPlan : plan)),
    );
  }

  function renderTemplate({id, fuelType}: ScheduleTemplate): ReactElement {
    const engineNames = listMatchingEngines(boat, fuelType).map(({engine}) =>
      getEngineName(engine, t),
    );
    const templatePlans = plans.value.filter(plan => plan.templateId === id);
    return (
      <Fragment key={id}>
        <GroupHeading>
          {joinDetails(t(`templates.names.${id}`), ...engineNames)}
        </GroupHeading>
        <Card>
          {templatePlans.map(plan => (
            <TaskRow
              key={plan.taskId}
              plan={plan}
              hasEngine={engineNames.length > 0}
              isAlreadyAdded={listNewDrafts([plan]).length === 0}
              onChange={nextPlan => replacePlan(plan, nextPlan)}
            />
          ))}
        </Card>
      </Fragment>
    );
  }

  return (
    <AddRemindersForm
      title={t('templates.title')}
      form={form}
      drafts={listNewDrafts(selectedPlans)}
      emptyMessage={t('templates.nothingSelected')}>
      <Card>
        <BoatField
          control={control}
          name="boatId"
          onValueChange={boatId => templateIds.onChange(suggestForBoat(boatId))}
        />
      </Card>
      <TemplateChips
        selectedIds={templateIds.value}
        onChange={templateIds.onChange}
      />
      <Banner icon={BookOpen} message={t('templates.manualNote')} />
      {templates.map(renderTemplate)}
    </AddRemindersForm>
  );
}

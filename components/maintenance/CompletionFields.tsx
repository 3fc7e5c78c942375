import {useState, type ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatHoursField} from '../../models/engines/hour-meter';
import {listCompletableStatuses} from '../../models/maintenance/reminder-completion';
import type {ReminderStatus} from '../../models/maintenance/reminder-state';
import {formatStateDetail} from '../../models/maintenance/reminder-text';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {Reminder} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {selectCurrentHours} from '../../store/engines/engine-selectors';
import {selectReminderStatuses} from '../../store/maintenance/reminder-selectors';
import {
  useAppSelector,
  useAppStore,
  useFormatters,
  useRecord,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {CheckboxRow} from '../common/CheckboxRow';
import {GroupHeading} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {SuccessorPreview} from './SuccessorPreview';

const COLLAPSED_ROW_COUNT = 4;

interface CompletionFieldsProps {
  /** The reminder that is being marked done, if any. */
  mainReminderId: string | null;
}

/** The reminders that a new service completes: their successors, and others to tick. */
export function CompletionFields({
  mainReminderId,
}: CompletionFieldsProps): ReactElement {
  const store = useAppStore();
  const formatters = useFormatters();
  const {control, getValues, setValue} = useFormContext<ServiceFormValues>();
  const [boatId, engineId] = useWatch({control, name: ['boatId', 'engineId']});
  const {field} = useController({control, name: 'reminderIds'});
  const engine = useRecord('engine', engineId);
  // Fixed while the form is open, because saving replaces these reminders with their successors.
  const [statuses] = useState(() => selectReminderStatuses(store.getState()));
  const otherStatuses = listCompletableStatuses(statuses, {
    boatId,
    engineId,
  }).filter(({reminder}) => reminder.id !== mainReminderId);
  const repeatingReminders = field.value
    .flatMap(
      id => statuses.find(({reminder}) => reminder.id === id)?.reminder ?? [],
    )
    .filter(
      ({repeatMonths, repeatHours}) =>
        repeatMonths !== null || repeatHours !== null,
    );

  function prefillHours(): void {
    const state = store.getState();
    const today = selectToday(state);
    // The current hours would be wrong for an earlier service.
    if (getValues('engineHours') === '' && getValues('date') === today) {
      const hours = selectCurrentHours(state, engineId)?.hours ?? null;
      setValue(
        'engineHours',
        formatHoursField(hours, engine, today, formatters),
      );
    }
  }

  function toggleReminder(reminder: Reminder, isChecked: boolean): void {
    const otherIds = field.value.filter(id => id !== reminder.id);
    field.onChange(isChecked ? [...otherIds, reminder.id] : otherIds);
    if (isChecked && reminder.repeatHours !== null) {
      prefillHours();
    }
  }

  return (
    <>
      {repeatingReminders.length > 0 && (
        <SuccessorPreview
          reminders={repeatingReminders}
          showsTitles={repeatingReminders.some(({id}) => id !== mainReminderId)}
        />
      )}
      {otherStatuses.length > 0 && (
        <AlsoDoneList
          statuses={otherStatuses}
          checkedIds={field.value}
          onToggle={toggleReminder}
        />
      )}
    </>
  );
}

interface AlsoDoneListProps {
  statuses: readonly ReminderStatus[];
  checkedIds: readonly string[];
  onToggle: (reminder: Reminder, isChecked: boolean) => void;
}

function AlsoDoneList({
  statuses,
  checkedIds,
  onToggle,
}: AlsoDoneListProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = statuses.length - COLLAPSED_ROW_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleStatuses = isCollapsed
    ? statuses.slice(0, COLLAPSED_ROW_COUNT)
    : statuses;

  return (
    <>
      <GroupHeading>{t('maintenance.serviceForm.alsoDone')}</GroupHeading>
      <Card>
        {visibleStatuses.map(status => (
          <CheckboxRow
            key={status.reminder.id}
            label={status.reminder.title}
            description={joinDetails(
              t(`maintenance.states.${status.state}`),
              formatStateDetail(status, today, t, formatters),
            )}
            isChecked={checkedIds.includes(status.reminder.id)}
            onChange={isChecked => onToggle(status.reminder, isChecked)}
          />
        ))}
        {isCollapsed && (
          <Row
            title={t('maintenance.serviceForm.showMore', {count: hiddenCount})}
            titleColor="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

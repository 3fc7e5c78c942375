import {useState, type ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listCompletableStatuses} from '../../models/maintenance/reminder-completion';
import type {ReminderStatus} from '../../models/maintenance/reminder-state';
import {formatStateDetail} from '../../models/maintenance/reminder-text';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {Reminder} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {selectReminderStatuses} from '../../store/maintenance/reminder-selectors';
import {useAppSelector, useAppStore, useFormatters} from '../common/app-hooks';
import {Card} from '../common/Card';
import {CheckboxRow} from '../common/CheckboxRow';
import {GroupHeading} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {RepeatOriginButton, SuccessorPreview} from './SuccessorPreview';
import {useNextDueText} from './use-next-due-text';
import {useSuggestedHours} from './use-suggested-hours';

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
  const getNextDueText = useNextDueText();
  const {control} = useFormContext<ServiceFormValues>();
  const [boatId, engineId] = useWatch({control, name: ['boatId', 'engineId']});
  const {field} = useController({control, name: 'reminderIds'});
  // Fixed while the form is open, because saving replaces these reminders with their successors.
  const [statuses] = useState(() => selectReminderStatuses(store.getState()));
  const otherStatuses = listCompletableStatuses(statuses, {
    boatId,
    engineId,
  }).filter(({reminder}) => reminder.id !== mainReminderId);
  const checkedReminders = statuses
    .map(({reminder}) => reminder)
    .filter(({id}) => field.value.includes(id));
  const mainReminder = checkedReminders.find(({id}) => id === mainReminderId);
  const mainNextDueText = mainReminder && getNextDueText(mainReminder);
  const mainRepeatsByDate =
    mainReminder !== undefined && repeatsByDate(mainReminder);
  useSuggestedHours(checkedReminders);

  function toggleReminder(reminder: Reminder, isChecked: boolean): void {
    const otherIds = field.value.filter(id => id !== reminder.id);
    field.onChange(isChecked ? [...otherIds, reminder.id] : otherIds);
  }

  return (
    <>
      {mainNextDueText ? (
        <SuccessorPreview
          text={mainNextDueText}
          hasOriginChoice={mainRepeatsByDate}
        />
      ) : null}
      {otherStatuses.length > 0 && (
        <AlsoDoneList
          statuses={otherStatuses}
          checkedIds={field.value}
          onToggle={toggleReminder}
        />
      )}
      {!mainRepeatsByDate && checkedReminders.some(repeatsByDate) && (
        <RepeatOriginButton />
      )}
    </>
  );
}

function repeatsByDate(reminder: Reminder): boolean {
  return reminder.repeatMonths !== null;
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
  const getNextDueText = useNextDueText();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = statuses.length - COLLAPSED_ROW_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleStatuses = isCollapsed
    ? statuses.slice(0, COLLAPSED_ROW_COUNT)
    : statuses;

  function getDescription(status: ReminderStatus): string {
    const {reminder, state} = status;
    const nextDueText = checkedIds.includes(reminder.id)
      ? getNextDueText(reminder)
      : null;
    return (
      nextDueText ??
      joinDetails(
        t(`maintenance.states.${state}`),
        formatStateDetail(status, today, t, formatters),
      )
    );
  }

  return (
    <>
      <GroupHeading>{t('maintenance.serviceForm.alsoDone')}</GroupHeading>
      <Card>
        {visibleStatuses.map(status => (
          <CheckboxRow
            key={status.reminder.id}
            label={status.reminder.title}
            description={getDescription(status)}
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

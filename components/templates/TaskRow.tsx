import type {TFunction} from 'i18next';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {capitalizeText, type Formatters} from '../../models/formatters';
import {formatRepeatInterval} from '../../models/maintenance/reminder-text';
import type {TaskPlan} from '../../models/templates/task-plan';
import {useFormatters} from '../common/app-hooks';
import {CheckboxRow} from '../common/CheckboxRow';
import {IconButton} from '../common/IconButton';
import {joinDetails} from '../common/join-details';
import {TaskTimingSheet} from './TaskTimingSheet';

interface TaskRowProps {
  plan: TaskPlan;
  hasEngine: boolean;
  isAlreadyAdded: boolean;
  onChange: (plan: TaskPlan) => void;
}

function formatReferenceDate(
  {hasPrintedDate, referenceDate}: TaskPlan,
  t: TFunction,
  {formatDate}: Formatters,
): string | null {
  if (referenceDate === null) {
    return hasPrintedDate ? t('templates.printedDateMissing') : null;
  }
  return t(hasPrintedDate ? 'templates.printedDate' : 'templates.lastDone', {
    date: formatDate(referenceDate),
  });
}

export function TaskRow({
  plan,
  hasEngine,
  isAlreadyAdded,
  onChange,
}: TaskRowProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`templates.tasks.${plan.taskId}`);
  const interval = formatRepeatInterval(
    {
      repeatMonths: plan.repeatMonths,
      repeatHours: hasEngine ? plan.repeatHours : null,
    },
    t,
  );
  const timingText = capitalizeText(
    joinDetails(interval, formatReferenceDate(plan, t, formatters)),
  );
  const adjustButton = (
    <IconButton
      icon={plan.hasPrintedDate ? CalendarPlus : SlidersHorizontal}
      size={20}
      label={t('templates.adjust', {title})}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <CheckboxRow
        label={title}
        description={isAlreadyAdded ? t('templates.alreadyAdded') : timingText}
        isChecked={isAlreadyAdded || plan.isSelected}
        isDisabled={isAlreadyAdded}
        onChange={isSelected => onChange({...plan, isSelected})}
        action={!isAlreadyAdded && adjustButton}
      />
      {isSheetOpen && (
        <TaskTimingSheet
          title={title}
          plan={plan}
          hasEngine={hasEngine}
          onChange={timing => onChange({...plan, ...timing, isSelected: true})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

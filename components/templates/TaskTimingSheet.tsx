import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatOptionalNumber} from '../../models/maintenance/reminder-form';
import {
  createTaskTimingSchema,
  type TaskPlan,
  type TaskTiming,
} from '../../models/templates/task-plan';
import {selectToday} from '../../store/device/device-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {DateField} from '../common/form/DateField';
import {NumberField} from '../common/form/TextField';
import {useSchemaContext} from '../common/form/use-schema-context';
import {ScrollContent} from '../common/screen/ScrollContent';
import {Sheet} from '../common/Sheet';

interface TaskTimingSheetProps {
  title: string;
  plan: TaskPlan;
  hasEngine: boolean;
  onChange: (timing: TaskTiming) => void;
  onClose: () => void;
}

export function TaskTimingSheet({
  title,
  plan,
  hasEngine,
  onChange,
  onClose,
}: TaskTimingSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(
      createTaskTimingSchema(useSchemaContext(), plan, today),
    ),
    defaultValues: {
      repeatMonths: formatOptionalNumber(plan.repeatMonths, formatters),
      repeatHours: formatOptionalNumber(plan.repeatHours, formatters),
      referenceDate: plan.referenceDate,
    },
  });
  const {control} = form;
  const dateKind = plan.hasPrintedDate ? 'printedDate' : 'lastDone';

  const submitTiming = form.handleSubmit(timing => {
    onChange(timing);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <FormProvider {...form}>
        <ScrollContent>
          <Card>
            <Columns>
              <NumberField
                control={control}
                name="repeatMonths"
                label={t('maintenance.reminderForm.repeatMonths')}
                inputMode="numeric"
                nextField={hasEngine ? 'repeatHours' : undefined}
              />
              {hasEngine && (
                <NumberField
                  control={control}
                  name="repeatHours"
                  label={t('maintenance.reminderForm.repeatHours')}
                  placeholder={t('common.optional')}
                />
              )}
            </Columns>
            <DateField
              control={control}
              name="referenceDate"
              label={t(`templates.timing.${dateKind}`)}
              hint={t(`templates.timing.${dateKind}Hint`)}
              isOptional
            />
          </Card>
          <Button label={t('common.done')} onPress={submitTiming} />
        </ScrollContent>
      </FormProvider>
    </Sheet>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toIsoDateTime} from '../../models/dates';
import {getMeterOffset} from '../../models/engines/hour-meter';
import {
  createReminder,
  createReminderFormSchema,
  getReminderFormValues,
  type ReminderFields,
  type ReminderFormValues,
} from '../../models/maintenance/reminder-form';
import {isReminderOpen} from '../../models/maintenance/reminder-state';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import {selectToday} from '../../store/device/device-slice';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectDefaultEngineId} from '../../store/maintenance/engine-choice';
import {selectDefaultBoatId} from '../../store/records/boat-selection';
import {commitChanges} from '../../store/records/commit-changes';
import {selectRecord} from '../../store/records/record-selectors';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useFormatters,
  useRecord,
  useServices,
} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {BoatColumns} from '../common/form/BoatColumns';
import {FormScreen} from '../common/form/FormScreen';
import {NumberField, TextField} from '../common/form/TextField';
import {useRecordEditor} from '../common/form/use-record-editor';
import {useSchemaContext} from '../common/form/use-schema-context';
import {useConfirmation} from '../common/use-confirmation';
import type {ModalScreenProps} from '../routes';
import {EngineField} from './EngineField';
import {ReminderDueFields} from './ReminderDueFields';

export function ReminderEditScreen({
  navigation,
  route,
}: ModalScreenProps<'ReminderEdit'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const schemaContext = useSchemaContext();
  const today = useAppSelector(selectToday);
  const {
    isNew,
    initialRecord: reminder,
    applyEdits,
  } = useRecordEditor('reminder', route.params.reminderId, (id, state) => {
    const boatId = route.params.boatId ?? selectDefaultBoatId(state) ?? '';
    const engineId = selectDefaultEngineId(state, boatId);
    return createReminder(
      {id, boatId, engineId},
      toIsoDateTime(clock.getNow()),
    );
  });
  const initialEngine = useRecord('engine', reminder.engineId);
  const form = useForm<ReminderFormValues, unknown, ReminderFields>({
    // The due hours are read from the meter of whichever engine is chosen.
    resolver(values, ...options) {
      const engine = selectRecord(store.getState(), 'engine', values.engineId);
      const meterOffset = getMeterOffset(engine, today);
      const schema = createReminderFormSchema(schemaContext, meterOffset);
      return zodResolver(schema)(values, ...options);
    },
    defaultValues: getReminderFormValues(
      {...reminder, engineId: initialEngine?.id ?? null},
      getMeterOffset(initialEngine, today),
      useFormatters(),
    ),
  });
  const {control} = form;
  const chosenBoatId = useWatch({control, name: 'boatId'});
  const engines = useAppSelector(state =>
    selectBoatEngines(state, chosenBoatId),
  );

  function resetEngine(boatId: string): void {
    form.setValue('engineId', selectDefaultEngineId(store.getState(), boatId));
  }

  function saveReminder(fields: ReminderFields): Promise<void> {
    return dispatch(
      commitChanges([upsertRecord('reminder', applyEdits(fields))]),
    );
  }

  async function deleteReminder(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('maintenance.reminderForm.deleteTitle'),
      message: t('maintenance.reminderForm.deleteMessage', {
        title: reminder.title,
      }),
    });
    if (isConfirmed) {
      await dispatch(commitChanges([removeRecord('reminder', reminder.id)]));
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      title={t(
        isNew
          ? 'maintenance.newReminder'
          : 'maintenance.reminderForm.editTitle',
      )}
      form={form}
      onSave={saveReminder}
      deletion={
        isNew
          ? undefined
          : {
              label: t('maintenance.reminderForm.delete'),
              onDelete: deleteReminder,
            }
      }>
      {!isNew && isReminderOpen(reminder) && (
        <Button
          variant="tonal"
          icon={Check}
          label={t('maintenance.reminderForm.markDone')}
          onPress={() =>
            navigation.replace('ServiceEdit', {reminderId: reminder.id})
          }
        />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('common.title')}
          placeholder={t('maintenance.reminderForm.titlePlaceholder')}
          autoFocus={isNew}
          nextField="repeatMonths"
        />
        <BoatColumns
          control={control}
          name="boatId"
          onValueChange={resetEngine}>
          {engines.length > 0 && (
            <EngineField control={control} name="engineId" engines={engines} />
          )}
        </BoatColumns>
      </Card>
      <ReminderDueFields />
      <Card>
        <NumberField
          control={control}
          name="leadDays"
          label={t('maintenance.reminderForm.leadDays')}
          hint={t('maintenance.reminderForm.leadDaysHint')}
          inputMode="numeric"
        />
      </Card>
    </FormScreen>
  );
}

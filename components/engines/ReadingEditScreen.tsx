import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  convertFieldToLifetimeHours,
  formatHoursField,
} from '../../models/engines/hour-meter';
import {
  createReadingSchema,
  type ReadingFields,
} from '../../models/engines/reading-forms';
import {
  RecordDeletedError,
  removeRecord,
  upsertRecord,
  type Change,
} from '../../models/record-changes';
import {selectToday} from '../../store/device/device-slice';
import {commitChanges} from '../../store/records/commit-changes';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
  useRecord,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {useSchemaContext} from '../common/form/use-schema-context';
import {useConfirmation} from '../common/use-confirmation';
import type {ModalScreenProps} from '../routes';
import {EngineHoursField} from './EngineHoursField';
import {useEngineEditor} from './use-engine-editor';

export function ReadingEditScreen({
  route,
}: ModalScreenProps<'ReadingEdit'>): ReactElement {
  const {boatId, reading} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const today = useAppSelector(selectToday);
  const {initialRecord: engine, applyEdits} = useEngineEditor(
    boatId,
    reading.engineId,
  );
  const storedReading = useRecord('engineHoursReading', reading.sourceId);
  const isInitialReading = reading.sourceType === 'engine';
  const form = useForm({
    resolver: zodResolver(createReadingSchema(useSchemaContext(), today)),
    defaultValues: {
      date: reading.date,
      meterHours: formatHoursField(
        reading.hours,
        engine,
        reading.date,
        useFormatters(),
      ),
    },
  });
  const {control} = form;
  const selectedDate = useWatch({control, name: 'date'});

  function buildChange({date, meterHours}: ReadingFields): Change {
    const hours = convertFieldToLifetimeHours(
      meterHours,
      engine,
      date,
      reading,
    );
    if (isInitialReading) {
      return upsertRecord('engine', applyEdits({hours, hoursDate: date}));
    }
    if (!storedReading) {
      throw new RecordDeletedError('engineHoursReading', reading.sourceId);
    }
    return upsertRecord('engineHoursReading', {...storedReading, hours, date});
  }

  async function deleteReading(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('engines.readings.deleteTitle'),
      message: t('engines.readings.deleteMessage'),
    });
    if (isConfirmed) {
      await dispatch(
        commitChanges([removeRecord('engineHoursReading', reading.sourceId)]),
      );
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      title={t('engines.readings.editTitle')}
      form={form}
      onSave={fields => dispatch(commitChanges([buildChange(fields)]))}
      deletion={
        isInitialReading
          ? undefined
          : {label: t('engines.readings.delete'), onDelete: deleteReading}
      }>
      <Card>
        <EngineHoursField
          control={control}
          name="meterHours"
          engine={engine}
          date={selectedDate}
          sourceId={reading.sourceId}
          autoFocus
        />
        <DateField control={control} name="date" label={t('common.date')} />
      </Card>
    </FormScreen>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getCurrentHours} from '../../models/engines/engine-hours';
import {formatHoursField} from '../../models/engines/hour-meter';
import {addMeterReplacement} from '../../models/engines/meter-replacement';
import {
  createMeterReplacementSchema,
  createReading,
  type MeterReplacementFields,
} from '../../models/engines/reading-forms';
import {upsertRecord} from '../../models/record-changes';
import {selectToday} from '../../store/device/device-slice';
import {selectEngineReadings} from '../../store/engines/engine-selectors';
import {buildMeterChanges} from '../../store/engines/meter-changes';
import {commitChanges} from '../../store/records/commit-changes';
import {
  useAppSelector,
  useAppStore,
  useFormatters,
  useServices,
} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {NumberField} from '../common/form/TextField';
import {useSchemaContext} from '../common/form/use-schema-context';
import type {ModalScreenProps} from '../routes';
import {useEngineEditor} from './use-engine-editor';
import {useHoursFieldNotes} from './use-hours-field-notes';

export function MeterReplacementScreen({
  route,
}: ModalScreenProps<'MeterReplacement'>): ReactElement {
  const {boatId, engineId} = route.params;
  const {t} = useTranslation();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const {initialRecord: engine, applyEdits} = useEngineEditor(boatId, engineId);
  // Fixed while the form is open, so that saving again after a failed write converts nothing twice.
  const [readings] = useState(() =>
    selectEngineReadings(store.getState(), engineId),
  );
  const [lastReadingId] = useState(useServices().generateId);
  const {hours: currentHours} = getCurrentHours(engine, readings);
  const previousDate = engine.meterReplacements.at(-1)?.date;
  const form = useForm({
    resolver: zodResolver(
      createMeterReplacementSchema(useSchemaContext(), today, previousDate),
    ),
    defaultValues: {
      date: today,
      oldMeterHours: formatHoursField(
        currentHours,
        engine,
        today,
        useFormatters(),
      ),
      newMeterHours: '0',
    },
  });
  const {control} = form;
  const {warning} = useHoursFieldNotes(
    useWatch({control, name: 'oldMeterHours'}),
    {engine, date: today, sourceId: lastReadingId},
  );

  function saveReplacement(fields: MeterReplacementFields): Promise<void> {
    const meterChange = addMeterReplacement(engine, readings, fields);
    const lastReading = createReading(lastReadingId, engine, {
      date: fields.date,
      meterHours: fields.oldMeterHours,
    });
    return store.dispatch(
      commitChanges([
        ...buildMeterChanges(store.getState(), {
          ...meterChange,
          engine: applyEdits(meterChange.engine),
        }),
        upsertRecord('engineHoursReading', lastReading),
      ]),
    );
  }

  return (
    <FormScreen
      title={t('engines.meter.title')}
      form={form}
      onSave={saveReplacement}>
      <Card>
        <DateField
          control={control}
          name="date"
          label={t('engines.meter.date')}
        />
        <NumberField
          control={control}
          name="oldMeterHours"
          label={t('engines.meter.oldMeterHours')}
          hint={t('engines.meter.oldMeterHint')}
          warning={warning}
          nextField="newMeterHours"
        />
        <NumberField
          control={control}
          name="newMeterHours"
          label={t('engines.meter.newMeterHours')}
        />
      </Card>
      <Banner icon={Repeat} message={t('engines.meter.explanation')} />
    </FormScreen>
  );
}

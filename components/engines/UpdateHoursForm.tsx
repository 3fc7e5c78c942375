import {zodResolver} from '@hookform/resolvers/zod';
import {Fragment, useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {groupByKey} from '../../models/collections';
import {
  createHoursUpdateSchema,
  createReading,
  type HoursUpdateFields,
} from '../../models/engines/reading-forms';
import {RecordDeletedError, upsertRecord} from '../../models/record-changes';
import type {Engine} from '../../models/records';
import {selectToday} from '../../store/device/device-slice';
import {commitChanges} from '../../store/records/commit-changes';
import {selectRecord} from '../../store/records/record-selectors';
import {
  useAppSelector,
  useAppStore,
  useRecord,
  useServices,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {useSchemaContext} from '../common/form/use-schema-context';
import {GroupHeading} from '../common/Headings';
import {showToast} from '../common/Toast';
import {EngineHoursField} from './EngineHoursField';

function BoatHeading({boatId}: {boatId: string}): ReactElement | null {
  const boat = useRecord('boat', boatId);
  return boat ? <GroupHeading>{boat.name}</GroupHeading> : null;
}

/** Saves a reading for each engine whose field is filled in. The engines of one boat must be adjacent. */
export function UpdateHoursForm({
  engines,
}: {
  engines: readonly Engine[];
}): ReactElement {
  const {t} = useTranslation();
  const {generateId} = useServices();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const [rows] = useState(() =>
    engines.map((engine, index) => ({engine, index, readingId: generateId()})),
  );
  const rowsByBoatId = groupByKey(rows, ({engine}) => engine.boatId);
  const form = useForm({
    resolver: zodResolver(createHoursUpdateSchema(useSchemaContext(), today)),
    defaultValues: {date: today, meterHours: engines.map(() => '')},
  });
  const {control} = form;
  const date = useWatch({control, name: 'date'});

  async function saveReadings(fields: HoursUpdateFields): Promise<void> {
    const changes = rows.flatMap(({engine, index, readingId}) => {
      const meterHours = fields.meterHours[index] ?? null;
      if (meterHours === null) {
        return [];
      }
      if (!selectRecord(store.getState(), 'engine', engine.id)) {
        throw new RecordDeletedError('engine', engine.id);
      }
      return upsertRecord(
        'engineHoursReading',
        createReading(readingId, engine, {date, meterHours}),
      );
    });
    await store.dispatch(commitChanges(changes));
    showToast('success', t('engines.update.saved', {count: changes.length}));
  }

  return (
    <FormScreen
      title={t('engines.update.title')}
      form={form}
      onSave={saveReadings}>
      <Card>
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          hint={rows.length > 1 ? t('engines.update.blankHint') : null}
        />
      </Card>
      {Array.from(rowsByBoatId, ([boatId, boatRows]) => (
        <Fragment key={boatId}>
          <BoatHeading boatId={boatId} />
          <Card>
            {boatRows.map(({engine, index, readingId}) => (
              <EngineHoursField
                key={engine.id}
                control={control}
                name={`meterHours.${index}`}
                engine={engine}
                date={date}
                sourceId={readingId}
                placeholder={t('engines.update.placeholder')}
                autoFocus={index === 0}
                nextField={
                  index < rows.length - 1
                    ? `meterHours.${index + 1}`
                    : undefined
                }
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </FormScreen>
  );
}

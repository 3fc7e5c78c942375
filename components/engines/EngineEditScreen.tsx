import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  createEngineFormSchema,
  FUEL_TYPES,
  getEngineFormValues,
  type EngineFields,
} from '../../models/engines/engine-form';
import {upsertRecord} from '../../models/record-changes';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {commitChanges} from '../../store/records/commit-changes';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {ChipField} from '../common/form/ChoiceFields';
import {FormScreen} from '../common/form/FormScreen';
import {NumberField, TextField} from '../common/form/TextField';
import {useSchemaContext} from '../common/form/use-schema-context';
import type {ModalScreenProps} from '../routes';
import {EngineHoursSection} from './EngineHoursSection';
import {useEngineDeletion} from './use-engine-deletion';
import {useEngineEditor} from './use-engine-editor';

export function EngineEditScreen({
  route,
}: ModalScreenProps<'EngineEdit'>): ReactElement {
  const {boatId, engineId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {
    isNew,
    initialRecord: engine,
    applyEdits,
  } = useEngineEditor(boatId, engineId);
  const deleteEngine = useEngineDeletion(engine);
  const boatEngines = useAppSelector(state => selectBoatEngines(state, boatId));
  const siblings = boatEngines.filter(({id}) => id !== engine.id);
  const form = useForm({
    resolver: zodResolver(createEngineFormSchema(useSchemaContext(), siblings)),
    defaultValues: getEngineFormValues(engine, useFormatters()),
  });
  const {control} = form;

  function saveEngine(fields: EngineFields): Promise<void> {
    return dispatch(
      commitChanges([upsertRecord('engine', applyEdits(fields))]),
    );
  }

  return (
    <FormScreen
      title={t(isNew ? 'engines.form.newTitle' : 'engines.form.editTitle')}
      form={form}
      onSave={saveEngine}
      deletion={
        isNew
          ? undefined
          : {label: t('engines.deletion.action'), onDelete: deleteEngine}
      }>
      <Card>
        <Columns>
          <TextField
            control={control}
            name="make"
            label={t('engines.fields.make')}
            placeholder={t('engines.form.makeExample')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={isNew && siblings.length === 0}
            nextField="model"
          />
          <TextField
            control={control}
            name="model"
            label={t('engines.fields.model')}
            placeholder={t('engines.form.modelExample')}
            autoCapitalize="words"
            autoCorrect={false}
            nextField="position"
          />
        </Columns>
        <TextField
          control={control}
          name="position"
          label={t('engines.fields.position')}
          placeholder={t('engines.form.positionExample')}
          autoFocus={isNew && siblings.length > 0}
          nextField="horsepower"
        />
        <Columns>
          <NumberField
            control={control}
            name="horsepower"
            label={t('engines.fields.horsepower')}
            placeholder={t('common.optional')}
            nextField="serialNo"
          />
          <TextField
            control={control}
            name="serialNo"
            label={t('engines.fields.serialNo')}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            nextField={isNew ? 'hours' : undefined}
          />
        </Columns>
      </Card>
      <ChipField
        control={control}
        name="fuelType"
        label={t('engines.fields.fuelType')}
        options={FUEL_TYPES.map(value => ({
          value,
          label: t(`engines.fuelTypes.${value}`),
        }))}
      />
      {isNew ? (
        <Card>
          <NumberField
            control={control}
            name="hours"
            label={t('engines.hoursField.label')}
            placeholder="0"
            hint={t('engines.form.hoursHint')}
          />
        </Card>
      ) : (
        <EngineHoursSection engineId={engine.id} />
      )}
    </FormScreen>
  );
}

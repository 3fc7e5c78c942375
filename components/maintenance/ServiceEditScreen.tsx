import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ServiceFormOutput} from '../../models/maintenance/service-form';
import {SERVICE_KINDS} from '../../models/maintenance/service-history';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectDefaultEngineId} from '../../store/maintenance/engine-choice';
import {selectNewService} from '../../store/maintenance/service-selectors';
import {
  addService,
  updateService,
} from '../../store/maintenance/service-thunks';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useRecord,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {BoatColumns} from '../common/form/BoatColumns';
import {ChipField} from '../common/form/ChoiceFields';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {NotesField, TextField} from '../common/form/TextField';
import {useRecordEditor} from '../common/form/use-record-editor';
import {LabeledValue} from '../common/LabeledValue';
import {showToast} from '../common/Toast';
import {EngineHoursField} from '../engines/EngineHoursField';
import {CostFields} from '../expenses/CostFields';
import {ReceiptsField} from '../files/ReceiptsField';
import type {ModalScreenProps} from '../routes';
import {CompletionFields} from './CompletionFields';
import {EngineField} from './EngineField';
import {useServiceDeletion} from './use-service-deletion';
import {useServiceForm} from './use-service-form';

export function ServiceEditScreen({
  route,
}: ModalScreenProps<'ServiceEdit'>): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const {
    isNew,
    initialRecord: service,
    applyEdits,
  } = useRecordEditor('service', route.params.serviceId, (id, state) =>
    selectNewService(state, id, route.params),
  );
  const deleteService = useServiceDeletion(service);
  const form = useServiceForm(service);
  const {control, setValue} = form;
  const [boatId, engineId, date] = useWatch({
    control,
    name: ['boatId', 'engineId', 'date'],
  });
  const boat = useRecord('boat', boatId);
  const engine = useRecord('engine', engineId);
  const engines = useAppSelector(state => selectBoatEngines(state, boatId));
  // A reminder that is being marked done decides the boat, and the engine if it has one.
  const isBoatFixed = isNew && service.reminderId !== null;
  const isEngineFixed = isBoatFixed && service.engineId !== null;

  function handleEngineChange(nextEngineId: string | null): void {
    form.resetField('reminderIds');
    if (nextEngineId === null) {
      setValue('engineHours', '');
    }
  }

  function handleBoatChange(nextBoatId: string): void {
    setValue('engineId', selectDefaultEngineId(store.getState(), nextBoatId));
    setValue('engineHours', '');
    form.resetField('reminderIds');
  }

  async function saveService(output: ServiceFormOutput): Promise<void> {
    const {addsExpense, receipts, reminderIds, repeatOrigin, ...fields} =
      output;
    const links = {addsExpense, receipts, reminderIds, repeatOrigin};
    if (isNew) {
      await dispatch(addService(applyEdits(fields), links));
      showToast('success', t('maintenance.serviceForm.saved'));
    } else {
      await dispatch(updateService(applyEdits(fields), links));
    }
  }

  const dateField = (
    <DateField control={control} name="date" label={t('common.date')} />
  );
  return (
    <FormScreen
      title={t(
        isNew ? 'maintenance.logService' : 'maintenance.serviceForm.editTitle',
      )}
      form={form}
      onSave={saveService}
      deletion={
        isNew
          ? undefined
          : {
              label: t('maintenance.serviceForm.delete'),
              onDelete: deleteService,
            }
      }>
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('common.title')}
          placeholder={t('maintenance.serviceForm.titlePlaceholder')}
          autoFocus={service.title === ''}
          nextField={engine ? 'engineHours' : 'costCents'}
        />
        {isBoatFixed ? (
          <Columns>
            <LabeledValue label={t('common.boat')} value={boat?.name ?? null} />
            {dateField}
          </Columns>
        ) : (
          <BoatColumns
            control={control}
            name="boatId"
            onValueChange={handleBoatChange}>
            {dateField}
          </BoatColumns>
        )}
      </Card>
      <ChipField
        control={control}
        name="kind"
        label={t('maintenance.serviceForm.kind')}
        options={SERVICE_KINDS.map(kind => ({
          value: kind,
          label: t(`maintenance.kinds.${kind}`),
        }))}
      />
      <CostFields
        source={{type: 'service', record: service}}
        name="costCents"
        label={t('maintenance.serviceForm.cost')}>
        {!isEngineFixed && engines.length > 0 && (
          <EngineField
            control={control}
            name="engineId"
            engines={engines}
            onValueChange={handleEngineChange}
          />
        )}
        {engine && (
          <EngineHoursField
            control={control}
            name="engineHours"
            engine={engine}
            date={date}
            sourceId={service.id}
            placeholder={t('common.notSet')}
            nextField="costCents"
          />
        )}
      </CostFields>
      <Card>
        <NotesField control={control} name="notes" />
        <ReceiptsField control={control} name="receipts" />
      </Card>
      {isNew && <CompletionFields mainReminderId={service.reminderId} />}
    </FormScreen>
  );
}

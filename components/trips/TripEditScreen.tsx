import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getTripReadingDate} from '../../models/engines/engine-hours';
import {commitChanges} from '../../store/records/commit-changes';
import {useAppDispatch} from '../common/app-hooks';
import {Card} from '../common/Card';
import {BoatColumns} from '../common/form/BoatColumns';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {NotesField} from '../common/form/TextField';
import {EngineHoursField} from '../engines/EngineHoursField';
import {CostFields} from '../expenses/CostFields';
import {useSourceDeletion} from '../expenses/use-source-deletion';
import type {ModalScreenProps} from '../routes';
import {FuelField} from './FuelField';
import {PlaceField} from './PlaceField';
import {PositionField} from './PositionField';
import {useTripForm} from './use-trip-form';

export function TripEditScreen({
  route,
}: ModalScreenProps<'TripEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useSourceDeletion();
  const {form, isNew, trip, engines, recentPlaces, changeBoat, saveTrip} =
    useTripForm(route.params.tripId);
  const {control} = form;
  const [startAt, endAt] = useWatch({control, name: ['startAt', 'endAt']});
  const hoursFieldNames = engines.map(
    engine => `meterHours.${engine.id}` as const,
  );
  const opensKeyboard = isNew && trip.boatId !== '';

  async function deleteTrip(): Promise<boolean> {
    const changes = await confirmDeletion(
      {type: 'trip', record: trip},
      {
        title: t('trips.form.deleteTitle'),
        message: t('trips.form.deleteMessage'),
      },
    );
    if (changes) {
      await dispatch(commitChanges(changes));
    }
    return changes !== null;
  }

  return (
    <FormScreen
      title={t(isNew ? 'trips.form.newTitle' : 'trips.form.editTitle')}
      form={form}
      onSave={saveTrip}
      deletion={
        isNew
          ? undefined
          : {label: t('trips.form.delete'), onDelete: deleteTrip}
      }>
      <Card>
        <BoatColumns control={control} name="boatId" onValueChange={changeBoat}>
          <DateField
            control={control}
            name="startAt"
            label={t('trips.fields.startAt')}
            mode="datetime"
          />
        </BoatColumns>
        <PlaceField
          name="fromName"
          label={t('trips.fields.fromName')}
          placeholder={t('trips.form.fromPlaceholder')}
          recentPlaces={recentPlaces}
          autoFocus={opensKeyboard && trip.fromName === ''}
          nextField="toName"
        />
        <PositionField name="startPosition" />
      </Card>
      <Card>
        <PlaceField
          name="toName"
          label={t('trips.fields.toName')}
          placeholder={t('common.optional')}
          recentPlaces={recentPlaces}
          autoFocus={opensKeyboard && trip.fromName !== ''}
          nextField="fuelUsed"
        />
        <DateField
          control={control}
          name="endAt"
          label={t('trips.fields.endAt')}
          mode="datetime"
          isOptional
          suggestedValue={startAt}
        />
        <PositionField name="endPosition" />
      </Card>
      <Card>
        <FuelField
          storedLitres={trip.fuelUsed}
          nextField={hoursFieldNames[0]}
        />
        {engines.map((engine, index) => (
          <EngineHoursField
            key={engine.id}
            control={control}
            name={`meterHours.${engine.id}`}
            engine={engine}
            date={getTripReadingDate({startAt, endAt})}
            sourceId={trip.id}
            placeholder={t('trips.form.hoursPlaceholder')}
            nextField={hoursFieldNames[index + 1]}
          />
        ))}
      </Card>
      <CostFields
        source={{type: 'trip', record: trip}}
        name="fuelCostCents"
        label={t('trips.fields.fuelCost')}
      />
      <Card>
        <NotesField control={control} name="notes" />
      </Card>
    </FormScreen>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toIsoDateTime} from '../../models/dates';
import {getInitialAddsExpense} from '../../models/expenses/linked-expense';
import type {Engine, Trip} from '../../models/records';
import type {BoatPlaces} from '../../models/trips/places';
import {
  createTrip,
  createTripFormSchema,
  getMeterHoursValues,
  getTripFields,
  getTripFormValues,
  type TripFormOutput,
  type TripFormValues,
} from '../../models/trips/trip-form';
import {truncateToMinute} from '../../models/trips/trip-times';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectExpenseLink} from '../../store/expenses/link-selectors';
import {selectSourceSaveChanges} from '../../store/expenses/source-changes';
import {selectDefaultBoatId} from '../../store/records/boat-selection';
import {commitChanges} from '../../store/records/commit-changes';
import {
  selectAccountSettings,
  selectDefaultCurrency,
} from '../../store/settings/settings-slice';
import type {RootState} from '../../store/store-types';
import {selectBoatPlaces} from '../../store/trips/trip-selectors';
import {
  useAppDispatch,
  useAppStore,
  useFormatters,
  useServices,
} from '../common/app-hooks';
import {useRecordEditor} from '../common/form/use-record-editor';
import {useSchemaContext} from '../common/form/use-schema-context';
import {showToast} from '../common/Toast';

interface BoatDetails extends BoatPlaces {
  engines: readonly Engine[];
}

interface TripForm extends BoatDetails {
  form: UseFormReturn<TripFormValues, unknown, TripFormOutput>;
  isNew: boolean;
  /** The trip as it was when the form opened. */
  trip: Trip;
  /** Replaces the fields that depend on the boat. */
  changeBoat: (boatId: string) => void;
  saveTrip: (output: TripFormOutput) => Promise<void>;
}

function getBoatDetails(state: RootState, boatId: string): BoatDetails {
  return {
    ...selectBoatPlaces(state, boatId),
    engines: selectBoatEngines(state, boatId),
  };
}

/** The state of Trip edit for the trip `tripId`, or for a new trip. */
export function useTripForm(tripId: string | undefined): TripForm {
  const {t} = useTranslation();
  const {clock} = useServices();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const {
    isNew,
    initialRecord: trip,
    applyEdits,
  } = useRecordEditor('trip', tripId, (id, state) => {
    const boatId = selectDefaultBoatId(state) ?? '';
    return createTrip({
      id,
      boatId,
      startAt: toIsoDateTime(truncateToMinute(clock.getNow())),
      fromName: selectBoatPlaces(state, boatId).departure,
      currency: selectDefaultCurrency(state),
    });
  });
  // Not subscribed: an engine that syncs while the form is open would have no form value.
  const [boatDetails, setBoatDetails] = useState(() =>
    getBoatDetails(store.getState(), trip.boatId),
  );
  const [defaultValues] = useState(() => {
    const state = store.getState();
    const link = selectExpenseLink(state, trip.expenseId);
    const options = {
      engines: boatDetails.engines,
      fuelUnit: selectAccountSettings(state).fuelUnit,
      addsExpense: getInitialAddsExpense({type: 'trip', record: trip}, link),
    };
    return getTripFormValues(trip, options, formatters);
  });
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(useSchemaContext(), trip)),
    defaultValues,
  });

  // The end's error also depends on the start.
  const {trigger} = form;
  const {isSubmitted} = form.formState;
  const startAt = useWatch({control: form.control, name: 'startAt'});
  useEffect(() => {
    if (isSubmitted) {
      trigger('endAt');
    }
  }, [isSubmitted, startAt, trigger]);

  function changeBoat(boatId: string): void {
    const details = getBoatDetails(store.getState(), boatId);
    if (isNew && form.getValues('fromName') === boatDetails.departure) {
      form.setValue('fromName', details.departure, {
        shouldValidate: isSubmitted,
      });
      form.setFocus(details.departure === '' ? 'fromName' : 'toName');
    }
    form.unregister('meterHours');
    form.setValue(
      'meterHours',
      getMeterHoursValues(trip, details.engines, formatters),
    );
    setBoatDetails(details);
  }

  async function saveTrip(output: TripFormOutput): Promise<void> {
    const record = applyEdits(getTripFields(output, trip, boatDetails.engines));
    const changes = selectSourceSaveChanges(
      store.getState(),
      {type: 'trip', record},
      output.addsExpense,
    );
    await dispatch(commitChanges(changes));
    if (isNew) {
      showToast('success', t('trips.form.saved'));
    }
  }

  return {...boatDetails, form, isNew, trip, changeBoat, saveTrip};
}

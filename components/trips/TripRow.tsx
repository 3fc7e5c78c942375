import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoDate} from '../../models/dates';
import {formatHours} from '../../models/engines/engine-text';
import type {Trip} from '../../models/records';
import {getDurationMinutes} from '../../models/trips/trip-times';
import {selectRowBoatName} from '../../store/records/boat-selection';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {selectRunHoursLookup} from '../../store/trips/trip-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {DateTile} from '../common/Tiles';
import {formatDuration, formatFuel} from './trip-text';

export const TripRow = memo(function ({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {fuelUnit} = useAppSelector(selectAccountSettings);
  const boatName = useAppSelector(state =>
    selectRowBoatName(state, trip.boatId),
  );
  const runHours = useAppSelector(state => selectRunHoursLookup(state)(trip));

  const {fromName, toName, fuelUsed} = trip;
  const date = getIsoDate(trip.startAt);
  const durationMinutes = getDurationMinutes(trip);
  const fuel =
    fuelUsed !== null && formatFuel(fuelUsed, fuelUnit, t, formatters);
  const details = joinDetails(
    boatName,
    durationMinutes !== null && formatDuration(durationMinutes, t),
    runHours !== undefined &&
      t('trips.runHours', {hours: formatHours(runHours, t, formatters)}),
  );

  return (
    <Row
      leading={<DateTile date={date} />}
      title={
        <>
          {fromName}
          {toName !== null && <AppText color="textMuted"> → </AppText>}
          {toName}
        </>
      }
      subtitle={details}
      trailing={fuel && <RowFigure>{fuel}</RowFigure>}
      accessibilityLabel={joinDetails(
        toName === null ? fromName : t('trips.spokenRoute', {fromName, toName}),
        formatters.formatDate(date),
        details,
        fuel,
      )}
      onPress={() => navigation.navigate('TripEdit', {tripId: trip.id})}
    />
  );
});

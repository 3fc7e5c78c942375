import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DatedReading} from '../../models/engines/engine-hours';
import {formatHours} from '../../models/engines/engine-text';
import {convertToMeterHours} from '../../models/engines/hour-meter';
import {formatRoute} from '../../models/trips/trip-route';
import {useFormatters, useRecord} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {IconTile} from '../common/Tiles';

const ICON_BY_SOURCE_TYPE = {
  engine: Flag,
  engineHoursReading: Gauge,
  service: Wrench,
  trip: Route,
};

/** Opens the record that holds the reading, for correction. */
export const ReadingRow = memo(function ({
  reading,
}: {
  reading: DatedReading;
}): ReactElement {
  const {engineId, date, hours, sourceType, sourceId} = reading;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const engine = useRecord('engine', engineId);
  const service = useRecord('service', sourceId);
  const trip = useRecord('trip', sourceId);
  const meterHours = convertToMeterHours(hours, engine, date);

  function openSource(): void {
    if (sourceType === 'trip') {
      navigation.navigate('TripEdit', {tripId: sourceId});
    } else if (sourceType === 'service') {
      navigation.navigate('ServiceEdit', {serviceId: sourceId});
    } else if (engine) {
      navigation.navigate('ReadingEdit', {boatId: engine.boatId, reading});
    }
  }

  return (
    <Row
      leading={<IconTile icon={ICON_BY_SOURCE_TYPE[sourceType]} />}
      title={formatters.formatDate(date)}
      subtitle={joinDetails(
        t(`engines.readings.sources.${sourceType}`),
        service?.title,
        trip && formatRoute(trip),
        meterHours !== hours &&
          t('engines.readings.meterValue', {
            hours: formatHours(meterHours, t, formatters),
          }),
      )}
      trailing={<RowFigure>{formatHours(hours, t, formatters)}</RowFigure>}
      onPress={openSource}
    />
  );
});

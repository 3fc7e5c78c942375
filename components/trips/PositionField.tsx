import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TripFormValues} from '../../models/trips/trip-form';
import type {LocationFailure} from '../../services/location-service';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useFormatters, useServices} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {useAnnouncement} from '../common/use-announcement';
import {formatCoordinates} from './trip-text';

type PositionName = 'startPosition' | 'endPosition';

/** The coordinates of one end of a trip. Location is requested only on a press. */
export function PositionField({name}: {name: PositionName}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {location} = useServices();
  const {field} = useController<TripFormValues, PositionName>({name});
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function fillCurrentPosition(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const result = await location.getCurrentPosition();
    setIsLocating(false);
    if (result.status === 'found') {
      field.onChange(result.coordinates);
    } else {
      setFailure(result.status);
    }
  }

  if (field.value) {
    return (
      <View style={styles.position}>
        <Icon icon={MapPin} size={16} />
        <AppText variant="action" selectable style={styles.coordinates}>
          {formatCoordinates(field.value, t, formatters)}
        </AppText>
        <IconButton
          icon={X}
          label={t(`trips.position.${name}.clear`)}
          color="textMuted"
          size={16}
          onPress={() => field.onChange(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.request}>
      <Button
        variant="text"
        size="small"
        icon={LocateFixed}
        label={t(isLocating ? 'trips.position.locating' : 'trips.position.use')}
        accessibilityLabel={t(`trips.position.${name}.use`)}
        isBusy={isLocating}
        onPress={fillCurrentPosition}
        style={styles.button}
      />
      {failure && <FailureBanner failure={failure} />}
    </View>
  );
}

function FailureBanner({failure}: {failure: LocationFailure}): ReactElement {
  const {t} = useTranslation();
  const {lifecycle} = useServices();
  const message = t(`trips.position.failures.${failure}`);
  const settingsAction = {
    label: t('trips.position.openSettings'),
    onPress: () => lifecycle.openSystemSettings(),
  };
  useAnnouncement(message);
  return (
    <View style={styles.failure}>
      <Banner
        tone="warning"
        icon={MapPinOff}
        message={message}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: CARD_PADDING,
    paddingRight: 2,
  },
  coordinates: {flex: 1},
  request: {paddingHorizontal: CARD_PADDING},
  button: {alignItems: 'flex-start'},
  failure: {paddingBottom: SPACING.md},
});

import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '../../models/dates';
import {MAX_READING_AGE_DAYS} from '../../models/engines/engine-hours';
import {selectToday} from '../../store/device/device-slice';
import {selectStaleEngineStatuses} from '../../store/engines/engine-status-selectors';
import {useAppSelector} from '../common/app-hooks';
import {Banner} from '../common/Banner';

/** Flags old readings on which a reminder depends. */
export function StaleHoursBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const statuses = useAppSelector(selectStaleEngineStatuses);
  const [firstStatus] = statuses;
  if (!firstStatus) {
    return null;
  }

  const engineIds = statuses.map(({engine}) => engine.id);
  const isOneBoat = statuses.every(({boat}) => boat === firstStatus.boat);
  const message = isOneBoat
    ? t('home.staleHours.oneBoat', {
        boat: firstStatus.boat.name,
        count: countDaysBetween(firstStatus.lastReadingDate, today),
      })
    : t('home.staleHours.severalBoats', {
        count: statuses.length,
        days: MAX_READING_AGE_DAYS,
      });
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={message}
      action={{
        label: t('home.staleHours.action'),
        onPress: () => navigation.navigate('UpdateHours', {engineIds}),
      }}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getDateProgress,
  getHoursProgress,
} from '../../models/maintenance/reminder-progress';
import type {
  OpenReminderState,
  ReminderStatus,
} from '../../models/maintenance/reminder-state';
import {
  formatDaysLeft,
  formatForecast,
  formatHoursLeft,
  formatRepeatInterval,
} from '../../models/maintenance/reminder-text';
import {selectToday} from '../../store/device/device-slice';
import {selectForecastDaysByReminderId} from '../../store/maintenance/forecast-selectors';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useHasLargeText} from '../../styles/theme';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {joinDetails} from '../common/join-details';
import {ProgressBar} from '../common/ProgressBar';
import {Touchable} from '../common/Touchable';
import {STATE_APPEARANCE} from './state-appearance';
import {useOwnerLabel} from './use-owner-label';

export const ReminderRow = memo(function ({
  status,
}: {
  status: ReminderStatus;
}): ReactElement {
  const {reminder, state} = status;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const subtitle = joinDetails(
    useOwnerLabel(reminder),
    formatRepeatInterval(reminder, t),
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ReminderEdit', {reminderId: reminder.id})
      }
      style={styles.row}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <AppText variant="title" style={styles.text}>
          {reminder.title}
        </AppText>
        <Badge
          {...STATE_APPEARANCE[state]}
          label={t(`maintenance.states.${state}`)}
        />
      </View>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
      <Measures status={status} />
      <Forecast reminderId={reminder.id} />
    </Touchable>
  );
});

function Measures({
  status: {reminder, byDate, byHours},
}: {
  status: ReminderStatus;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const today = useAppSelector(selectToday);
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.stackedMeasures : styles.measures}>
      {byHours && (
        <Measure
          state={byHours.state}
          label={formatHoursLeft(byHours.hoursLeft, t)}
          fraction={getHoursProgress(reminder, byHours.hoursLeft)}
        />
      )}
      {byDate && (
        <Measure
          state={byDate.state}
          label={joinDetails(
            formatDaysLeft(byDate.daysLeft, t),
            !byHours && formatShortDate(byDate.dueDate, today),
          )}
          fraction={getDateProgress(reminder, byDate.daysLeft)}
        />
      )}
    </View>
  );
}

interface MeasureProps {
  state: OpenReminderState;
  label: string;
  fraction: number;
}

function Measure({state, label, fraction}: MeasureProps): ReactElement {
  const isUrgent = state !== 'upcoming';
  const {tone} = STATE_APPEARANCE[state];
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.measure, !hasLargeText && styles.column]}>
      <AppText
        variant={isUrgent ? 'label' : 'caption'}
        color={isUrgent ? tone : 'textMuted'}>
        {label}
      </AppText>
      <ProgressBar fraction={fraction} color={isUrgent ? tone : 'accent'} />
    </View>
  );
}

function Forecast({reminderId}: {reminderId: string}): ReactElement | null {
  const {t} = useTranslation();
  const daysLeft = useAppSelector(state =>
    selectForecastDaysByReminderId(state).get(reminderId),
  );
  if (daysLeft === undefined) {
    return null;
  }
  return (
    <View style={styles.forecast}>
      <Icon icon={TrendingUp} color="textMuted" size={14} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {formatForecast(daysLeft, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {padding: CARD_PADDING, paddingTop: SPACING.md},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedHeader: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  measures: {flexDirection: 'row', gap: SPACING.lg, marginTop: 6},
  stackedMeasures: {gap: SPACING.sm, marginTop: 6},
  column: {flex: 1},
  measure: {justifyContent: 'space-between', gap: SPACING.xs},
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
});

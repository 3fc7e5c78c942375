import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderCounts} from '../../models/maintenance/reminder-state';
import {selectUpcomingList} from '../../store/maintenance/list-selectors';
import {selectActiveBoats} from '../../store/records/boat-selection';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {EmptyState, NoSearchResults} from '../common/EmptyState';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {NoBoatState} from '../common/NoBoatState';
import {SearchField} from '../common/SearchField';
import {ReminderRow} from './ReminderRow';
import {useStarterSchedule} from './use-starter-schedule';

export function UpcomingList(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const {statuses, counts, isGrouped} = useAppSelector(state =>
    selectUpcomingList(state, query),
  );
  const isSearchable = statuses.length > 0 || query !== '';

  return (
    <RecordList
      items={statuses}
      getItemId={status => status.reminder.id}
      renderRow={status => <ReminderRow status={status} />}
      getGroupKey={isGrouped ? status => status.state : undefined}
      getGroupTitle={({state}) =>
        isGrouped
          ? t(`maintenance.stateCounts.${state}`, {count: counts[state]})
          : null
      }
      header={
        isSearchable && (
          <SearchField
            label={t('maintenance.upcoming.search')}
            query={query}
            onChange={setQuery}
          />
        )
      }
      footer={<ReminderTotals counts={counts} />}
      emptyState={
        isSearchable ? <NoSearchResults query={query} /> : <NoReminders />
      }
    />
  );
}

function ReminderTotals({counts}: {counts: ReminderCounts}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {overdue, due, upcoming} = counts;
  const parts = [
    {key: 'total', count: overdue + due + upcoming},
    {key: 'overdueTotal', count: overdue},
    {key: 'dueTotal', count: due},
  ] as const;
  return (
    <ListTotals
      totals={parts
        .filter(({count}) => count > 0)
        .map(({key, count}) => ({
          figure: formatNumber(count),
          label: t(`maintenance.upcoming.${key}`, {count}),
        }))}
    />
  );
}

function NoReminders(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openStarterSchedule = useStarterSchedule();
  if (useAppSelector(selectActiveBoats).length === 0) {
    return <NoBoatState message={t('maintenance.noBoat')} />;
  }
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('maintenance.upcoming.emptyTitle')}
      message={t('maintenance.upcoming.emptyMessage')}>
      <Button
        label={t('maintenance.starterSchedule')}
        onPress={openStarterSchedule}
      />
      <Button
        variant="tonal"
        label={t('maintenance.newReminder')}
        onPress={() => navigation.navigate('ReminderEdit', {})}
      />
    </EmptyState>
  );
}

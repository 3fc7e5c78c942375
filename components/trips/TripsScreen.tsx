import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoMonth} from '../../models/dates';
import {capitalizeText} from '../../models/formatters';
import {selectActiveBoats} from '../../store/records/boat-selection';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {
  selectMatchingTrips,
  selectTrips,
  selectTripTotals,
} from '../../store/trips/trip-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Button} from '../common/Button';
import {EmptyState, NoSearchResults} from '../common/EmptyState';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {SearchField} from '../common/SearchField';
import type {StackScreenProps} from '../routes';
import {AutoLoggingRow} from './AutoLoggingRow';
import type {TripsStackRoutes} from './routes';
import {formatTripTotals} from './trip-text';
import {TripRow} from './TripRow';

export function TripsScreen({
  navigation,
}: StackScreenProps<TripsStackRoutes, 'Trips'>): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [query, setQuery] = useState('');
  const {fuelUnit} = useAppSelector(selectAccountSettings);
  const hasBoat = useAppSelector(state => selectActiveBoats(state).length > 0);
  const hasTrips = useAppSelector(state => selectTrips(state).length > 0);
  const trips = useAppSelector(state => selectMatchingTrips(state, query));
  const totals = useAppSelector(state => selectTripTotals(state, query));

  function addTrip(): void {
    navigation.navigate('TripEdit', {});
  }

  function renderEmptyState(): ReactElement {
    if (hasTrips) {
      return <NoSearchResults query={query} />;
    }
    if (!hasBoat) {
      return <NoBoatState message={t('trips.noBoatMessage')} />;
    }
    return (
      <EmptyState
        icon={Route}
        title={t('trips.emptyTitle')}
        message={t('trips.emptyMessage')}>
        <Button label={t('trips.addFirst')} onPress={addTrip} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('common.tabs.trips')}
      headerRight={
        hasBoat && (
          <HeaderButton icon={Plus} label={t('trips.add')} onPress={addTrip} />
        )
      }
      headerBottom={<BoatSwitcher />}>
      <RecordList
        items={trips}
        getItemId={trip => trip.id}
        renderRow={trip => <TripRow trip={trip} />}
        getGroupKey={trip => getIsoMonth(trip.startAt)}
        getGroupTitle={trip =>
          capitalizeText(formatters.formatMonth(getIsoMonth(trip.startAt)))
        }
        header={
          <>
            {hasTrips && (
              <SearchField
                label={t('trips.search')}
                query={query}
                onChange={setQuery}
              />
            )}
            <AutoLoggingRow />
          </>
        }
        footer={
          <ListTotals
            totals={formatTripTotals(totals, fuelUnit, t, formatters)}
          />
        }
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}

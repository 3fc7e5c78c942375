import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {filterBoatSummaries, isBoatArchived} from '../../models/boats/fleet';
import {selectBoatSummaries} from '../../store/boats/fleet-selectors';
import {useAppSelector} from '../common/app-hooks';
import {NoSearchResults} from '../common/EmptyState';
import {RecordList} from '../common/list/RecordList';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {BackButton, HeaderButton} from '../common/screen/ScreenHeader';
import {SearchField} from '../common/SearchField';
import type {HomeStackRoutes} from '../home/routes';
import type {StackScreenProps} from '../routes';
import {BoatCard} from './BoatCard';
import {FleetTotals} from './FleetTotals';

export function BoatListScreen({
  navigation,
}: StackScreenProps<HomeStackRoutes, 'BoatList'>): ReactElement {
  const {t} = useTranslation();
  const summaries = useAppSelector(selectBoatSummaries);
  const [query, setQuery] = useState('');
  const matchingSummaries = useMemo(
    () => filterBoatSummaries(summaries, query),
    [summaries, query],
  );
  const hasBoats = summaries.length > 0;

  return (
    <Screen
      title={t('boats.title')}
      headerLeft={<BackButton />}
      headerRight={
        <HeaderButton
          icon={Plus}
          label={t('boats.add')}
          onPress={() => navigation.navigate('BoatEdit', {})}
        />
      }>
      <RecordList
        items={matchingSummaries}
        getItemId={({boat}) => boat.id}
        renderRow={summary => <BoatCard {...summary} />}
        getGroupKey={({boat}) => (isBoatArchived(boat) ? 'archived' : boat.id)}
        getGroupTitle={({boat}) =>
          isBoatArchived(boat) ? t('boats.archive.group') : null
        }
        header={
          hasBoats && (
            <SearchField
              label={t('common.boatSwitcher.search')}
              query={query}
              onChange={setQuery}
            />
          )
        }
        footer={<FleetTotals summaries={matchingSummaries} />}
        emptyState={
          hasBoats ? (
            <NoSearchResults query={query} />
          ) : (
            <NoBoatState message={t('boats.fleet.empty')} />
          )
        }
      />
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ATTENTION_KINDS,
  filterBoatSummaries,
  isBoatArchived,
  sumAttentionCounts,
  type BoatSummary,
} from '../../models/boats/fleet';
import {sumByCurrency} from '../../models/money';
import {selectBoatSummaries} from '../../store/boats/fleet-selectors';
import {selectDefaultCurrency} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {NoSearchResults} from '../common/EmptyState';
import {ListTotals, type Total} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {BackButton, HeaderButton} from '../common/screen/ScreenHeader';
import {SearchField} from '../common/SearchField';
import type {HomeStackRoutes} from '../home/routes';
import type {StackScreenProps} from '../routes';
import {formatAmounts} from './boat-text';
import {BoatCard} from './BoatCard';

function FleetTotals({
  summaries,
}: {
  summaries: readonly BoatSummary[];
}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const currency = useAppSelector(selectDefaultCurrency);
  const spend = sumByCurrency(
    summaries.flatMap(({yearSpend}) => yearSpend),
    currency,
  );
  const totals: Total[] = [
    {
      figure: formatters.formatNumber(summaries.length),
      label: t('boats.fleet.totals.boats', {count: summaries.length}),
    },
  ];
  for (const kind of ATTENTION_KINDS) {
    const count = sumAttentionCounts(summaries, kind);
    if (count > 0) {
      totals.push({
        figure: formatters.formatNumber(count),
        label: t(`boats.fleet.totals.${kind}`, {count}),
      });
    }
  }
  return (
    <>
      <ListTotals totals={totals} />
      {spend.length > 0 && (
        <ListTotals
          totals={[
            {
              figure: formatAmounts(spend, formatters),
              label: t('boats.fleet.totals.yearSpend'),
            },
          ]}
        />
      )}
    </>
  );
}

export function BoatListScreen({
  navigation,
}: StackScreenProps<HomeStackRoutes, 'BoatList'>): ReactElement {
  const {t} = useTranslation();
  const summaries = useAppSelector(selectBoatSummaries);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingSummaries = useMemo(
    () => filterBoatSummaries(summaries, deferredQuery),
    [summaries, deferredQuery],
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

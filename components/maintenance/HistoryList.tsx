import {useNavigation} from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoYear} from '../../models/dates';
import type {ServiceRecord} from '../../models/records';
import {selectServiceHistory} from '../../store/maintenance/list-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {EmptyState, NoSearchResults} from '../common/EmptyState';
import {joinDetails} from '../common/join-details';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {SearchField} from '../common/SearchField';
import {ServiceRow} from './ServiceRow';

export function HistoryList(): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatters();
  const [query, setQuery] = useState('');
  const {services, countByYear, costTotals} = useAppSelector(state =>
    selectServiceHistory(state, query, t),
  );
  const isSearchable = services.length > 0 || query !== '';
  const totals = [
    {
      figure: formatNumber(services.length),
      label: t('maintenance.history.total', {count: services.length}),
    },
    ...costTotals.map(({amountCents, currency}) => ({
      figure: formatMoney(amountCents, currency),
    })),
  ];

  function getYearTitle(service: ServiceRecord): string {
    const year = getIsoYear(service.date);
    const count = countByYear.get(year) ?? 0;
    return joinDetails(year, t('maintenance.history.serviceCount', {count}));
  }

  return (
    <RecordList
      items={services}
      getItemId={service => service.id}
      renderRow={service => <ServiceRow service={service} />}
      getGroupKey={service => getIsoYear(service.date)}
      getGroupTitle={getYearTitle}
      header={
        isSearchable && (
          <SearchField
            label={t('maintenance.history.search')}
            query={query}
            onChange={setQuery}
          />
        )
      }
      footer={<ListTotals totals={totals} />}
      emptyState={
        isSearchable ? <NoSearchResults query={query} /> : <NoServices />
      }
    />
  );
}

function NoServices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Wrench}
      title={t('maintenance.history.emptyTitle')}
      message={t('maintenance.history.emptyMessage')}>
      <Button
        label={t('maintenance.logService')}
        onPress={() => navigation.navigate('ServiceEdit', {})}
      />
    </EmptyState>
  );
}

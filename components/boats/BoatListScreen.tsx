import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {Boat} from '../../models/records';
import {createSearchFilter} from '../../models/search';
import {selectBoats} from '../../store/records/boat-selection';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {NoSearchResults} from '../common/EmptyState';
import {joinDetails} from '../common/join-details';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {Row} from '../common/Row';
import {Screen} from '../common/screen/Screen';
import {BackButton, HeaderButton} from '../common/screen/ScreenHeader';
import {SearchField} from '../common/SearchField';
import {IconTile} from '../common/Tiles';
import type {HomeStackRoutes} from '../home/routes';
import type {StackScreenProps} from '../routes';

const filterBoats = createSearchFilter((boat: Boat) => [
  boat.name,
  boat.make,
  boat.model,
  boat.homePort,
  boat.registrationNo,
]);

const BoatRow = memo(function ({boat}: {boat: Boat}): ReactElement {
  const navigation =
    useNavigation<NativeStackNavigationProp<HomeStackRoutes>>();
  return (
    <Row
      leading={<IconTile icon={Sailboat} />}
      title={boat.name}
      subtitle={joinDetails(boat.make, boat.model)}
      hasChevron
      onPress={() => navigation.navigate('BoatDetail', {boatId: boat.id})}
    />
  );
});

export function BoatListScreen({
  navigation,
}: StackScreenProps<HomeStackRoutes, 'BoatList'>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const boats = useAppSelector(selectBoats);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingBoats = useMemo(
    () => filterBoats(boats, deferredQuery),
    [boats, deferredQuery],
  );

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
        items={matchingBoats}
        getItemId={boat => boat.id}
        renderRow={boat => <BoatRow boat={boat} />}
        header={
          <SearchField
            label={t('common.boatSwitcher.search')}
            query={query}
            onChange={setQuery}
          />
        }
        footer={
          <ListTotals
            totals={[
              {
                figure: formatNumber(matchingBoats.length),
                label: t('boats.total', {count: matchingBoats.length}),
              },
            ]}
          />
        }
        emptyState={<NoSearchResults query={query} />}
      />
    </Screen>
  );
}

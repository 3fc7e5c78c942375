import Gauge from 'lucide-react-native/icons/gauge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getIsoMonth} from '../../models/dates';
import {getEngineName} from '../../models/engines/engine-text';
import {capitalizeText} from '../../models/formatters';
import {selectReadingsNewestFirst} from '../../store/engines/engine-selectors';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {joinDetails} from '../common/join-details';
import {ListTotals} from '../common/list/ListTotals';
import {RecordList} from '../common/list/RecordList';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import type {ModalScreenProps} from '../routes';
import {NoEngineState} from './NoEngineState';
import {ReadingRow} from './ReadingRow';

export function EngineReadingsScreen({
  route,
}: ModalScreenProps<'EngineReadings'>): ReactElement {
  const {engineId} = route.params;
  const {t} = useTranslation();
  const {formatMonth, formatNumber} = useFormatters();
  const insets = useSafeAreaInsets();
  const engine = useRecord('engine', engineId);
  const readings = useAppSelector(state =>
    selectReadingsNewestFirst(state, engineId),
  );
  const total = {
    figure: formatNumber(readings.length),
    label: t('engines.readings.total', {count: readings.length}),
  };

  return (
    <Screen
      title={joinDetails(
        t('engines.readings.title'),
        engine && getEngineName(engine, t),
      )}
      headerLeft={<BackButton />}>
      <RecordList
        items={readings}
        getItemId={reading => reading.sourceId}
        renderRow={reading => <ReadingRow reading={reading} />}
        getGroupKey={({date}) => getIsoMonth(date)}
        getGroupTitle={({date}) =>
          capitalizeText(formatMonth(getIsoMonth(date)))
        }
        header={
          engine && <Banner icon={Gauge} message={t('engines.readings.hint')} />
        }
        footer={
          <View style={{paddingBottom: insets.bottom}}>
            <ListTotals totals={[total]} />
          </View>
        }
        emptyState={<NoEngineState />}
      />
    </Screen>
  );
}

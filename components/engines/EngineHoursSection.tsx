import {useNavigation} from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatHours} from '../../models/engines/engine-text';
import {selectToday} from '../../store/device/device-slice';
import {
  selectCurrentHours,
  selectReadingsNewestFirst,
} from '../../store/engines/engine-selectors';
import {useAppSelector, useFormatters, useRecord} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {HighestReadingNotice} from './HighestReadingNotice';
import {MeterReplacementsCard} from './MeterReplacementsCard';
import {formatReadingAge} from './reading-text';
import {ReadingRow} from './ReadingRow';

const RECENT_READING_COUNT = 3;

/** An engine's current hours, latest readings and meter replacements. */
export function EngineHoursSection({
  engineId,
}: {
  engineId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const engine = useRecord('engine', engineId);
  const currentHours = useAppSelector(state =>
    selectCurrentHours(state, engineId),
  );
  const readings = useAppSelector(state =>
    selectReadingsNewestFirst(state, engineId),
  );
  if (!engine || !currentHours) {
    return null;
  }

  return (
    <>
      <GroupHeading>{t('engines.hoursField.label')}</GroupHeading>
      <Card>
        <Row
          leading={<IconTile icon={Gauge} />}
          title={formatHours(currentHours.hours, t, formatters)}
          subtitle={formatReadingAge(currentHours.lastReadingDate, today, t)}
          action={
            <Button
              variant="tonal"
              size="small"
              label={t('engines.update.shortAction')}
              accessibilityLabel={t('engines.update.title')}
              onPress={() =>
                navigation.navigate('UpdateHours', {engineIds: [engineId]})
              }
            />
          }
        />
      </Card>
      <HighestReadingNotice readingsNewestFirst={readings} />
      <GroupHeading>{t('engines.readings.latest')}</GroupHeading>
      <Card>
        {readings.slice(0, RECENT_READING_COUNT).map(reading => (
          <ReadingRow key={reading.sourceId} reading={reading} />
        ))}
        {readings.length > RECENT_READING_COUNT && (
          <Row
            title={t('engines.readings.showAll', {count: readings.length})}
            titleColor="accent"
            hasChevron
            onPress={() => navigation.navigate('EngineReadings', {engineId})}
          />
        )}
      </Card>
      <MeterReplacementsCard engine={engine} />
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../models/dates';
import {formatHours} from '../../models/engines/engine-text';
import type {Engine} from '../../models/records';
import {undoMeterReplacement} from '../../store/engines/meter-changes';
import {useAppDispatch, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {IconTile} from '../common/Tiles';
import {useConfirmation} from '../common/use-confirmation';

export function MeterReplacementsCard({
  engine,
}: {
  engine: Engine;
}): ReactElement {
  const {id: engineId, boatId, meterReplacements} = engine;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const confirmAction = useConfirmation();

  async function confirmUndo(date: IsoDate): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('engines.meter.undoTitle'),
      message: t('engines.meter.undoMessage', {
        date: formatters.formatDate(date),
      }),
      confirmLabel: t('engines.meter.undo'),
    });
    if (isConfirmed) {
      dispatch(undoMeterReplacement(engineId));
    }
  }

  return (
    <Card>
      {meterReplacements.map(({date, offsetHours}, index) => (
        <Row
          key={index}
          leading={<IconTile icon={History} tone="neutral" />}
          title={formatters.formatDate(date)}
          subtitle={t(
            offsetHours < 0
              ? 'engines.meter.hoursSubtracted'
              : 'engines.meter.hoursAdded',
            {
              hours: formatHours(Math.abs(offsetHours), t, formatters),
            },
          )}
          action={
            index === meterReplacements.length - 1 && (
              <Button
                variant="tonal"
                size="small"
                label={t('engines.meter.undo')}
                onPress={() => confirmUndo(date)}
              />
            )
          }
        />
      ))}
      <Row
        leading={<IconTile icon={Repeat} />}
        title={t('engines.meter.title')}
        subtitle={t('engines.meter.description')}
        hasChevron
        onPress={() =>
          navigation.navigate('MeterReplacement', {boatId, engineId})
        }
      />
    </Card>
  );
}

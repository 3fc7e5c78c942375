import {useNavigation} from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatHours,
  getEngineName,
  getMakeAndModel,
} from '../../models/engines/engine-text';
import type {Engine} from '../../models/records';
import {
  selectBoatEngines,
  selectCurrentHours,
} from '../../store/engines/engine-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Section} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row, RowFigure} from '../common/Row';
import {IconTile} from '../common/Tiles';

function EngineRow({engine}: {engine: Engine}): ReactElement {
  const {id: engineId, boatId, position, fuelType, horsepower} = engine;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const hours = useAppSelector(
    state => selectCurrentHours(state, engineId)?.hours ?? engine.hours,
  );
  return (
    <Row
      leading={<IconTile icon={Gauge} />}
      title={getEngineName(engine, t)}
      subtitle={joinDetails(
        position && getMakeAndModel(engine),
        t(`engines.fuelTypes.${fuelType}`),
        horsepower !== null && t('engines.horsepower', {horsepower}),
      )}
      trailing={<RowFigure>{formatHours(hours, t, formatters)}</RowFigure>}
      onPress={() => navigation.navigate('EngineEdit', {boatId, engineId})}
    />
  );
}

export function EnginesSection({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const engines = useAppSelector(state => selectBoatEngines(state, boatId));

  function addEngine(): void {
    navigation.navigate('EngineEdit', {boatId});
  }

  return (
    <Section
      title={t('engines.title')}
      trailing={
        engines.length > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('engines.add')}
            onPress={addEngine}
          />
        )
      }>
      <Card>
        {engines.map(engine => (
          <EngineRow key={engine.id} engine={engine} />
        ))}
        {engines.length === 0 && (
          <Row
            leading={<IconTile icon={Gauge} />}
            title={t('engines.add')}
            titleColor="accent"
            subtitle={t('engines.addHint')}
            accessibilityLabel={t('engines.add')}
            onPress={addEngine}
          />
        )}
      </Card>
    </Section>
  );
}

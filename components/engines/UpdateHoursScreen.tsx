import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Engine} from '../../models/records';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {selectRecord} from '../../store/records/record-selectors';
import type {RootState} from '../../store/store-types';
import {useAppStore} from '../common/app-hooks';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import type {ModalScreenProps} from '../routes';
import {NoEngineState} from './NoEngineState';
import type {EngineModalRoutes} from './routes';
import {UpdateHoursForm} from './UpdateHoursForm';

function selectRouteEngines(
  state: RootState,
  params: EngineModalRoutes['UpdateHours'],
): readonly Engine[] {
  return 'boatId' in params
    ? selectBoatEngines(state, params.boatId)
    : params.engineIds.flatMap(id => selectRecord(state, 'engine', id) ?? []);
}

export function UpdateHoursScreen({
  route,
}: ModalScreenProps<'UpdateHours'>): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const [engines] = useState(() =>
    selectRouteEngines(store.getState(), route.params),
  );
  if (engines.length === 0) {
    return (
      <Screen title={t('engines.update.title')} headerLeft={<BackButton />}>
        <NoEngineState />
      </Screen>
    );
  }
  return <UpdateHoursForm engines={engines} />;
}

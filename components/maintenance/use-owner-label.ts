import {useTranslation} from 'react-i18next';
import {getEngineName} from '../../models/engines/engine-text';
import type {Reminder} from '../../models/records';
import {selectEngineAmongSeveral} from '../../store/maintenance/engine-choice';
import {selectRowBoatName} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {joinDetails} from '../common/join-details';

/** Names a row's boat and engine, each only where there are several: "Kittiwake · Port". */
export function useOwnerLabel({
  boatId,
  engineId,
}: Pick<Reminder, 'boatId' | 'engineId'>): string {
  const {t} = useTranslation();
  return useAppSelector(state => {
    const engine = selectEngineAmongSeveral(state, boatId, engineId);
    return joinDetails(
      selectRowBoatName(state, boatId),
      engine && getEngineName(engine, t),
    );
  });
}

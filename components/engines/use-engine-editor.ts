import {toIsoDateTime} from '../../models/dates';
import {createEngine} from '../../models/engines/engine-form';
import type {Engine} from '../../models/records';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {useServices} from '../common/app-hooks';
import {
  useRecordEditor,
  type RecordEditor,
} from '../common/form/use-record-editor';

export function useEngineEditor(
  boatId: string,
  engineId: string | undefined,
): RecordEditor<Engine> {
  const {clock} = useServices();
  return useRecordEditor('engine', engineId, (id, state) =>
    createEngine(
      id,
      boatId,
      toIsoDateTime(clock.getNow()),
      selectBoatEngines(state, boatId).at(-1),
    ),
  );
}

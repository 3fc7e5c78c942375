import type {Engine} from '../../models/records';
import {selectBoatEngines} from '../engines/engine-selectors';
import type {RootState} from '../store-types';

/** The engine that a new reminder or service defaults to: the boat's only one. */
export function selectDefaultEngineId(
  state: RootState,
  boatId: string,
): string | null {
  const [firstEngine, secondEngine] = selectBoatEngines(state, boatId);
  return firstEngine && !secondEngine ? firstEngine.id : null;
}

/** Selects an engine only if its boat has another, so that its name is needed to identify it. */
export function selectEngineAmongSeveral(
  state: RootState,
  boatId: string,
  engineId: string | null | undefined,
): Engine | undefined {
  const engines = selectBoatEngines(state, boatId);
  return engines.length > 1
    ? engines.find(engine => engine.id === engineId)
    : undefined;
}

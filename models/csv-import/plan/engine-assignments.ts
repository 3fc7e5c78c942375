import type {TFunction} from 'i18next';
import {groupByKey} from '../../collections';
import {getEngineName} from '../../engines/engine-text';
import type {Engine} from '../../records';
import {findEngineSide} from '../engine-names';
import {getMatchKey, splitTokens} from '../tokens';

/** In place of an engine's ID: the import adds an engine. */
export const NEW_ENGINE = 'newEngine';
// More names than this come from a column that does not name engines.
const MAX_NEW_ENGINE_COUNT = 4;

/** An engine as a file refers to it. `engineName` is null for hours that name none. */
export interface EngineReference {
  boatId: string;
  engineName: string | null;
}

export interface EngineAssignment extends EngineReference {
  key: string;
  /** An engine's ID, `NEW_ENGINE`, or null until the user chooses. */
  target: string | null;
  /** Nothing was assumed, so the preview offers no choice. */
  isCertain: boolean;
}

export function getEngineKey({boatId, engineName}: EngineReference): string {
  return `${boatId}/${engineName?.toLowerCase() ?? ''}`;
}

/** Returns one assignment for each distinct reference. */
export function assignEngines(
  references: readonly EngineReference[],
  enginesByBoatId: ReadonlyMap<string, readonly Engine[]>,
  t: TFunction,
  chosenTargetByKey: ReadonlyMap<string, string> = new Map(),
): EngineAssignment[] {
  const distinctReferences = [
    ...new Map(
      references.map(reference => [getEngineKey(reference), reference]),
    ).values(),
  ];
  const referencesByBoatId = groupByKey(
    distinctReferences,
    reference => reference.boatId,
  );

  return distinctReferences.map(({boatId, engineName}) => {
    const key = getEngineKey({boatId, engineName});
    const engines = enginesByBoatId.get(boatId) ?? [];
    const certainEngine = findCertainEngine(engineName, engines, t);
    const addsEngine =
      engines.length === 0 &&
      (referencesByBoatId.get(boatId) ?? []).length <= MAX_NEW_ENGINE_COUNT;
    const defaultTarget = addsEngine
      ? NEW_ENGINE
      : ((certainEngine ?? findLikelyEngine(engineName, engines))?.id ?? null);
    const chosenTarget = [NEW_ENGINE, ...engines.map(engine => engine.id)].find(
      target => target === chosenTargetByKey.get(key),
    );
    return {
      key,
      boatId,
      engineName,
      target: chosenTarget ?? defaultTarget,
      isCertain: certainEngine !== undefined,
    };
  });
}

function findCertainEngine(
  name: string | null,
  engines: readonly Engine[],
  t: TFunction,
): Engine | undefined {
  return getOnlyEngine(
    engines.filter(
      engine =>
        name === null ||
        getMatchKey(getEngineName(engine, t)) === getMatchKey(name),
    ),
  );
}

/** Matches "Stbd" to "Starboard", and "Yanmar" to "Yanmar 3YM30". */
function findLikelyEngine(
  name: string | null,
  engines: readonly Engine[],
): Engine | undefined {
  if (name === null) {
    return undefined;
  }
  const side = findEngineSide(name);
  const nameTokens = splitTokens(name);
  return getOnlyEngine(
    engines.filter(({position, make, model}) => {
      if (side) {
        return findEngineSide(position ?? '') === side;
      }
      const engineTokens = splitTokens([position, make, model].join(' '));
      return nameTokens.every(token => engineTokens.includes(token));
    }),
  );
}

function getOnlyEngine(engines: readonly Engine[]): Engine | undefined {
  return engines.length === 1 ? engines[0] : undefined;
}

import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';

export interface StorageSchema {
  version: number;
  /** Keyed by the version that each migration produces. */
  migrations: MigrationManifest;
}

/** Each released version has a stored fixture in `fixtures/` that every later version must open. */
export const STORAGE_SCHEMA: StorageSchema = {version: 1, migrations: {}};

export async function migrateState(
  state: PersistedState,
  {version, migrations}: StorageSchema,
): Promise<PersistedState> {
  // redux-persist would open data of a newer app and store it under the older version.
  if (state && state._persist.version > version) {
    throw new Error(
      `Stored version ${state._persist.version} is newer than supported version ${version}`,
    );
  }
  return createMigrate(migrations)(state, version);
}

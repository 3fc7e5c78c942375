import type {Reducer, UnknownAction} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig} from 'redux-persist';
import {PERSISTED_KEYS, rootReducer} from '../root-reducer';
import type {RootState} from '../store-types';
import {migrateState, type StorageSchema} from './migrations';
import type {StorageEngine} from './storage-engine';

type RootReducer = Reducer<RootState, UnknownAction, Partial<RootState>>;

export function createPersistedReducer(
  engine: StorageEngine,
  schema: StorageSchema,
): RootReducer {
  // redux-persist supports `deserialize`, but its types omit it.
  const config: PersistConfig<RootState> & {deserialize: boolean} = {
    key: 'root',
    storage: engine,
    whitelist: PERSISTED_KEYS,
    version: schema.version,
    migrate: state => migrateState(state, schema),
    // With the default of 5 s, a slow read counts as empty storage.
    timeout: 0,
    // The engine serializes each bucket separately.
    serialize: false,
    deserialize: false,
  };
  return persistReducer(config, rootReducer) as unknown as RootReducer;
}

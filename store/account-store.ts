import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore, REHYDRATE, type RehydrateAction} from 'redux-persist';
import {getStorageNamespace, type Account} from '../models/account';
import type {ApiClient} from '../services/api-client';
import type {AppEnvironment} from './app-environment';
import {
  authorizationChanged,
  storageWriteFailed,
  storageWriteRecovered,
} from './device/device-slice';
import {STORAGE_SCHEMA, type StorageSchema} from './persistence/migrations';
import {createPersistedReducer} from './persistence/persisted-reducer';
import {StorageEngine} from './persistence/storage-engine';
import {settingsSlice} from './settings/settings-slice';
import type {
  AppDispatch,
  AppStore,
  BackgroundTask,
  RootState,
  StoreDependencies,
} from './store-types';

export interface AccountStore {
  store: AppStore;
  /** Resolves once the current state is in storage, and rejects when the write fails. */
  flushStorage(): Promise<void>;
  /** Stops background tasks and writes. Call `flushStorage` first to keep unstored changes. */
  close(): Promise<void>;
}

interface AccountStoreOptions {
  environment: AppEnvironment;
  account: Account;
  api: ApiClient;
  isAuthorized: boolean;
  backgroundTasks: readonly BackgroundTask[];
  schema?: StorageSchema;
}

/** Loads one account's records. Rejects, without writing, when they cannot be read or migrated. */
export async function openAccountStore({
  environment,
  account,
  api,
  isAuthorized,
  backgroundTasks,
  schema = STORAGE_SCHEMA,
}: AccountStoreOptions): Promise<AccountStore> {
  const {crashReports, openStorage} = environment.services;
  const storageNamespace = getStorageNamespace(account);
  const engine = new StorageEngine(openStorage(storageNamespace));
  const dependencies: StoreDependencies = {
    ...environment,
    api,
    storageNamespace,
    flushStorage,
  };
  const {middleware, startListening, clearListeners} = createListenerMiddleware<
    RootState,
    AppDispatch
  >({
    onError: error => crashReports.recordError(error, 'store.listener'),
  });
  const store: AppStore = configureStore({
    reducer: createPersistedReducer(engine, schema),
    preloadedState: {
      settings: {
        ...settingsSlice.getInitialState(),
        account: account.initialSettings,
      },
    },
    // Both checks walk every record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const rehydration = new Promise<RehydrateAction>(resolve => {
    startListening({
      type: REHYDRATE,
      effect: action => resolve(action as RehydrateAction),
    });
  });
  const persistor = persistStore(store);
  const {err: rehydrationError} = await rehydration;
  if (rehydrationError) {
    throw rehydrationError;
  }

  async function flushStorage(): Promise<void> {
    // This resolves after a failed write too, so the engine gives the outcome.
    await persistor.flush();
    await engine.writeLatestState();
  }

  engine.enableWrites({
    onWriteFailed(error) {
      crashReports.recordError(error, 'storage.write');
      store.dispatch(storageWriteFailed());
    },
    onWriteRecovered: () => store.dispatch(storageWriteRecovered()),
  });
  store.dispatch(authorizationChanged(isAuthorized));
  const taskContext = {
    ...dependencies,
    dispatch: store.dispatch,
    getState: store.getState,
    startListening,
  };
  const stopFunctions = backgroundTasks.map(startTask =>
    startTask(taskContext),
  );

  async function close(): Promise<void> {
    stopFunctions.forEach(stopTask => stopTask());
    clearListeners();
    persistor.pause();
    await engine.disableWrites();
  }

  return {store, flushStorage, close};
}

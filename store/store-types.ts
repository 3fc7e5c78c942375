import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiClient} from '../services/api-client';
import type {Unsubscribe} from '../services/subscription';
import type {AppEnvironment} from './app-environment';
import type {rootReducer} from './root-reducer';

/** The extra argument of thunks. */
export interface StoreDependencies extends AppEnvironment {
  api: ApiClient;
  storageNamespace: string;
  /** Resolves once the current state is in storage, and rejects when the write fails. */
  flushStorage: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export interface TaskContext extends StoreDependencies {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Its listeners are removed and cancelled when the store closes. */
  startListening: TypedStartListening<RootState, AppDispatch>;
}

/** Work that runs while an account is open. Returns the function that stops it. */
export type BackgroundTask = (context: TaskContext) => Unsubscribe;

import {createContext, useContext, useSyncExternalStore} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Formatters} from '../../models/formatters';
import type {RecordByType, RecordType} from '../../models/records';
import type {AppServices} from '../../services/app-services';
import type {AppEnvironment} from '../../store/app-environment';
import {selectRecord} from '../../store/records/record-selectors';
import type {
  SessionManager,
  SessionState,
} from '../../store/session/session-manager';
import type {AppDispatch, AppStore, RootState} from '../../store/store-types';

export interface AppContextValue extends AppEnvironment {
  sessionManager: SessionManager;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error('AppContext has no provider');
  }
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useFormatters(): Formatters {
  return useAppContext().formatters;
}

export function useSessionManager(): SessionManager {
  return useAppContext().sessionManager;
}

export function useSessionState(): SessionState {
  const {subscribe, getState} = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordByType[Type] | undefined {
  return useAppSelector(state => selectRecord(state, type, id));
}

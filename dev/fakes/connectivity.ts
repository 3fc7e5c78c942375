import type {ConnectivityService} from '../../services/connectivity-service';
import {createEmitter} from './emitter';

export interface FakeConnectivity extends ConnectivityService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      listener(isOnline);
      return unsubscribe;
    },
    isOnline: () => isOnline,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(value);
      }
    },
  };
}

import type {LifecycleService} from '../../services/lifecycle-service';
import {createEmitter} from './emitter';

export interface FakeLifecycle extends LifecycleService {
  setForeground(isForeground: boolean): void;
  getSettingsOpenCount(): number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let settingsOpenCount = 0;
  return {
    subscribe: changes.subscribe,
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    setForeground: changes.emit,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

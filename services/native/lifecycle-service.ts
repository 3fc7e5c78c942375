import {AppState, Linking} from 'react-native';
import type {LifecycleService} from '../lifecycle-service';

export const lifecycleService: LifecycleService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` while the app is still visible, as under a system prompt.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};

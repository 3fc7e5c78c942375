import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../connectivity-service';

export function createConnectivityService(): ConnectivityService {
  // By default the library polls a Google URL. Only the API's reachability matters.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // An unknown state counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import {createConnectivityService} from './connectivity-service';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function collectOnlineStates(connectionStates: (boolean | null)[]) {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  connectionStates.forEach(isConnected => emitState({isConnected}));
  return listener.mock.calls.flat();
}

it('reports the first state and then only changes', () => {
  expect(collectOnlineStates([false, false, true, true])).toEqual([
    false,
    true,
  ]);
});

it('treats an unknown state as online', () => {
  expect(collectOnlineStates([null])).toEqual([true]);
});

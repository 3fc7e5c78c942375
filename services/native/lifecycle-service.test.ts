import {AppState} from 'react-native';
import {lifecycleService} from './lifecycle-service';

it.each([
  ['active', [true]],
  ['background', [false]],
  ['inactive', []],
])('reports the app state %s as %j', (appState, expectedValues) => {
  const listener = jest.fn();
  lifecycleService.subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitState(appState);

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

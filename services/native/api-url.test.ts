import {NativeModules} from 'react-native';
import {getDevelopmentApiUrl} from './api-url';

it.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8080',
  ],
  ['http://laptop.local:8081/index.bundle', 'http://laptop.local:8080'],
  ['file:///Hullkeep.app/main.jsbundle', 'http://localhost:8080'],
])(
  'derives the API address from the bundle URL %s',
  (scriptURL, expectedUrl) => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({scriptURL});

    expect(getDevelopmentApiUrl()).toBe(expectedUrl);
  },
);

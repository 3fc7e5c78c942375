import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {locationService} from './location-service';

jest.mock('react-native-geolocation-service', () => ({
  PositionError: {PERMISSION_DENIED: 1, TIMEOUT: 3, SETTINGS_NOT_SATISFIED: 5},
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({coords: {latitude: 54.3, longitude: 10.1, accuracy: 5}}),
  ),
  requestAuthorization: jest.fn(async () => 'granted'),
}));

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('returns the coordinates', async () => {
    expect(await locationService.getCurrentPosition()).toEqual({
      status: 'found',
      coordinates: {latitude: 54.3, longitude: 10.1},
    });
  });

  it.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'disabled'],
  ])(
    'maps the authorization %s to %s',
    async (authorization, expectedStatus) => {
      jest
        .mocked(Geolocation.requestAuthorization)
        .mockResolvedValueOnce(authorization);

      expect(await locationService.getCurrentPosition()).toEqual({
        status: expectedStatus,
      });
    },
  );

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [5, 'disabled'],
  ])('maps the error code %i to %s', async (code, expectedStatus) => {
    jest
      .mocked(Geolocation.getCurrentPosition)
      .mockImplementationOnce((_onSuccess, onError) => onError({code}));

    expect(await locationService.getCurrentPosition()).toEqual({
      status: expectedStatus,
    });
  });

  it('resolves when the library rejects', async () => {
    jest
      .mocked(Geolocation.requestAuthorization)
      .mockRejectedValueOnce('failure');

    expect(await locationService.getCurrentPosition()).toEqual({
      status: 'unavailable',
    });
  });
});

describe('on Android', () => {
  it.each([
    ['granted', 'found'],
    ['never_ask_again', 'denied'],
  ])(
    'maps the approximate location result %s to %s',
    async (result, expectedStatus) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': 'denied',
        'android.permission.ACCESS_COARSE_LOCATION': result,
      });

      expect(await locationService.getCurrentPosition()).toMatchObject({
        status: expectedStatus,
      });
    },
  );
});

import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type AuthorizationResult,
  type GeoOptions,
} from 'react-native-geolocation-service';
import type {
  LocationFailure,
  LocationResult,
  LocationService,
} from '../location-service';

const POSITION_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  timeout: 30_000,
  maximumAge: 10_000,
  // Use GPS alone when the user declines Google's network location.
  forceRequestLocation: true,
};

const FAILURES: Partial<Record<PositionError, LocationFailure>> = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.SETTINGS_NOT_SATISFIED]: 'disabled',
  [PositionError.TIMEOUT]: 'timeout',
};

export const locationService: LocationService = {
  async getCurrentPosition() {
    try {
      const authorization = await requestAuthorization();
      if (authorization === 'granted') {
        return await readPosition();
      }
      return {status: authorization === 'disabled' ? 'disabled' : 'denied'};
    } catch {
      return {status: 'unavailable'};
    }
  },
};

async function requestAuthorization(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  // Android 12 requires both in one request, and the user may grant only one.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'found', coordinates: {latitude, longitude}}),
      ({code}) => resolve({status: FAILURES[code] ?? 'unavailable'}),
      POSITION_OPTIONS,
    );
  });
}

import type {
  LocationResult,
  LocationService,
} from '../../services/location-service';

export const DEFAULT_LOCATION_RESULT: LocationResult = {
  status: 'found',
  coordinates: {latitude: 50.7545, longitude: -1.5301},
};

export interface FakeLocation extends LocationService {
  setResult(result: LocationResult): void;
  getRequestCount(): number;
}

export function createFakeLocation(): FakeLocation {
  let result = DEFAULT_LOCATION_RESULT;
  let requestCount = 0;
  return {
    async getCurrentPosition() {
      requestCount += 1;
      return result;
    },
    setResult(value) {
      result = value;
    },
    getRequestCount: () => requestCount,
  };
}

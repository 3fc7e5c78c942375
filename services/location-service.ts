export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationFailure = 'denied' | 'disabled' | 'timeout' | 'unavailable';

export type LocationResult =
  {status: 'found'; coordinates: Coordinates} | {status: LocationFailure};

export interface LocationService {
  /** Asks for permission if necessary. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}

import {ConnectionError} from '../../services/api-errors';
import type {ClockService} from '../../services/clock-service';
import type {FakeConnectivity} from './connectivity';
import type {FakeServer} from './server';

/** One phone's connection to a server. */
export interface FakeNetwork<Server = FakeServer> {
  server: Server;
  clock: ClockService;
  connectivity: FakeConnectivity;
}

export function checkOnline(connectivity: FakeConnectivity): void {
  if (!connectivity.isOnline()) {
    throw new ConnectionError('The device is offline');
  }
}

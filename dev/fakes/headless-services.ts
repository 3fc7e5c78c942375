import type {DeviceLocale} from '../../models/locale';
import type {AppServices} from '../../services/app-services';
import {createFakeArchives} from './archives';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeConnectivity, type FakeConnectivity} from './connectivity';
import {createFakeCrashReports, type FakeCrashReports} from './crash-reports';
import {createFakeDialogs, type FakeDialogs} from './dialogs';
import {createFakeEventSocket} from './event-socket';
import {createFakeFileStorage, type FakeFileStorage} from './file-storage';
import {createFakeFileTransfer, type FakeFileTransfer} from './file-transfer';
import {generateId} from './generate-id';
import {createFakeHttpClient} from './http-client';
import {createFakeImages, type FakeImages} from './images';
import {createFakeLifecycle, type FakeLifecycle} from './lifecycle';
import {createFakeLocation, type FakeLocation} from './location';
import {createFakeNotifications, type FakeNotifications} from './notifications';
import {createFakePickers, type FakePickers} from './pickers';
import {createFakePrinting, type FakePrinting} from './printing';
import {createFakePushGateway, type FakePushGateway} from './push-gateway';
import {createFakeServer, type FakeServer} from './server';
import {createFakeSharing, type FakeSharing} from './sharing';
import {createFakeStorage, type FakeStorage} from './storage';
import {openMemoryTable, type OpenTable} from './table';
import {createFakeTokenStorage, type FakeTokenStorage} from './token-storage';

const DEFAULT_LOCALE: DeviceLocale = {
  language: 'en',
  formatTag: 'en-GB',
  countryCode: 'GB',
  currency: 'EUR',
  uses24HourClock: true,
};

/** One simulated phone. Each member also carries its controls. */
export interface HeadlessServices extends Omit<AppServices, 'views'> {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  crashReports: FakeCrashReports;
  dialogs: FakeDialogs;
  fileStorage: FakeFileStorage;
  fileTransfer: FakeFileTransfer;
  images: FakeImages;
  lifecycle: FakeLifecycle;
  location: FakeLocation;
  notifications: FakeNotifications;
  pickers: FakePickers;
  printing: FakePrinting;
  pushGateway: FakePushGateway;
  server: FakeServer;
  sharing: FakeSharing;
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
}

export interface FakeServicesOptions {
  /** Defaults to 14 June 2027, 10:00 local time. */
  now?: Date;
  locale?: Partial<DeviceLocale>;
  /** Pass another phone's server to simulate several phones. */
  server?: FakeServer;
  openTable?: OpenTable;
}

/** Creates every fake except the views, which need React Native. */
export function createHeadlessServices({
  now = new Date('2027-06-14T10:00'),
  locale,
  server = createFakeServer(),
  openTable = openMemoryTable,
}: FakeServicesOptions = {}): HeadlessServices {
  const clock = createFakeClock(now);
  const connectivity = createFakeConnectivity();
  const fileStorage = createFakeFileStorage(openTable);
  const storage = createFakeStorage(clock, openTable);
  const network = {server, clock, connectivity};
  return {
    appVersion: '1.0.0',
    archives: createFakeArchives(fileStorage),
    clock,
    connectivity,
    crashReports: createFakeCrashReports(),
    dialogs: createFakeDialogs(),
    eventSocket: createFakeEventSocket(network),
    fileStorage,
    fileTransfer: createFakeFileTransfer(network, fileStorage),
    generateId,
    httpClient: createFakeHttpClient(network),
    images: createFakeImages(fileStorage),
    lifecycle: createFakeLifecycle(),
    locale: {...DEFAULT_LOCALE, ...locale},
    location: createFakeLocation(),
    notifications: createFakeNotifications(clock),
    openStorage: storage.openStorage,
    pickers: createFakePickers(fileStorage),
    printing: createFakePrinting(fileStorage),
    pushGateway: createFakePushGateway(),
    server,
    sharing: createFakeSharing(fileStorage),
    storage,
    tokenStorage: createFakeTokenStorage(openTable),
  };
}

import {setTimeout} from 'node:timers/promises';
import type {AxiosRequestConfig} from 'axios';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {compareStrings} from '../../models/collections';
import {
  removeRecord,
  upsertRecord,
  type Change,
} from '../../models/record-changes';
import {
  getBoatId,
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '../../models/records';
import {ConnectionError} from '../../services/api-errors';
import {commitChanges} from '../../store/records/commit-changes';
import {
  selectRecord,
  selectRecords,
} from '../../store/records/record-selectors';
import type {SessionManager} from '../../store/session/session-manager';
import {
  createSignedInServices,
  getOpenSession,
  launchSession,
  type TestAccountOptions,
} from './test-account';

const POLL_INTERVAL_MS = 1;

/** Each hook runs for the first push of one sync. A hook that throws fails the request. */
export interface PushHooks {
  beforeRequest?: () => unknown;
  afterResponse?: () => unknown;
}

export function dropConnection(): never {
  throw new ConnectionError('The test dropped the connection');
}

/** The app without its screens. It is offline except during `runSync`. */
export class SyncDevice {
  private constructor(
    readonly services: FakeServices,
    public sessionManager: SessionManager,
  ) {}

  static async launchApp(services: FakeServices) {
    services.connectivity.setOnline(false);
    return new SyncDevice(services, await launchSession(services));
  }

  get store() {
    return getOpenSession(this.sessionManager).accountStore.store;
  }

  getRecord<Type extends RecordType>(type: Type, id: string) {
    return selectRecord(this.store.getState(), type, id);
  }

  listRecords<Type extends RecordType>(type: Type) {
    return [...selectRecords(this.store.getState(), type)].sort(
      (first, second) => compareStrings(first.id, second.id),
    );
  }

  saveChanges(...changes: Change[]) {
    return this.store.dispatch(commitChanges(changes));
  }

  editRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordByType[Type]>,
  ) {
    return this.saveChanges(
      upsertRecord(type, {...this.getRecord(type, id)!, ...fields}),
    );
  }

  deleteBoat(boatId: string) {
    return this.saveChanges(
      ...RECORD_TYPES.flatMap(type =>
        this.listRecords(type)
          .filter(record => getBoatId(record) === boatId)
          .map(record => removeRecord(type, record.id)),
      ),
    );
  }

  /** Loses whatever has not reached storage. */
  async restartApp() {
    await this.sessionManager.closeSession();
    this.services.connectivity.setOnline(false);
    this.sessionManager = await launchSession(this.services);
  }

  /** Goes online until the resulting sync has ended. */
  async runSync(pushHooks: PushHooks = {}) {
    const {connectivity, httpClient} = this.services;
    const remainingHooks = {...pushHooks};

    async function runHook(
      name: keyof PushHooks,
      {method, url}: AxiosRequestConfig,
    ) {
      const hook = remainingHooks[name];
      if (hook && method === 'post' && url === '/records') {
        delete remainingHooks[name];
        try {
          await hook();
        } catch (error) {
          connectivity.setOnline(false);
          throw error;
        }
      }
    }

    const {request, response} = httpClient.interceptors;
    const requestInterceptorId = request.use(async config => {
      await runHook('beforeRequest', config);
      return config;
    });
    const responseInterceptorId = response.use(async result => {
      await runHook('afterResponse', result.config);
      return result;
    });

    connectivity.setOnline(true);
    await this.waitUntilIdle();
    connectivity.setOnline(false);
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  }

  private async waitUntilIdle() {
    do {
      await setTimeout(POLL_INTERVAL_MS);
    } while (this.store.getState().syncActivity.isSyncing);
  }
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.runSync();
  }
}

/** Launches two devices of one account on the fake server, which all hold `records`. */
export async function launchDevicePair(records: TestAccountOptions['records']) {
  const phone = await SyncDevice.launchApp(
    await createSignedInServices({records}),
  );
  const {server} = phone.services;
  const tablet = await SyncDevice.launchApp(
    await createSignedInServices({services: createFakeServices({server})}),
  );
  await syncInOrder(phone, tablet);
  return {phone, tablet, server};
}

import {strToU8} from 'fflate';
import type {ClockService} from '../../services/clock-service';
import type {KeyValueStorage} from '../../services/key-value-storage';
import {waitForDelay} from './clock';
import type {OpenTable} from './table';

// The limits of SQLite on Android.
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 998;

export interface FakeStorage {
  openStorage(databaseName: string): KeyValueStorage;
  setReadFailure(isFailing: boolean): void;
  setWriteFailure(isFailing: boolean): void;
  setReadDelay(delayMs: number): void;
  setWriteDelay(delayMs: number): void;
  /** Returns the values by database name and key. An empty database is omitted. */
  getSnapshot(): Record<string, Record<string, string>>;
}

export function createFakeStorage(
  clock: ClockService,
  openTable: OpenTable,
): FakeStorage {
  const databases = new Map<string, Map<string, string>>();
  const isFailing = {read: false, write: false};
  const delaysMs = {read: 0, write: 0};

  async function beginOperation(operation: 'read' | 'write'): Promise<void> {
    await waitForDelay(clock, delaysMs[operation]);
    if (isFailing[operation]) {
      throw new Error(`Storage ${operation} failed`);
    }
  }

  function openStorage(databaseName: string): KeyValueStorage {
    if (databaseName.includes('/')) {
      throw new Error(`databaseName "${databaseName}" is not a file name`);
    }
    const values =
      databases.get(databaseName) ??
      openTable<string>(`storage/${databaseName}`);
    databases.set(databaseName, values);
    return {
      async getMany(keys) {
        checkKeyCount(keys);
        await beginOperation('read');
        return Object.fromEntries(
          keys.map(key => [key, values.get(key) ?? null]),
        );
      },
      async setMany(valuesByKey) {
        const entries = Object.entries(valuesByKey);
        checkKeyCount(Object.keys(valuesByKey));
        entries.forEach(([key, value]) => checkValueSize(key, value));
        await beginOperation('write');
        entries.forEach(([key, value]) => values.set(key, value));
      },
      async clear() {
        await beginOperation('write');
        values.clear();
      },
    };
  }

  return {
    openStorage,
    setReadFailure(value) {
      isFailing.read = value;
    },
    setWriteFailure(value) {
      isFailing.write = value;
    },
    setReadDelay(delayMs) {
      delaysMs.read = delayMs;
    },
    setWriteDelay(delayMs) {
      delaysMs.write = delayMs;
    },
    getSnapshot: () =>
      Object.fromEntries(
        [...databases]
          .filter(([, values]) => values.size > 0)
          .map(([name, values]) => [name, Object.fromEntries(values)]),
      ),
  };
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`${keys.length} keys exceed the limit of ${MAX_KEY_COUNT}`);
  }
}

function checkValueSize(key: string, value: string): void {
  const sizeBytes = strToU8(value).length;
  if (sizeBytes > MAX_VALUE_SIZE_BYTES) {
    throw new Error(`Value of key "${key}" has ${sizeBytes} bytes, above 2 MB`);
  }
}

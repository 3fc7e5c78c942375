import type {Storage} from 'redux-persist';
import type {KeyValueStorage} from '../../services/key-value-storage';
import {
  decodeState,
  encodeChanges,
  STORAGE_KEYS,
  type StoredState,
} from './stored-format';

interface WriteObserver {
  onWriteFailed(error: unknown): void;
  /** Called at the first successful write after a failed one. */
  onWriteRecovered(): void;
}

/** A redux-persist engine that writes only changed buckets, in one transaction. */
export class StorageEngine implements Storage {
  private readonly storage: KeyValueStorage;
  private observer: WriteObserver | undefined;
  private storedState: StoredState | undefined;
  private latestState: StoredState | undefined;
  private lastWrite: Promise<void> = Promise.resolve();
  private hasLastWriteFailed = false;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /**
   * Writes are off until this call, because redux-persist answers a failed
   * read by writing the initial state over the stored records.
   */
  enableWrites(observer: WriteObserver): void {
    this.observer = observer;
  }

  /** Resolves once no write is running. */
  async disableWrites(): Promise<void> {
    this.observer = undefined;
    await this.lastWrite;
  }

  async getItem(): Promise<StoredState | undefined> {
    this.storedState = decodeState(await this.storage.getMany(STORAGE_KEYS));
    return this.storedState;
  }

  setItem(_key: string, state: StoredState): Promise<void> {
    // redux-persist mutates and reuses this object.
    this.latestState = {...state};
    // The observer gets the failure. redux-persist would only log it.
    return this.writeLatestState().catch(() => undefined);
  }

  removeItem(): Promise<void> {
    return this.storage.clear();
  }

  /** Queues a write of everything that is not stored yet, including what earlier writes failed to store. */
  writeLatestState(): Promise<void> {
    const write = this.lastWrite.then(() => this.writeChanges());
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private async writeChanges(): Promise<void> {
    const {observer, latestState} = this;
    if (!observer) {
      throw new Error('Storage writes are disabled');
    }
    if (!latestState) {
      return;
    }

    try {
      const entries = encodeChanges(this.storedState, latestState);
      if (Object.keys(entries).length > 0) {
        await this.storage.setMany(entries);
      }
    } catch (error) {
      this.hasLastWriteFailed = true;
      observer.onWriteFailed(error);
      throw error;
    }

    this.storedState = latestState;
    if (this.hasLastWriteFailed) {
      this.hasLastWriteFailed = false;
      observer.onWriteRecovered();
    }
  }
}

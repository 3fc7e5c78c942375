import {clear, createStore, entries, promisifyRequest} from 'idb-keyval';
import type {OpenTable} from '../../fakes/table';

type RowKey = [tableName: string, key: string];
type Write = (store: IDBObjectStore) => void;

const rowStore = createStore('hullkeep-preview', 'rows');
const queuedWrites: Write[] = [];

/** Writes that are queued synchronously share one transaction. */
function queueWrite(write: Write): void {
  queuedWrites.push(write);
  if (queuedWrites.length === 1) {
    rowStore('readwrite', store => {
      queuedWrites.splice(0).forEach(applyWrite => applyWrite(store));
      // Without an explicit commit, a reload aborts the transaction.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }
}

/** A map that copies each change to IndexedDB. */
class PersistentTable<Value> extends Map<string, Value> {
  private readonly tableName: string;

  constructor(tableName: string) {
    super();
    this.tableName = tableName;
  }

  restoreRow(key: string, value: Value): void {
    super.set(key, value);
  }

  set(key: string, value: Value): this {
    queueWrite(store => store.put(value, [this.tableName, key]));
    return super.set(key, value);
  }

  delete(key: string): boolean {
    queueWrite(store => store.delete([this.tableName, key]));
    return super.delete(key);
  }

  clear(): void {
    this.forEach((_value, key) => this.delete(key));
  }
}

export async function loadIndexedDbTables(): Promise<OpenTable> {
  const tables = new Map<string, PersistentTable<unknown>>();

  function openTable<Value>(tableName: string): PersistentTable<Value> {
    const table = tables.get(tableName) ?? new PersistentTable(tableName);
    tables.set(tableName, table);
    return table as PersistentTable<Value>;
  }

  for (const [[tableName, key], value] of await entries<RowKey>(rowStore)) {
    openTable(tableName).restoreRow(key, value);
  }
  return openTable;
}

export function eraseIndexedDbTables(): Promise<void> {
  return clear(rowStore);
}

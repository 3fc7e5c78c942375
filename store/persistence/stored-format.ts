import {RECORD_TYPES} from '../../models/records';
import {
  BUCKET_COUNT,
  EMPTY_BUCKET,
  type Bucket,
  type BucketTable,
} from '../bucket-table';

/** The persisted slices. Those besides the tables are small and share one key. */
export interface StoredState {
  records: Readonly<Record<string, BucketTable<unknown>>>;
  localFiles: BucketTable<unknown>;
}

type StoredValues = Record<string, string | null>;

const ROOT_KEY = 'root';
const LOCAL_FILES_TABLE = 'localFiles';

function getBucketKey(tableName: string, bucketIndex: number): string {
  return `${tableName}/${bucketIndex}`;
}

function listBucketKeys(tableName: string): string[] {
  return Array.from({length: BUCKET_COUNT}, (_, bucketIndex) =>
    getBucketKey(tableName, bucketIndex),
  );
}

/** AsyncStorage takes fewer than 999 keys in one transaction, which allows 15 tables. */
export const STORAGE_KEYS = [
  ROOT_KEY,
  ...[...RECORD_TYPES, LOCAL_FILES_TABLE].flatMap(listBucketKeys),
];

/** Returns undefined for empty storage, and throws for damaged storage. */
export function decodeState(values: StoredValues): StoredState | undefined {
  if (STORAGE_KEYS.every(key => values[key] === null)) {
    return undefined;
  }

  function decodeTable(tableName: string): BucketTable<unknown> {
    return listBucketKeys(tableName).map(key =>
      values[key] === null ? EMPTY_BUCKET : decodeObject(values, key),
    );
  }

  return {
    ...decodeObject(values, ROOT_KEY),
    records: Object.fromEntries(
      RECORD_TYPES.map(type => [type, decodeTable(type)]),
    ),
    localFiles: decodeTable(LOCAL_FILES_TABLE),
  };
}

function decodeObject(values: StoredValues, key: string): Bucket<unknown> {
  const value: unknown = JSON.parse(values[key] ?? 'null');
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error(`The stored value of key "${key}" is not an object`);
  }
  return value as Bucket<unknown>;
}

/** Encodes the values that differ from `storedState`, comparing buckets by reference. */
export function encodeChanges(
  storedState: StoredState | undefined,
  state: StoredState,
): Record<string, string> {
  const stored = storedState && splitState(storedState);
  const {tables, encodedRoot} = splitState(state);

  const entries: Record<string, string> = {};
  if (encodedRoot !== stored?.encodedRoot) {
    entries[ROOT_KEY] = encodedRoot;
  }
  for (const [tableName, table] of Object.entries(tables)) {
    table.forEach((bucket, bucketIndex) => {
      if (
        bucket !== (stored?.tables[tableName]?.[bucketIndex] ?? EMPTY_BUCKET)
      ) {
        entries[getBucketKey(tableName, bucketIndex)] = JSON.stringify(bucket);
      }
    });
  }
  return entries;
}

function splitState({records, localFiles, ...root}: StoredState): {
  tables: StoredState['records'];
  encodedRoot: string;
} {
  return {
    tables: {...records, [LOCAL_FILES_TABLE]: localFiles},
    encodedRoot: JSON.stringify(root),
  };
}

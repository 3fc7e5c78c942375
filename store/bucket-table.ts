import {weakMapMemoize} from '@reduxjs/toolkit';

export const BUCKET_COUNT = 64;

export type Bucket<Value> = Readonly<Record<string, Value>>;

/**
 * An immutable map from UUID to value, split into buckets. A change replaces
 * one bucket, so reducers, selectors and storage skip the others by reference.
 */
export type BucketTable<Value> = readonly Bucket<Value>[];

export const EMPTY_BUCKET: Bucket<never> = {};
export const EMPTY_TABLE: BucketTable<never> = Array.from(
  {length: BUCKET_COUNT},
  () => EMPTY_BUCKET,
);

function getBucketIndex(id: string): number {
  return parseInt(id.slice(0, 2), 16) % BUCKET_COUNT;
}

export function getValue<Value>(
  table: BucketTable<Value>,
  id: string,
): Value | undefined {
  return table[getBucketIndex(id)]?.[id];
}

/**
 * Applies `updates` in order, copying each affected bucket once. A result of
 * undefined removes the value. Returns `table` itself when nothing changes.
 */
export function updateValues<Value, Update extends {id: string}>(
  table: BucketTable<Value>,
  updates: readonly Update[],
  getNextValue: (value: Value | undefined, update: Update) => Value | undefined,
): BucketTable<Value> {
  const copiedBuckets = new Map<number, Record<string, Value>>();
  for (const update of updates) {
    const bucketIndex = getBucketIndex(update.id);
    const bucket = copiedBuckets.get(bucketIndex) ?? table[bucketIndex];
    if (!bucket) {
      throw new Error(`The ID "${update.id}" is not a UUID`);
    }
    const nextValue = getNextValue(bucket[update.id], update);
    if (nextValue === bucket[update.id]) {
      continue;
    }

    const copiedBucket = copiedBuckets.get(bucketIndex) ?? {...bucket};
    copiedBuckets.set(bucketIndex, copiedBucket);
    if (nextValue === undefined) {
      delete copiedBucket[update.id];
    } else {
      copiedBucket[update.id] = nextValue;
    }
  }
  return copiedBuckets.size === 0
    ? table
    : table.map(
        (bucket, bucketIndex) => copiedBuckets.get(bucketIndex) ?? bucket,
      );
}

// Shared by all queries, because listing an object's values costs more than most of them.
const listBucketValues = weakMapMemoize((bucket: Bucket<unknown>) =>
  Object.values(bucket),
);

/** Creates a memoized query that runs `queryBucket` again only for buckets that changed. */
export function createTableQuery<Value, Result>(
  queryBucket: (values: Value[]) => Result[],
): (table: BucketTable<Value>) => readonly Result[] {
  const getBucketResults = weakMapMemoize((bucket: Bucket<Value>) =>
    queryBucket(listBucketValues(bucket) as Value[]),
  );
  // concat copies whole arrays, while flatMap appends one element at a time.
  return weakMapMemoize((table: BucketTable<Value>) =>
    ([] as Result[]).concat(...table.map(bucket => getBucketResults(bucket))),
  );
}

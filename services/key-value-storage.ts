/** One named database. A call takes fewer than 999 keys, and a value is at most 2 MB. */
export interface KeyValueStorage {
  /** A missing key has the value null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

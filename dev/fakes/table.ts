/**
 * Returns the map in which a fake keeps durable state. The preview passes maps
 * that write to IndexedDB, so a fake replaces a value and never mutates it.
 */
export type OpenTable = <Value>(tableName: string) => Map<string, Value>;

export const openMemoryTable: OpenTable = () => new Map();

import isEqual from 'fast-deep-equal';
import type {LocalFile} from './local-file';
import type {AnyRecord, RecordByType, RecordType} from './records';

export type RecordChange =
  | {operation: 'upsert'; type: RecordType; id: string; record: AnyRecord}
  | {operation: 'remove'; type: RecordType; id: string};

export interface LocalFileChange {
  operation: 'addLocalFile';
  id: string;
  localFile: LocalFile;
}

/** One step of a save. A list of changes is applied in order and stored atomically. */
export type Change = RecordChange | LocalFileChange;

export function upsertRecord<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): RecordChange {
  return {operation: 'upsert', type, id: record.id, record};
}

export function removeRecord(type: RecordType, id: string): RecordChange {
  return {operation: 'remove', type, id};
}

export function addLocalFile(localFile: LocalFile): LocalFileChange {
  return {operation: 'addLocalFile', id: localFile.id, localFile};
}

/** Lists the fields of `next` whose values differ from those of `previous`. */
export function listChangedFields<Fields extends object>(
  previous: Fields,
  next: Fields,
): string[] {
  const fieldNames = Object.keys(next) as (keyof Fields & string)[];
  return fieldNames.filter(
    fieldName => !isEqual(previous[fieldName], next[fieldName]),
  );
}

/** Returns `target` with the values that `source` has for `fieldNames`. */
export function overlayFields<Fields extends object>(
  target: Fields,
  source: Fields,
  fieldNames: readonly string[],
): Fields {
  const overlay = Object.entries(source).filter(([fieldName]) =>
    fieldNames.includes(fieldName),
  );
  return {...target, ...Object.fromEntries(overlay)};
}

/** The record that a form edits, or its boat, was deleted while the form was open. */
export class RecordDeletedError extends Error {
  constructor(type: RecordType, id: string) {
    super(`The ${type} record ${id} no longer exists`);
    this.name = 'RecordDeletedError';
  }
}

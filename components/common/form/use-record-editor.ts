import {useRef, useState} from 'react';
import {
  listChangedFields,
  overlayFields,
  RecordDeletedError,
} from '../../../models/record-changes';
import {
  getBoatId,
  type RecordByType,
  type RecordType,
} from '../../../models/records';
import {selectRecord} from '../../../store/records/record-selectors';
import type {RootState} from '../../../store/store-types';
import {useAppStore, useServices} from '../app-hooks';

export interface RecordEditor<Data> {
  isNew: boolean;
  /** The record as it was when the form opened. */
  initialRecord: Data;
  /**
   * Returns the record to save: the stored one with only the fields that the
   * form changed, so that an edit synced while the form was open survives.
   * Throws `RecordDeletedError` when the record or its boat is gone.
   */
  applyEdits(fields: Partial<Data>): Data;
}

/** Opens the record `recordId`, or creates one. A new record's ID is fixed at once, so saving twice never duplicates it. */
export function useRecordEditor<Type extends RecordType>(
  type: Type,
  recordId: string | undefined,
  createRecord: (id: string, state: RootState) => RecordByType[Type],
): RecordEditor<RecordByType[Type]> {
  const store = useAppStore();
  const {generateId} = useServices();
  const [initialRecord] = useState(
    () =>
      selectRecord(store.getState(), type, recordId) ??
      createRecord(generateId(), store.getState()),
  );
  const lastSubmittedRef = useRef(initialRecord);
  const isNew = initialRecord.id !== recordId;

  function applyEdits(fields: Partial<RecordByType[Type]>): RecordByType[Type] {
    const state = store.getState();
    const storedRecord = selectRecord(state, type, initialRecord.id);
    const submittedRecord = {...initialRecord, ...fields};
    const editedFields = listChangedFields(
      lastSubmittedRef.current,
      submittedRecord,
    );
    const record = storedRecord
      ? overlayFields(storedRecord, submittedRecord, editedFields)
      : submittedRecord;

    const isBoatMissing =
      type !== 'boat' && !selectRecord(state, 'boat', getBoatId(record));
    if ((!isNew && !storedRecord) || isBoatMissing) {
      throw new RecordDeletedError(type, initialRecord.id);
    }
    lastSubmittedRef.current = submittedRecord;
    return record;
  }

  return {isNew, initialRecord, applyEdits};
}

import {isReminderOpen} from '../maintenance/reminder-state';
import {removeRecord, type Change} from '../record-changes';
import {RECORD_TYPES, type RecordByType, type RecordType} from '../records';

/** Lists one boat's records of a type. */
export type BoatRecordQuery = <Type extends RecordType>(
  type: Type,
) => readonly RecordByType[Type][];

export interface LinkedRecordCount {
  type: Exclude<RecordType, 'boat' | 'attachment'> | 'receipt';
  count: number;
}

/** Counts what the user sees as records: no completed reminders, no document pages and no zero counts. */
export function countLinkedRecords(
  listRecords: BoatRecordQuery,
): LinkedRecordCount[] {
  const openReminders = listRecords('reminder').filter(isReminderOpen);
  const receipts = listRecords('attachment').filter(
    ({ownerType}) => ownerType !== 'document',
  );
  const counts: LinkedRecordCount[] = [
    {type: 'engine', count: listRecords('engine').length},
    {
      type: 'engineHoursReading',
      count: listRecords('engineHoursReading').length,
    },
    {type: 'reminder', count: openReminders.length},
    {type: 'service', count: listRecords('service').length},
    {type: 'document', count: listRecords('document').length},
    {type: 'trip', count: listRecords('trip').length},
    {type: 'expense', count: listRecords('expense').length},
    {type: 'receipt', count: receipts.length},
    {type: 'photo', count: listRecords('photo').length},
  ];
  return counts.filter(({count}) => count > 0);
}

/** Files and notifications are removed by the tasks that watch the records. */
export function buildBoatDeletionChanges(
  listRecords: BoatRecordQuery,
): Change[] {
  return RECORD_TYPES.flatMap(type =>
    listRecords(type).map(({id}) => removeRecord(type, id)),
  );
}

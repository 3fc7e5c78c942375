import {buildExpense} from '../../__tests__/support/record-builders';
import type {RecordEntry} from '../record-entry';
import {
  advanceCursor,
  applyPushOutcome,
  buildPushBatch,
  type PendingRecord,
  type PushOutcome,
} from './push-batch';

function buildPendingRecord(overrides?: Partial<RecordEntry>): PendingRecord {
  const data = buildExpense();
  return {
    type: 'expense',
    id: data.id,
    entry: {data, revision: 0, ...overrides},
  };
}

function buildOutcome(
  status: PushOutcome['result']['status'],
  revision: number,
): PushOutcome {
  const record = buildPendingRecord();
  return {...record, result: {id: record.id, status, revision}};
}

describe('buildPushBatch', () => {
  it('takes at most 500 records', () => {
    const records = Array.from({length: 501}, () => buildPendingRecord());

    expect(buildPushBatch(records, Infinity)).toHaveLength(500);
  });

  it('takes one record that is longer than the target', () => {
    expect(
      buildPushBatch([buildPendingRecord(), buildPendingRecord()], 1),
    ).toHaveLength(1);
  });

  it('holds deletes back while a write is pending', () => {
    const write = buildPendingRecord();

    expect(
      buildPushBatch([buildPendingRecord({isDeleted: true}), write], Infinity),
    ).toEqual([write]);
  });
});

describe('applyPushOutcome', () => {
  it('ignores the rejection of a version that was edited since', () => {
    const outcome = buildOutcome('rejected', 0);
    const editedEntry = {...outcome.entry, changedFields: ['notes']};

    expect(applyPushOutcome(editedEntry, outcome)).toBe(editedEntry);
  });
});

describe('advanceCursor', () => {
  it('passes consecutive writes', () => {
    expect(
      advanceCursor(4, [
        buildOutcome('applied', 5),
        buildOutcome('applied', 6),
      ]),
    ).toBe(6);
  });

  it('stops before a write of another device', () => {
    expect(advanceCursor(4, [buildOutcome('applied', 6)])).toBe(4);
  });

  it('stops before the revision of a conflict', () => {
    expect(advanceCursor(4, [buildOutcome('conflict', 5)])).toBe(4);
  });
});

import {BOAT_ID, buildBoat} from '../__tests__/support/record-builders';
import {removeRecord, upsertRecord} from './record-changes';
import {applyLocalChange} from './record-entry';

const syncedEntry = {data: buildBoat(), revision: 7, editCounts: {name: 2}};
const rename = upsertRecord('boat', buildBoat({name: 'Tern'}));

describe('applyLocalChange', () => {
  it('counts no edit for a new record', () => {
    expect(applyLocalChange(undefined, rename)).toEqual({
      data: buildBoat({name: 'Tern'}),
      revision: 0,
    });
  });

  it('marks and counts only the edited field', () => {
    expect(applyLocalChange(syncedEntry, rename)).toEqual({
      data: buildBoat({name: 'Tern'}),
      revision: 7,
      editCounts: {name: 3},
      changedFields: ['name'],
    });
  });

  it('returns the same entry for a save without edits', () => {
    expect(
      applyLocalChange(syncedEntry, upsertRecord('boat', buildBoat())),
    ).toBe(syncedEntry);
  });

  it('ignores an edit to a deleted record', () => {
    const deletedEntry = applyLocalChange(
      syncedEntry,
      removeRecord('boat', BOAT_ID),
    );

    expect(applyLocalChange(deletedEntry, rename)).toEqual({
      data: buildBoat(),
      revision: 7,
      isDeleted: true,
    });
  });
});

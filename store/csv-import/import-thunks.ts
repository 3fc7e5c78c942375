import {
  buildImportChanges,
  listUnrecordedCosts,
} from '../../models/csv-import/plan/import-changes';
import {
  buildImportPlan,
  type ImportPlan,
  type ImportRequest,
} from '../../models/csv-import/plan/import-plan';
import type {CsvRecordType} from '../../models/csv/columns';
import {toIsoDateTime} from '../../models/dates';
import {
  RecordDeletedError,
  removeRecord,
  type RecordChange,
} from '../../models/record-changes';
import {selectEnginesByBoatId} from '../engines/engine-selectors';
import {selectBoats} from '../records/boat-selection';
import {changesCommitted, commitChanges} from '../records/commit-changes';
import {selectRecord, selectRecords} from '../records/record-selectors';
import type {AppThunk} from '../store-types';

export interface ImportOutcome {
  recordType: CsvRecordType;
  importedCount: number;
  expenseCount: number;
  engineCount: number;
  duplicateCount: number;
  skippedCount: number;
  /** Committing them removes everything that the import added. */
  undoChanges: readonly RecordChange[];
}

/** Compares a parsed file with the current records. It changes nothing. */
export function planImport(request: ImportRequest): AppThunk<ImportPlan> {
  return (_dispatch, getState, {t, services: {clock, generateId}}) => {
    const state = getState();
    return buildImportPlan(
      request,
      {
        boats: selectBoats(state),
        enginesByBoatId: selectEnginesByBoatId(state),
        storedRecords: selectRecords(state, request.parsedTable.recordType),
      },
      {t, now: toIsoDateTime(clock.getNow()), generateId},
    );
  };
}

/** Saves all new rows in one write, or rejects and keeps none. */
export function importRecords(
  request: ImportRequest,
  addsExpenses: boolean,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, {services: {generateId}}) => {
    const state = getState();
    if (!selectRecord(state, 'boat', request.boatId)) {
      throw new RecordDeletedError('boat', request.boatId);
    }
    // Each attempt plans with new IDs, because a rolled-back ID may have a tombstone.
    const plan = dispatch(planImport(request));
    const expenseSources = addsExpenses
      ? listUnrecordedCosts(plan, selectRecords(state, 'expense'))
      : [];
    const changes = buildImportChanges(plan, expenseSources, generateId);
    const undoChanges = changes.map(({type, id}) => removeRecord(type, id));

    try {
      await dispatch(commitChanges(changes));
    } catch (error) {
      // Otherwise the next successful write would store the records.
      dispatch(changesCommitted(undoChanges));
      throw error;
    }
    return {
      recordType: plan.recordType,
      importedCount: plan.newRows.length,
      expenseCount: expenseSources.length,
      engineCount: plan.newEngines.length,
      duplicateCount: plan.duplicateRows.length,
      skippedCount: plan.skippedLines.length,
      undoChanges,
    };
  };
}

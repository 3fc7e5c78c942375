import {createSelector} from '@reduxjs/toolkit';
import {
  listFileRecords,
  sumFileSizes,
  type ExportRecords,
} from '../../models/data-export/export-records';
import {getSourceTitle} from '../../models/expenses/expense-source';
import {
  getBoatId,
  type Expense,
  type RecordByType,
  type RecordType,
} from '../../models/records';
import {findExpenseSource} from '../expenses/link-selectors';
import {selectLocalFile} from '../files/file-selectors';
import {listRecords, type RecordTables} from '../records/record-tables';
import type {RootState} from '../store-types';
import {selectIsDownloadable} from './export-files';

/** Selects the records of one boat, or of the whole account when `boatId` is null. */
export const selectExportRecords = createSelector(
  [
    (state: RootState) => state.records,
    (_state: RootState, boatId: string | null) => boatId,
  ],
  (tables, boatId): ExportRecords => {
    function listExported<Type extends RecordType>(
      type: Type,
    ): readonly RecordByType[Type][] {
      const records = listRecords(tables[type]);
      return boatId === null
        ? records
        : records.filter(record => getBoatId(record) === boatId);
    }

    return {
      boat: listExported('boat'),
      engine: listExported('engine'),
      engineHoursReading: listExported('engineHoursReading'),
      reminder: listExported('reminder'),
      service: listExported('service'),
      trip: listExported('trip'),
      expense: listExported('expense'),
      document: listExported('document'),
      photo: listExported('photo'),
      attachment: listExported('attachment'),
    };
  },
);

/** A linked expense has no notes, so outside the app nothing else would say what it paid for. */
export function addSourceTitle(
  tables: RecordTables,
  expense: Expense,
): Expense {
  const source = expense.notes === null && findExpenseSource(tables, expense);
  return source ? {...expense, notes: getSourceTitle(source)} : expense;
}

interface FileAvailability {
  downloadableCount: number;
  downloadableBytes: number;
  unavailableCount: number;
}

/** Counts the files that are not on the device. Subscribe to it with `shallowEqual`. */
export function selectFileAvailability(
  state: RootState,
  boatId: string | null,
): FileAvailability {
  const missingFiles = listFileRecords(
    selectExportRecords(state, boatId),
  ).filter(file => !selectLocalFile(state, file.id));
  const downloadableFiles = missingFiles.filter(file =>
    selectIsDownloadable(state, file),
  );
  return {
    downloadableCount: downloadableFiles.length,
    downloadableBytes: sumFileSizes(downloadableFiles),
    unavailableCount: missingFiles.length - downloadableFiles.length,
  };
}

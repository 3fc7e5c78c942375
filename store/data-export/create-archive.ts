import {buildArchiveContents} from '../../models/data-export/archive/archive-contents';
import type {
  ExportOutput,
  FileLocation,
} from '../../models/data-export/export-job';
import {listFileRecords} from '../../models/data-export/export-records';
import {buildFileName} from '../../models/files/file-name';
import {selectToday} from '../device/device-slice';
import {selectCurrentHoursByEngineId} from '../engines/engine-selectors';
import {selectRecord} from '../records/record-selectors';
import {selectAccountSettings} from '../settings/settings-slice';
import type {AppThunk} from '../store-types';
import {addSourceTitle, selectExportRecords} from './archive-selectors';
import {downloadMissingFiles, locateFile} from './export-files';
import {throwIfAborted, type JobControls} from './job-controls';

/** Creates the ZIP file of one boat, or of the whole account when `boatId` is null. */
export function createArchive(
  boatId: string | null,
  controls: JobControls,
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, getState, {services, t}) => {
    const files = listFileRecords(selectExportRecords(getState(), boatId));
    await dispatch(downloadMissingFiles(files, controls));

    // Selected again, because records can change during the downloads.
    const state = getState();
    const records = selectExportRecords(state, boatId);
    controls.reportProgress('preparing');
    const locationByFileId = new Map<string, FileLocation>();
    for (const {id} of listFileRecords(records)) {
      locationByFileId.set(id, await dispatch(locateFile(id)));
    }
    throwIfAborted(controls.signal);

    const expenses = records.expense.map(expense =>
      addSourceTitle(state.records, expense),
    );
    const {entries, omittedFiles} = buildArchiveContents(
      {
        records: {...records, expense: expenses},
        currentHoursByEngineId: selectCurrentHoursByEngineId(state),
        settings: selectAccountSettings(state),
        locale: services.locale,
        t,
      },
      locationByFileId,
    );
    const title = t('dataExport.fileNames.archive', {
      name: selectRecord(state, 'boat', boatId)?.name ?? t('common.appName'),
      date: selectToday(state),
    });
    const fileName = buildFileName(title, 'zip');
    const uri = await services.archives.createZip({
      fileName,
      entries,
      signal: controls.signal,
      onProgress: fraction => controls.reportProgress('compressing', fraction),
    });
    return {uri, fileName, mime: 'application/zip', omittedFiles};
  };
}

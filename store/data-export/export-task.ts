import type {UnknownAction} from '@reduxjs/toolkit';
import {
  getJobKey,
  type ExportJob,
  type ExportRequest,
} from '../../models/data-export/export-job';
import {toIsoDateTime} from '../../models/dates';
import {FileError} from '../../services/file-error';
import type {Unsubscribe} from '../../services/subscription';
import type {AppThunk, TaskContext} from '../store-types';
import {createArchive} from './create-archive';
import {createServiceHistory} from './create-service-history';
import {
  exportDismissed,
  exportEnded,
  exportProgressed,
  exportRequested,
  exportShared,
} from './export-jobs-slice';
import type {JobControls} from './job-controls';

/** Runs exports independently of their screens, until they are dismissed or the account closes. */
export function startExportTask({
  dispatch,
  startListening,
}: TaskContext): Unsubscribe {
  const controllerByJobKey = new Map<string, AbortController>();
  startListening({
    actionCreator: exportRequested,
    effect({payload: request}) {
      const jobKey = getJobKey(request);
      const controller = new AbortController();
      controllerByJobKey.get(jobKey)?.abort();
      controllerByJobKey.set(jobKey, controller);
      return dispatch(runJob(request, controller.signal));
    },
  });
  startListening({
    actionCreator: exportDismissed,
    effect: ({payload: jobKey}) => controllerByJobKey.get(jobKey)?.abort(),
  });
  // Aborting would remove a file that its recipient may still read. The next launch removes it.
  startListening({
    actionCreator: exportShared,
    effect({payload: jobKey}) {
      controllerByJobKey.delete(jobKey);
    },
  });
  return () => controllerByJobKey.forEach(controller => controller.abort());
}

/** Aborting `signal` stops the job, and removes its file also after it has ended. */
function runJob(
  request: ExportRequest,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const jobKey = getJobKey(request);

    function dispatchUnlessAborted(action: UnknownAction): void {
      if (!signal.aborted) {
        dispatch(action);
      }
    }

    const job = await dispatch(
      attemptExport(request, {
        signal,
        reportProgress(stage, fraction) {
          const percentage =
            fraction === undefined ? null : Math.floor(fraction * 100);
          dispatchUnlessAborted(exportProgressed({jobKey, stage, percentage}));
        },
      }),
    );
    dispatchUnlessAborted(exportEnded({jobKey, job}));
    if (job.status === 'ready') {
      dispatch(removeFileOnAbort(job.result.uri, signal));
    }
  };
}

function attemptExport(
  request: ExportRequest,
  controls: JobControls,
): AppThunk<Promise<ExportJob>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const output = await dispatch(
        request.kind === 'archive'
          ? createArchive(request.boatId, controls)
          : createServiceHistory(request.boatId, request.options, controls),
      );
      const sizeBytes =
        (await services.fileStorage.getSizeBytes(output.uri)) ?? 0;
      const createdAt = toIsoDateTime(services.clock.getNow());
      return {status: 'ready', result: {...output, sizeBytes, createdAt}};
    } catch (error) {
      if (error instanceof FileError && error.code === 'diskFull') {
        return {status: 'failed', failure: 'diskFull'};
      }
      if (!controls.signal.aborted) {
        services.crashReports.recordError(error, `export.${request.kind}`);
      }
      return {status: 'failed', failure: 'unexpected'};
    }
  };
}

function removeFileOnAbort(uri: string, signal: AbortSignal): AppThunk {
  return (_dispatch, _getState, {services: {crashReports, fileStorage}}) => {
    function removeFile(): void {
      fileStorage
        .removeFile(uri)
        .catch(error => crashReports.recordError(error, 'export.cleanup'));
    }

    if (signal.aborted) {
      removeFile();
    } else {
      signal.addEventListener('abort', removeFile);
    }
  };
}

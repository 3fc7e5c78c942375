import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  getJobKey,
  type ExportJob,
  type ExportProgress,
  type ExportRequest,
} from '../../models/data-export/export-job';

/** Jobs by their key. Not persisted, because a launch clears their temporary files. */
type ExportJobsState = Record<string, ExportJob>;

const initialState: ExportJobsState = {};

/** The payload is the job's key. */
export const exportShared = createAction<string>('exportJobs/exportShared');

export const exportJobsSlice = createSlice({
  name: 'exportJobs',
  initialState,
  reducers: {
    exportRequested(state, {payload: request}: PayloadAction<ExportRequest>) {
      state[getJobKey(request)] = {
        status: 'running',
        stage: 'preparing',
        percentage: null,
      };
    },
    exportProgressed(
      state,
      {payload}: PayloadAction<{jobKey: string} & ExportProgress>,
    ) {
      const job = state[payload.jobKey];
      if (job?.status === 'running') {
        job.stage = payload.stage;
        job.percentage = payload.percentage;
      }
    },
    exportEnded(
      state,
      {payload}: PayloadAction<{jobKey: string; job: ExportJob}>,
    ) {
      state[payload.jobKey] = payload.job;
    },
    /** Cancels a running job, or discards the outcome of an ended one. */
    exportDismissed(state, {payload: jobKey}: PayloadAction<string>) {
      delete state[jobKey];
    },
  },
  selectors: {
    selectExportJob: (state, jobKey: string) => state[jobKey],
  },
});

export const {exportDismissed, exportEnded, exportProgressed, exportRequested} =
  exportJobsSlice.actions;
export const {selectExportJob} = exportJobsSlice.selectors;

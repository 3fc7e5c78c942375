import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getJobKey,
  type ExportJob,
  type ExportRequest,
} from '../../models/data-export/export-job';
import {
  exportDismissed,
  exportRequested,
  exportShared,
  selectExportJob,
} from '../../store/data-export/export-jobs-slice';
import type {AppStore} from '../../store/store-types';
import {useAppSelector, useAppStore} from '../common/app-hooks';
import {showToast} from '../common/Toast';

interface ExportJobActions {
  job: ExportJob | undefined;
  startJob: () => void;
  /** Cancels the job, or discards its result. */
  dismissJob: () => void;
  /** Keeps the result's file after the job is dismissed. */
  markShared: () => void;
}

/** A running job continues after its screen closes, and its outcome waits for the screen's next visit. */
export function useExportJob(request: ExportRequest): ExportJobActions {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const route = useRoute();
  const jobKey = getJobKey(request);
  const job = useAppSelector(state => selectExportJob(state, jobKey));

  useEffect(() => () => dismissEndedJob(store, jobKey), [store, jobKey]);

  async function startJob(): Promise<void> {
    store.dispatch(exportRequested(request));
    const endedJob = await waitForJobEnd(store, jobKey);
    const isScreenOpen =
      navigation.getState()?.routes.at(-1)?.name === route.name;
    if (isScreenOpen) {
      return;
    }
    if (endedJob?.status === 'ready') {
      showToast(
        'info',
        t(`dataExport.${request.kind}.readyTitle`),
        t('dataExport.readyHint'),
      );
    } else if (endedJob?.status === 'failed') {
      showToast('error', t(`dataExport.failures.${endedJob.failure}`));
    }
  }

  return {
    job,
    startJob,
    dismissJob: () => store.dispatch(exportDismissed(jobKey)),
    markShared: () => store.dispatch(exportShared(jobKey)),
  };
}

function dismissEndedJob(store: AppStore, jobKey: string): void {
  if (selectExportJob(store.getState(), jobKey)?.status !== 'running') {
    store.dispatch(exportDismissed(jobKey));
  }
}

/** Resolves with undefined when the job is cancelled. */
function waitForJobEnd(
  store: AppStore,
  jobKey: string,
): Promise<ExportJob | undefined> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      const job = selectExportJob(store.getState(), jobKey);
      if (job?.status !== 'running') {
        unsubscribe();
        resolve(job);
      }
    });
  });
}

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isBlockedState} from '../../models/sync/backup-status';
import {retryFailedUploads} from '../../store/files/upload-queue';
import {
  selectIsSyncing,
  syncRequested,
} from '../../store/sync/sync-activity-slice';
import {selectBackupState} from '../../store/sync/sync-selectors';
import {useAppDispatch, useAppSelector, useAppStore} from '../common/app-hooks';
import {showToast} from '../common/Toast';

interface ManualSync {
  /** False during a sync that the user did not start here. */
  isSyncing: boolean;
  startSync(): void;
}

/** Syncs at the user's request, and says why when that fails. */
export function useManualSync(): ManualSync {
  const {t} = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [isRequested, setIsRequested] = useState(false);
  const hasEnded = useAppSelector(
    state => isRequested && !selectIsSyncing(state),
  );

  useEffect(() => {
    if (hasEnded) {
      setIsRequested(false);
      const backupState = selectBackupState(store.getState());
      if (isBlockedState(backupState)) {
        showToast('info', t(`sync.blocked.${backupState}`));
      }
    }
  }, [hasEnded, store, t]);

  function startSync(): void {
    dispatch(syncRequested());
    dispatch(retryFailedUploads());
    setIsRequested(true);
  }

  return {isSyncing: isRequested, startSync};
}

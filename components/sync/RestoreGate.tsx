import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isBlockedState,
  type BlockedState,
} from '../../models/sync/backup-status';
import {selectPullProgress} from '../../store/sync/sync-activity-slice';
import {selectBackupState} from '../../store/sync/sync-selectors';
import {
  restoreScreenDismissed,
  selectShowsRestoreScreen,
} from '../../store/sync/sync-slice';
import {
  useAppDispatch,
  useAppSelector,
  useSessionManager,
} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ProgressBar} from '../common/ProgressBar';
import {BrandScreen} from '../common/screen/BrandScreen';
import {useManualSync} from './use-manual-sync';

/** Holds `children` back until the first pull ends or the user moves on. */
export function RestoreGate({children}: {children: ReactNode}): ReactNode {
  return useAppSelector(selectShowsRestoreScreen) ? (
    <RestoreScreen />
  ) : (
    children
  );
}

function RestoreScreen(): ReactElement {
  const backupState = useAppSelector(selectBackupState);
  const progress = useAppSelector(selectPullProgress);
  if (progress !== null) {
    return <RestoreProgressScreen progress={progress} />;
  }
  if (isBlockedState(backupState)) {
    return <RestoreFailureScreen cause={backupState} />;
  }
  // Until the first page arrives, the account may have nothing to restore.
  return <BrandScreen isLoading />;
}

function RestoreProgressScreen({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <BrandScreen
      title={t('sync.restore.title')}
      message={t('sync.restore.message')}>
      <AppText variant="display" color="onBrand" isCentered isTabular>
        {t('sync.restore.percentage', {percentage: Math.floor(progress * 100)})}
      </AppText>
      <ProgressBar
        fraction={progress}
        color="brandHighlight"
        trackColor="brandOverlay"
        accessibilityLabel={t('sync.restore.progressLabel')}
      />
      <Button
        variant="brandText"
        label={t('sync.restore.continueInBackground')}
        onPress={() => dispatch(restoreScreenDismissed())}
      />
    </BrandScreen>
  );
}

function RestoreFailureScreen({cause}: {cause: BlockedState}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sessionManager = useSessionManager();
  const {isSyncing, startSync} = useManualSync();
  return (
    <BrandScreen
      title={t('sync.restore.failedTitle')}
      message={t(`sync.restore.failures.${cause}`)}>
      {cause === 'signedOut' ? (
        <Button
          variant="brandPrimary"
          label={t('sync.signIn')}
          onPress={() => sessionManager.setSignInRequired(true)}
        />
      ) : (
        <Button
          variant="brandPrimary"
          label={t('common.tryAgain')}
          isBusy={isSyncing}
          onPress={startSync}
        />
      )}
      <Button
        variant="brandTonal"
        label={t('sync.restore.continueWithLocalData')}
        onPress={() => dispatch(restoreScreenDismissed())}
      />
    </BrandScreen>
  );
}

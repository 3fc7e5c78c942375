import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '../common/app-hooks';
import {Button} from '../common/Button';
import {BrandScreen} from '../common/screen/BrandScreen';
import {showToast} from '../common/Toast';
import {useConfirmation} from '../common/use-confirmation';

export function StorageFailureScreen({
  canRestore,
}: {
  canRestore: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const confirmAction = useConfirmation();

  async function restoreFromBackup(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recovery.restore.title'),
      message: t('recovery.restore.message'),
      confirmLabel: t('recovery.restore.confirm'),
    });
    if (isConfirmed) {
      await sessionManager
        .restoreFromBackup()
        .catch(() => showToast('error', t('recovery.restore.failed')));
    }
  }

  return (
    <BrandScreen
      title={t('recovery.unreadable.title')}
      message={t('recovery.unreadable.message')}>
      <Button
        variant="brandPrimary"
        label={t('common.tryAgain')}
        onPress={() => sessionManager.openSession()}
      />
      {canRestore && (
        <Button
          variant="brandTonal"
          label={t('recovery.restore.action')}
          onPress={restoreFromBackup}
        />
      )}
    </BrandScreen>
  );
}

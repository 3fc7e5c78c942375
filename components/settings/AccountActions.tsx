import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConnectionError} from '../../services/api-errors';
import {selectIsAuthorized} from '../../store/device/device-slice';
import {selectHasUnsyncedData} from '../../store/sync/sync-selectors';
import {useAppSelector, useSessionManager} from '../common/app-hooks';
import {Button} from '../common/Button';
import {showToast} from '../common/Toast';
import {useConfirmation} from '../common/use-confirmation';

export function AccountActions({email}: {email: string}): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const confirmAction = useConfirmation();
  const isAuthorized = useAppSelector(selectIsAuthorized);
  const hasUnsyncedData = useAppSelector(selectHasUnsyncedData);
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: t(
        hasUnsyncedData
          ? 'settings.signOut.pendingMessage'
          : 'settings.signOut.message',
      ),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) {
      await sessionManager
        .signOut()
        .catch(() => showToast('error', t('settings.signOut.failed')));
    }
  }

  async function deleteAccount(): Promise<void> {
    if (!isAuthorized) {
      showToast('error', t('settings.deleteAccount.signInFirst'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message', {email}),
      confirmLabel: t('settings.deleteAccount.action'),
    });
    if (!isConfirmed) {
      return;
    }

    setIsDeleting(true);
    try {
      await sessionManager.deleteAccount();
    } catch (error) {
      setIsDeleting(false);
      showToast(
        'error',
        t(
          error instanceof ConnectionError
            ? 'settings.deleteAccount.unreachable'
            : 'settings.deleteAccount.failed',
        ),
      );
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={signOut}
      />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('settings.deleteAccount.action')}
        isBusy={isDeleting}
        onPress={deleteAccount}
      />
    </>
  );
}

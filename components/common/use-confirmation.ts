import {useTranslation} from 'react-i18next';
import {useServices} from './app-hooks';

interface Confirmation {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves with the answer. */
export function useConfirmation(): (
  confirmation: Confirmation,
) => Promise<boolean> {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  return async ({
    title,
    message,
    confirmLabel = t('common.delete'),
    cancelLabel = t('common.cancel'),
  }) => {
    const actionId = await dialogs.showAlert({
      title,
      message,
      cancelLabel,
      actions: [{id: 'confirm', label: confirmLabel, isDestructive: true}],
    });
    return actionId === 'confirm';
  };
}

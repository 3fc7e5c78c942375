import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../use-confirmation';

interface FormStatus {
  hasUnsavedEdits: boolean;
  /** The screen stays open during a write, to show its outcome. */
  isWriting: boolean;
}

/**
 * Asks before a screen with unsaved edits closes, also through Android's back
 * button. Returns the function that lets it close without asking.
 */
export function useDiscardGuard({
  hasUnsavedEdits,
  isWriting,
}: FormStatus): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isReleasedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
    });
  }

  usePreventRemove(hasUnsavedEdits || isWriting, async ({data}) => {
    if (isReleasedRef.current || (!isWriting && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isReleasedRef.current = true;
  };
}

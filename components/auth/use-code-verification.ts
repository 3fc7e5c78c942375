import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getDefaultAccountSettings} from '../../models/locale';
import type {ApiSchemas} from '../../models/records';
import {verifyLoginCode} from '../../services/auth-api';
import {useServices, useSessionManager} from '../common/app-hooks';
import {showToast} from '../common/Toast';
import {useConfirmation} from '../common/use-confirmation';

/** Returns the function that exchanges a code for a session and opens the account. */
export function useCodeVerification(
  email: string,
): (code: string) => Promise<void> {
  const {t} = useTranslation();
  const {httpClient, locale} = useServices();
  const sessionManager = useSessionManager();
  const confirmAction = useConfirmation();
  // A code works once, so a retry after a storage failure reuses its session.
  const sessionRef = useRef<ApiSchemas['Session']>(null);

  function confirmErase(): Promise<boolean> {
    return confirmAction({
      title: t('auth.earlierRecords.title'),
      message: t('auth.earlierRecords.message'),
      confirmLabel: t('auth.earlierRecords.erase'),
      cancelLabel: t('auth.earlierRecords.keep'),
    });
  }

  return async code => {
    sessionRef.current ??= await verifyLoginCode(httpClient, {
      email,
      code,
      defaultSettings: getDefaultAccountSettings(locale),
    });
    const session = sessionRef.current;
    const shouldErase =
      sessionManager.hasRecordsOfEarlierUser(session.user) &&
      (await confirmErase());
    const previousState = sessionManager.getState();
    try {
      await sessionManager.signIn(session, shouldErase ? 'erase' : 'keep');
    } catch (error) {
      // Reopening the previous account unmounts this step and its inline error.
      const wasAccountReopened =
        previousState.status === 'open' &&
        sessionManager.getState() !== previousState;
      if (wasAccountReopened) {
        showToast('error', t('auth.errors.storage'));
      }
      throw error;
    }
  };
}

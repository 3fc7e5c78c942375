import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard} from 'react-native';
import {useSessionManager} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {BrandScreen} from '../common/screen/BrandScreen';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

interface SignInFlowProps {
  /** The address of the open account whose token the server refused. */
  expiredEmail?: string;
  wasAccountDeleted?: boolean;
}

export function SignInFlow({
  expiredEmail,
  wasAccountDeleted,
}: SignInFlowProps): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const canContinueOffline = expiredEmail !== undefined;

  // After a 401, the keyboard would keep typing into the covered form.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (isCodeSent) {
          setIsCodeSent(false);
        } else if (canContinueOffline) {
          sessionManager.setSignInRequired(false);
        }
        return isCodeSent || canContinueOffline;
      },
    );
    return () => subscription.remove();
  }, [canContinueOffline, isCodeSent, sessionManager]);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function getIntroduction(): {title?: string; message: string} {
    if (canContinueOffline) {
      return {
        title: t('auth.expired.title'),
        message: t('auth.expired.message'),
      };
    }
    return wasAccountDeleted
      ? {title: t('auth.deleted.title'), message: t('auth.deleted.message')}
      : {message: t('auth.tagline')};
  }

  if (isCodeSent) {
    return (
      <BrandScreen>
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      </BrandScreen>
    );
  }

  return (
    <BrandScreen {...getIntroduction()}>
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      {canContinueOffline ? (
        <Button
          variant="brandTonal"
          label={t('auth.expired.continueOffline')}
          onPress={() => sessionManager.setSignInRequired(false)}
        />
      ) : (
        <AppText variant="caption" color="onBrandMuted" isCentered>
          {t('auth.email.explanation')}
        </AppText>
      )}
    </BrandScreen>
  );
}

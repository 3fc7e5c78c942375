import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {requestLoginCode} from '../../services/auth-api';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {useServices} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {showToast} from '../common/Toast';
import {CodeInput} from './CodeInput';
import {SignInError} from './SignInError';
import {useCodeVerification} from './use-code-verification';
import {useCountdown} from './use-countdown';
import {useSignInRequest} from './use-sign-in-request';

const RESEND_DELAY_SECONDS = 45;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({email, onChangeEmail}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {httpClient, locale} = useServices();
  const verifyCode = useCodeVerification(email);
  const {isPending, failure, runRequest} = useSignInRequest();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);
  const [inputKey, setInputKey] = useState(0);
  const lastCodeRef = useRef<string | null>(null);

  function clearInput(): void {
    setInputKey(key => key + 1);
  }

  async function submitCode(code: string): Promise<void> {
    lastCodeRef.current = code;
    if ((await runRequest(() => verifyCode(code))) === 'invalidCode') {
      clearInput();
    }
  }

  async function resendCode(): Promise<void> {
    lastCodeRef.current = null;
    await runRequest(async () => {
      await requestLoginCode(httpClient, {email, language: locale.language});
      clearInput();
      restartCountdown();
      showToast('success', t('auth.code.resent'));
    });
  }

  function retryRequest(): Promise<void> {
    return lastCodeRef.current === null
      ? resendCode()
      : submitCode(lastCodeRef.current);
  }

  function renderResend(): ReactElement {
    if (isPending) {
      return (
        <ActivityIndicator
          color={colors.onBrand}
          aria-label={t('common.loading')}
        />
      );
    }
    if (remainingSeconds === 0) {
      return (
        <Button
          variant="brandTonal"
          size="small"
          label={t('auth.code.resend')}
          onPress={resendCode}
        />
      );
    }
    return (
      <AppText color="onBrandMuted" isCentered isTabular>
        {t('auth.code.resendCountdown', {
          time: `0:${String(remainingSeconds).padStart(2, '0')}`,
        })}
      </AppText>
    );
  }

  return (
    <>
      <View accessible>
        <AppText color="onBrandMuted" isCentered>
          {t('auth.code.prompt')}
        </AppText>
        <AppText variant="title" color="onBrand" isCentered>
          {email}
        </AppText>
      </View>
      <CodeInput key={inputKey} onComplete={submitCode} />
      {failure && <SignInError failure={failure} />}
      {(failure === 'unreachable' || failure === 'storage') && (
        <Button
          variant="brandPrimary"
          label={t('common.tryAgain')}
          onPress={retryRequest}
        />
      )}
      <View>
        <View style={styles.resend}>{renderResend()}</View>
        <Button
          variant="brandText"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  resend: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

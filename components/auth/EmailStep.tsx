import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {parseEmail} from '../../models/account';
import {requestLoginCode} from '../../services/auth-api';
import {LIGHT_COLORS} from '../../styles/colors';
import {CARD_PADDING, RADIUS, SPACING, TYPOGRAPHY} from '../../styles/metrics';
import {useServices} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {SignInError} from './SignInError';
import {useSignInRequest} from './use-sign-in-request';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation();
  const {httpClient, locale} = useServices();
  const {isPending, failure, setFailure, runRequest} = useSignInRequest();
  const [emailText, setEmailText] = useState(initialEmail);

  function sendCode(): void {
    const email = parseEmail(emailText);
    if (email === null) {
      setFailure('invalidEmail');
      return;
    }
    runRequest(async () => {
      await requestLoginCode(httpClient, {email, language: locale.language});
      onCodeSent(email);
    });
  }

  return (
    <>
      <View style={styles.field}>
        <AppText variant="label" color="onBrand" aria-hidden>
          {t('auth.email.label')}
        </AppText>
        <TextInput
          aria-label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          placeholderTextColor={LIGHT_COLORS.textMuted}
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={sendCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          style={styles.input}
        />
        {failure && <SignInError failure={failure} />}
      </View>
      <Button
        variant="brandPrimary"
        label={t(
          failure === 'unreachable' ? 'common.tryAgain' : 'auth.email.submit',
        )}
        isBusy={isPending}
        onPress={sendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm, marginTop: SPACING.sm},
  // The field is white on the brand colour in both colour schemes.
  input: {
    minHeight: 50,
    borderRadius: RADIUS.button,
    paddingHorizontal: CARD_PADDING,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: LIGHT_COLORS.text,
    backgroundColor: LIGHT_COLORS.surface,
  },
});

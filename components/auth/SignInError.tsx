import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../common/Banner';
import type {SignInFailure} from './sign-in-failure';

export function SignInError({failure}: {failure: SignInFailure}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="error"
      icon={failure === 'unreachable' ? WifiOff : CircleAlert}
      message={t(`auth.errors.${failure}`)}
    />
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsAuthorized} from '../../store/device/device-slice';
import {useAppSelector, useSessionManager} from '../common/app-hooks';
import {Banner} from '../common/Banner';

/** Leads back to Sign-in while the user continues offline. */
export function SignedOutBanner(): ReactElement | null {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const isAuthorized = useAppSelector(selectIsAuthorized);
  if (isAuthorized) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={t('auth.expired.banner')}
      action={{
        label: t('auth.expired.signIn'),
        onPress: () => sessionManager.setSignInRequired(true),
      }}
    />
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectShowsPermissionBanner} from '../../store/notifications/alert-selectors';
import {openPermissionSettings} from '../../store/notifications/permission-thunks';
import {useAppDispatch, useAppSelector} from '../common/app-hooks';
import {Banner} from '../common/Banner';

/** Links to the system settings while they block alerts. Otherwise it renders nothing. */
export function PermissionBanner({
  shape,
}: {
  shape?: 'strip' | 'card';
}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectShowsPermissionBanner)) {
    return null;
  }
  return (
    <Banner
      shape={shape}
      tone="warning"
      icon={BellOff}
      message={t('notifications.permission.message')}
      action={{
        label: t('notifications.permission.action'),
        onPress: () => dispatch(openPermissionSettings()),
      }}
    />
  );
}

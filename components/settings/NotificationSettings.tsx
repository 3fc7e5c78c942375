import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  alertSettingsEdited,
  selectAlertSettings,
} from '../../store/settings/settings-slice';
import {useAppDispatch, useAppSelector} from '../common/app-hooks';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {SwitchRow} from '../common/SwitchRow';
import {PermissionBanner} from '../notifications/PermissionBanner';

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const alerts = useAppSelector(selectAlertSettings);
  return (
    <>
      <GroupHeading>{t('settings.notifications.title')}</GroupHeading>
      <PermissionBanner />
      <Card>
        <SwitchRow
          label={t('settings.notifications.maintenance')}
          description={t('settings.notifications.maintenanceDescription')}
          isOn={alerts.maintenance}
          onChange={maintenance => dispatch(alertSettingsEdited({maintenance}))}
        />
        <SwitchRow
          label={t('settings.notifications.documents')}
          description={t('settings.notifications.documentsDescription')}
          isOn={alerts.documents}
          onChange={documents => dispatch(alertSettingsEdited({documents}))}
        />
      </Card>
    </>
  );
}

import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsAuthorized} from '../../store/device/device-slice';
import {
  useAppSelector,
  useServices,
  useSessionState,
} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {Row} from '../common/Row';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import {ScrollContent} from '../common/screen/ScrollContent';
import {IconTile} from '../common/Tiles';
import type {HomeStackRoutes} from '../home/routes';
import type {StackScreenProps} from '../routes';
import {BackupStatusRow} from '../sync/BackupStatusRow';
import {AccountActions} from './AccountActions';
import {NotificationSettings} from './NotificationSettings';
import {UnitSettings} from './UnitSettings';

export function SettingsScreen({
  navigation,
}: StackScreenProps<HomeStackRoutes, 'Settings'>): ReactElement | null {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  const session = useSessionState();
  const isAuthorized = useAppSelector(selectIsAuthorized);
  if (session.status !== 'open') {
    return null;
  }

  const {email} = session.account;
  return (
    <Screen title={t('settings.title')} headerLeft={<BackButton />}>
      <ScrollContent>
        <GroupHeading>{t('settings.account.title')}</GroupHeading>
        <Card>
          <Row
            leading={<IconTile icon={UserRound} />}
            title={email}
            subtitle={t(
              isAuthorized
                ? 'settings.account.signedIn'
                : 'settings.account.signedOut',
            )}
          />
          <BackupStatusRow />
        </Card>
        <NotificationSettings />
        <UnitSettings />
        <GroupHeading>{t('settings.data.title')}</GroupHeading>
        <Card>
          <Row
            leading={<IconTile icon={FileDown} />}
            title={t('settings.data.import')}
            subtitle={t('settings.data.importDescription')}
            hasChevron
            onPress={() => navigation.navigate('CsvImport', {})}
          />
          <Row
            leading={<IconTile icon={Share} />}
            title={t('settings.data.export')}
            subtitle={t('settings.data.exportDescription')}
            hasChevron
            onPress={() => navigation.navigate('DataExport', {})}
          />
        </Card>
        <AccountActions email={email} />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

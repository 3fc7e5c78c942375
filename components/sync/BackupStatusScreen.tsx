import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectIsAuthorized} from '../../store/device/device-slice';
import {selectRefusedItems} from '../../store/sync/sync-selectors';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {useAppSelector, useSessionManager} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {RecordList} from '../common/list/RecordList';
import {ActionBar} from '../common/screen/ActionBar';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import type {ModalScreenProps} from '../routes';
import {BackupFigures, BackupHeadline} from './BackupOverview';
import {RefusedItemRow} from './RefusedItemRow';
import {useManualSync} from './use-manual-sync';

export function BackupStatusScreen({
  navigation,
}: ModalScreenProps<'BackupStatus'>): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const isAuthorized = useAppSelector(selectIsAuthorized);
  const refusedItems = useAppSelector(selectRefusedItems);
  const {isSyncing, startSync} = useManualSync();
  return (
    <Screen
      title={t('sync.title')}
      headerLeft={
        <HeaderButton label={t('common.close')} onPress={navigation.goBack} />
      }>
      <RecordList
        items={refusedItems}
        getItemId={item => `${item.record.id}/${item.reason}`}
        getGroupTitle={() => t('sync.refused.heading')}
        renderRow={item => <RefusedItemRow item={item} />}
        header={
          <>
            <BackupHeadline />
            <BackupFigures />
          </>
        }
        emptyState={
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            style={styles.hint}>
            {t('sync.otherDevices')}
          </AppText>
        }
      />
      <ActionBar>
        {isAuthorized ? (
          <Button
            label={t('sync.backUpNow')}
            isBusy={isSyncing}
            onPress={startSync}
          />
        ) : (
          <Button
            label={t('sync.signIn')}
            onPress={() => sessionManager.setSignInRequired(true)}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.lg,
  },
});

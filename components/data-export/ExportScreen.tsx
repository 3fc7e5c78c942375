import {useNavigation} from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportJob} from '../../models/data-export/export-job';
import {Banner} from '../common/Banner';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {ExportProgressView} from './ExportProgressView';

interface ExportScreenProps {
  title: string;
  headerRight?: ReactNode;
  job: ExportJob | undefined;
  onCancel: () => void;
  /** Replaced by the progress while the job runs. */
  children: ReactNode;
}

/** The frame that both exports share, with their running and failed states. */
export function ExportScreen({
  job,
  onCancel,
  children,
  ...headerProps
}: ExportScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      {...headerProps}
      headerLeft={
        <HeaderButton label={t('common.close')} onPress={navigation.goBack} />
      }>
      {job?.status === 'failed' && (
        <Banner
          shape="strip"
          tone="error"
          icon={TriangleAlert}
          message={t(`dataExport.failures.${job.failure}`)}
        />
      )}
      {job?.status === 'running' ? (
        <ExportProgressView progress={job} onCancel={onCancel} />
      ) : (
        children
      )}
    </Screen>
  );
}

export function DeletedBoatState(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Sailboat}
      title={t('boats.missing.title')}
      message={t('boats.missing.message')}
    />
  );
}

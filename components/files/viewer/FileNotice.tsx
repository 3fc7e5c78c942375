import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {backoffsReset} from '../../../store/files/transfers-slice';
import {createThemedStyles} from '../../../styles/theme';
import {useAppDispatch} from '../../common/app-hooks';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';
import {ProgressBar} from '../../common/ProgressBar';
import {ScrollContent} from '../../common/screen/ScrollContent';
import {useDownloadStatus} from '../file-hooks';

const ICON_BY_REASON = {
  connection: CloudAlert,
  deleted: Trash,
  diskFull: CloudAlert,
  downloading: CloudDownload,
  notFound: CloudAlert,
  notUploaded: Smartphone,
  offline: CloudOff,
  signedOut: CloudOff,
  unreadable: FileX,
};

interface FileNoticeProps {
  reason: keyof typeof ICON_BY_REASON;
  children?: ReactNode;
}

/** Fills the viewer with the reason why it shows no file. */
export function FileNotice({reason, children}: FileNoticeProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollContent style={styles.notice} contentContainerStyle={styles.content}>
      <EmptyState
        icon={ICON_BY_REASON[reason]}
        title={t(`files.unavailable.${reason}.title`)}
        message={t(`files.unavailable.${reason}.message`)}>
        {children}
      </EmptyState>
    </ScrollContent>
  );
}

export function ProgressNotice({fraction}: {fraction: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <FileNotice reason="downloading">
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={t('files.unavailable.downloading.title')}
      />
    </FileNotice>
  );
}

export function DownloadNotice({fileId}: {fileId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useDownloadStatus(fileId);
  switch (status.state) {
    case 'downloading':
      return <ProgressNotice fraction={status.fraction} />;
    case 'failed':
      return (
        <FileNotice reason={status.failure}>
          <Button
            label={t('common.tryAgain')}
            onPress={() => dispatch(backoffsReset([fileId]))}
          />
        </FileNotice>
      );
    default:
      return <FileNotice reason={status.state} />;
  }
}

const useStyles = createThemedStyles(colors => ({
  notice: {backgroundColor: colors.background},
  // The padding clears the page indicator.
  content: {flexGrow: 1, justifyContent: 'center', paddingBottom: 72},
}));

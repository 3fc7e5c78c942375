import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  canRetryUpload,
  type UploadStatus,
} from '../../models/files/transfer-status';
import {retryUploads} from '../../store/files/upload-queue';
import type {ColorName} from '../../styles/colors';
import {useAppDispatch} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {ProgressBar} from '../common/ProgressBar';
import {useUploadStatus} from './file-hooks';

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export function StatusLine({
  icon,
  text,
  color = 'textMuted',
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="caption" color={color} style={styles.content}>
        {text}
      </AppText>
    </View>
  );
}

/** A progress bar, or why a file is not backed up. Renders nothing once it is. */
export function UploadStatusLine({
  status,
}: {
  status: UploadStatus;
}): ReactElement | null {
  const {t} = useTranslation();
  switch (status.state) {
    case 'done':
      return null;
    case 'queued':
      return <StatusLine icon={CloudUpload} text={t('files.upload.queued')} />;
    case 'failed':
      return (
        <StatusLine
          icon={CloudOff}
          color="error"
          text={t(`files.uploadFailures.${status.failure}`)}
        />
      );
    case 'uploading':
      return (
        <View style={styles.line}>
          <View style={styles.content}>
            <ProgressBar
              fraction={status.fraction}
              accessibilityLabel={t('files.upload.uploading')}
            />
          </View>
          <AppText variant="caption" color="textMuted" isTabular>
            {t('files.percentage', {value: Math.round(status.fraction * 100)})}
          </AppText>
        </View>
      );
  }
}

interface RetryUploadButtonProps {
  files: readonly {id: string}[];
  /** Names the files for screen readers. */
  name: string;
}

/** Renders nothing unless one of `files` has failed and can still be uploaded. */
export function RetryUploadButton({
  files,
  name,
}: RetryUploadButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useUploadStatus(files);
  return canRetryUpload(status) ? (
    <IconButton
      icon={RotateCw}
      size={20}
      label={t('files.upload.retry', {name})}
      onPress={() => dispatch(retryUploads(files.map(({id}) => id)))}
    />
  ) : null;
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  content: {flex: 1},
});

import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  CARD_PADDING,
  CONTENT_COLUMN,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../styles/metrics';
import {useUploadStatus} from './file-hooks';
import {RetryUploadButton, UploadStatusLine} from './UploadStatusLine';

interface UploadStripProps {
  files: readonly {id: string}[];
  /** Names the files for screen readers. */
  name: string;
  style?: StyleProp<ViewStyle>;
}

/** The upload status of several files, with a retry button. Renders nothing once all are backed up. */
export function UploadStrip({
  files,
  name,
  style,
}: UploadStripProps): ReactElement | null {
  const status = useUploadStatus(files);
  if (status.state === 'done') {
    return null;
  }
  return (
    <View style={[styles.strip, style]}>
      <View style={styles.status}>
        <UploadStatusLine status={status} />
      </View>
      <RetryUploadButton files={files} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
  },
  status: {flex: 1, paddingVertical: SPACING.sm},
});

import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {isPdf, type ViewableFile} from '../../../models/files/file-record';
import type {Size} from '../../../models/files/zoom';
import {useServices} from '../../common/app-hooks';
import {useFileUri} from '../file-hooks';
import {DownloadNotice} from './FileNotice';
import {UnreadableNotice} from './UnreadableNotice';
import {ZoomableView} from './ZoomableView';

interface FilePageProps {
  file: ViewableFile;
  /** Describes an image to screen readers. */
  label: string;
  frame: Size;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
  onPdfPageChange: (pageNumber: number, pageCount: number) => void;
}

export function FilePage(props: FilePageProps): ReactElement {
  const uri = useFileUri(props.file.id);
  return uri === null ? (
    <DownloadNotice fileId={props.file.id} />
  ) : (
    <LocalFilePage {...props} uri={uri} />
  );
}

function LocalFilePage({
  file,
  uri,
  label,
  onPdfPageChange,
  ...zoomProps
}: FilePageProps & {uri: string}): ReactElement {
  const {views} = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return (
      <UnreadableNotice
        fileId={file.id}
        onReplaced={() => setIsUnreadable(false)}
      />
    );
  }
  if (isPdf(file)) {
    return (
      <views.PdfView
        uri={uri}
        onPageChange={onPdfPageChange}
        onError={() => setIsUnreadable(true)}
        style={styles.content}
      />
    );
  }
  return (
    <ZoomableView {...zoomProps}>
      <views.ImageView
        uri={uri}
        contentFit="contain"
        isZoomable
        accessibilityLabel={label}
        onError={() => setIsUnreadable(true)}
        style={styles.content}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, backgroundColor: 'transparent'},
});

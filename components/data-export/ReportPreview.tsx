import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OmittedFile} from '../../models/data-export/export-job';
import {useServices} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {ScrollContent} from '../common/screen/ScrollContent';
import {Sheet} from '../common/Sheet';
import {StatusCard} from '../common/StatusCard';
import {useAnnouncement} from '../common/use-announcement';
import {OmittedFileList} from './OmittedFileList';
import {ShareBar, type ExportResultProps} from './ShareBar';

export function ReportPreview({
  result,
  onShare,
}: ExportResultProps): ReactElement {
  const {t} = useTranslation();
  const {views} = useServices();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const title = t('dataExport.serviceHistory.readyTitle');
  useAnnouncement(title);
  return (
    <>
      {result.omittedFiles.length > 0 && (
        <OmissionsBanner files={result.omittedFiles} />
      )}
      {hasPreviewFailed ? (
        <ScrollContent>
          <StatusCard
            icon={FileText}
            title={title}
            message={t('dataExport.serviceHistory.noPreview')}
          />
        </ScrollContent>
      ) : (
        <views.PdfView
          uri={result.uri}
          onError={() => setHasPreviewFailed(true)}
          style={styles.pages}
        />
      )}
      <ShareBar
        label={t('dataExport.serviceHistory.share')}
        result={result}
        onShare={onShare}
      />
    </>
  );
}

function OmissionsBanner({files}: {files: OmittedFile[]}): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        shape="strip"
        tone="warning"
        icon={Info}
        message={t('dataExport.serviceHistory.omitted', {count: files.length})}
        action={{
          label: t('dataExport.serviceHistory.showOmitted'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <Sheet
          title={t('dataExport.serviceHistory.omittedTitle')}
          onClose={() => setIsSheetOpen(false)}>
          <OmittedFileList files={files} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1, backgroundColor: 'transparent'},
});

import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportResult} from '../../models/data-export/export-job';
import {useFormatters} from '../common/app-hooks';
import {Button} from '../common/Button';
import {GroupHeading} from '../common/Headings';
import {joinDetails} from '../common/join-details';
import {Row} from '../common/Row';
import {ScrollContent} from '../common/screen/ScrollContent';
import {StatusCard} from '../common/StatusCard';
import {IconTile} from '../common/Tiles';
import {useAnnouncement} from '../common/use-announcement';
import {formatFileSize} from '../files/format-file-size';
import {OmittedFileList} from './OmittedFileList';
import {ShareBar, type ExportResultProps} from './ShareBar';

interface IncompleteArchiveProps {
  result: ExportResult;
  onRetry: () => void;
}

export function ArchiveResult({
  result,
  onRetry,
  onShare,
}: ExportResultProps & IncompleteArchiveProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {result.omittedFiles.length > 0 ? (
        <IncompleteArchive result={result} onRetry={onRetry} />
      ) : (
        <CompleteArchive result={result} />
      )}
      <ShareBar
        label={t('dataExport.archive.share')}
        result={result}
        onShare={onShare}
      />
    </>
  );
}

function CompleteArchive({result}: {result: ExportResult}): ReactElement {
  const {t} = useTranslation();
  const title = t('dataExport.archive.readyTitle');
  useAnnouncement(title);
  return (
    <ScrollContent tabIndex={0}>
      <StatusCard
        icon={CircleCheck}
        tone="success"
        title={title}
        message={t('dataExport.archive.readyMessage')}>
        <ArchiveRow result={result} />
      </StatusCard>
    </ScrollContent>
  );
}

function IncompleteArchive({
  result,
  onRetry,
}: IncompleteArchiveProps): ReactElement {
  const {t} = useTranslation();
  const title = t('dataExport.archive.incompleteTitle', {
    count: result.omittedFiles.length,
  });
  useAnnouncement(title);
  return (
    <OmittedFileList
      files={result.omittedFiles}
      header={
        <>
          <StatusCard
            icon={TriangleAlert}
            tone="warning"
            title={title}
            message={t('dataExport.archive.incompleteMessage')}>
            <ArchiveRow result={result} />
          </StatusCard>
          <Button
            variant="tonal"
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
          <GroupHeading>{t('dataExport.fileNames.missingFiles')}</GroupHeading>
        </>
      }
    />
  );
}

function ArchiveRow({result}: {result: ExportResult}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <Row
      leading={<IconTile icon={FileArchive} />}
      title={result.fileName}
      subtitle={joinDetails(
        formatFileSize(result.sizeBytes, t),
        formatDateTime(result.createdAt),
      )}
    />
  );
}

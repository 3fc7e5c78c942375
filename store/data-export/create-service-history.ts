import type {
  ExportOutput,
  OmittedFile,
  ReportOptions,
} from '../../models/data-export/export-job';
import {getPaperSize} from '../../models/data-export/service-history/paper-size';
import {renderReport} from '../../models/data-export/service-history/render-report';
import {
  COVER_EDGE_PX,
  listEmbeddableFiles,
} from '../../models/data-export/service-history/report';
import {buildFileName} from '../../models/files/file-name';
import {selectCoverPhoto} from '../photos/photo-selectors';
import type {AppThunk} from '../store-types';
import {downloadMissingFiles} from './export-files';
import {throwIfAborted, type JobControls} from './job-controls';
import {buildReceiptAppendix, encodeImage} from './report-images';
import {selectReportRecords} from './report-selectors';

export function createServiceHistory(
  boatId: string,
  options: ReportOptions,
  controls: JobControls,
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, getState, {services, formatters, t}) => {
    const {language, countryCode} = services.locale;
    const records = selectReportRecords(getState(), boatId);
    const coverPhoto = selectCoverPhoto(getState(), boatId);
    const receipts = options.includesReceipts ? records.receipts : [];
    const files = [coverPhoto ?? [], listEmbeddableFiles(receipts)].flat();
    await dispatch(downloadMissingFiles(files, controls));

    const cover =
      coverPhoto && (await dispatch(encodeImage(coverPhoto.id, COVER_EDGE_PX)));
    const appendix = await dispatch(buildReceiptAppendix(receipts, controls));
    throwIfAborted(controls.signal);

    controls.reportProgress('printing');
    const html = renderReport({
      ...records,
      ...appendix,
      coverDataUri: cover && 'uri' in cover ? cover.uri : null,
      options,
      language,
      formatters,
      t,
    });
    const uri = await services.printing.printToPdf(
      html,
      getPaperSize(countryCode),
    );

    const omittedFiles: OmittedFile[] = appendix.omittedReceipts.map(
      ({service, reason}) => ({
        name: t('dataExport.serviceHistory.receiptName', {
          title: service.title,
        }),
        detail: formatters.formatDate(service.date),
        reason,
      }),
    );
    if (cover && 'reason' in cover) {
      const name = t('dataExport.serviceHistory.coverPhoto');
      omittedFiles.unshift({name, reason: cover.reason});
    }
    const title = t('dataExport.fileNames.serviceHistory', {
      name: records.boat.name,
      date: records.today,
    });
    return {
      uri,
      fileName: buildFileName(title, 'pdf'),
      mime: 'application/pdf',
      omittedFiles,
    };
  };
}

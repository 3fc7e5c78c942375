import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportOptions} from '../../models/data-export/export-job';
import {HeaderButton} from '../common/screen/ScreenHeader';
import type {ModalScreenProps} from '../routes';
import {ExportScreen} from './ExportScreen';
import {ReportPreview} from './ReportPreview';
import {ReportSetup} from './ReportSetup';
import {useExportJob} from './use-export-job';

// The reader is often a buyer, so prices appear only on request.
const DEFAULT_OPTIONS: ReportOptions = {
  includesNotes: true,
  includesCosts: false,
  includesReceipts: false,
};

export function ServiceHistoryExportScreen({
  route,
}: ModalScreenProps<'ServiceHistoryExport'>): ReactElement {
  const {boatId} = route.params;
  const {t} = useTranslation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const {job, startJob, dismissJob, markShared} = useExportJob({
    kind: 'serviceHistory',
    boatId,
    options,
  });
  const isReady = job?.status === 'ready';
  return (
    <ExportScreen
      title={t('dataExport.serviceHistory.title')}
      headerRight={
        isReady && (
          <HeaderButton
            label={t('dataExport.serviceHistory.change')}
            onPress={dismissJob}
          />
        )
      }
      job={job}
      onCancel={dismissJob}>
      {isReady ? (
        <ReportPreview result={job.result} onShare={markShared} />
      ) : (
        <ReportSetup
          boatId={boatId}
          options={options}
          onOptionsChange={setOptions}
          onStart={startJob}
        />
      )}
    </ExportScreen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBoats} from '../../store/records/boat-selection';
import {selectRecord} from '../../store/records/record-selectors';
import {useAppSelector} from '../common/app-hooks';
import {NoBoatState} from '../common/NoBoatState';
import {ScrollContent} from '../common/screen/ScrollContent';
import type {ModalScreenProps} from '../routes';
import {ArchiveContents} from './ArchiveContents';
import {ArchiveResult} from './ArchiveResult';
import {DeletedBoatState, ExportScreen} from './ExportScreen';
import {ExportSetup} from './ExportSetup';
import {useExportJob} from './use-export-job';

export function DataExportScreen({
  route,
}: ModalScreenProps<'DataExport'>): ReactElement {
  const {boatId = null} = route.params;
  const {t} = useTranslation();
  const {job, startJob, dismissJob, markShared} = useExportJob({
    kind: 'archive',
    boatId,
  });
  return (
    <ExportScreen
      title={t('dataExport.archive.title')}
      job={job}
      onCancel={dismissJob}>
      {job?.status === 'ready' ? (
        <ArchiveResult
          result={job.result}
          onRetry={startJob}
          onShare={markShared}
        />
      ) : (
        <ArchiveSetup boatId={boatId} onStart={startJob} />
      )}
    </ExportScreen>
  );
}

interface ArchiveSetupProps {
  boatId: string | null;
  onStart: () => void;
}

function ArchiveSetup({boatId, onStart}: ArchiveSetupProps): ReactElement {
  const {t} = useTranslation();
  const isWholeAccount = boatId === null;
  const boat = useAppSelector(state =>
    isWholeAccount
      ? selectBoats(state)[0]
      : selectRecord(state, 'boat', boatId),
  );
  if (!boat) {
    return isWholeAccount ? (
      <ScrollContent>
        <NoBoatState message={t('dataExport.archive.noBoat')} />
      </ScrollContent>
    ) : (
      <DeletedBoatState />
    );
  }
  return (
    <ExportSetup
      boat={boat}
      title={isWholeAccount ? t('dataExport.archive.accountTitle') : boat.name}
      description={t('dataExport.archive.description')}
      hint={t('dataExport.archive.hint')}
      startLabel={t('dataExport.archive.create')}
      onStart={onStart}>
      <ArchiveContents boatId={boatId} />
    </ExportSetup>
  );
}

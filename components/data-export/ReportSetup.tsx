import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportOptions} from '../../models/data-export/export-job';
import {
  listImageFiles,
  MAX_RECEIPT_IMAGE_COUNT,
} from '../../models/data-export/service-history/report';
import {
  selectBoatReminderStatuses,
  selectBoatServices,
  selectServiceReceipts,
} from '../../store/data-export/report-selectors';
import {selectBoatEngines} from '../../store/engines/engine-selectors';
import {useAppSelector, useRecord} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {GroupHeading} from '../common/Headings';
import {SwitchRow} from '../common/SwitchRow';
import {CountRow} from './CountRow';
import {DeletedBoatState} from './ExportScreen';
import {ExportSetup} from './ExportSetup';

interface ReportSwitchesProps {
  boatId: string;
  options: ReportOptions;
  onOptionsChange: (options: ReportOptions) => void;
}

interface ReportSetupProps extends ReportSwitchesProps {
  onStart: () => void;
}

export function ReportSetup({
  onStart,
  ...switchesProps
}: ReportSetupProps): ReactElement {
  const {t} = useTranslation();
  const boat = useRecord('boat', switchesProps.boatId);
  if (!boat) {
    return <DeletedBoatState />;
  }
  return (
    <ExportSetup
      boat={boat}
      title={boat.name}
      description={t('dataExport.serviceHistory.description')}
      hint={t('dataExport.serviceHistory.hint')}
      startLabel={t('dataExport.serviceHistory.create')}
      onStart={onStart}>
      <ReportContents boatId={boat.id} />
      <ReportSwitches {...switchesProps} />
    </ExportSetup>
  );
}

function ReportContents({boatId}: {boatId: string}): ReactElement {
  const {t} = useTranslation();
  const engines = useAppSelector(state => selectBoatEngines(state, boatId));
  const services = useAppSelector(state => selectBoatServices(state, boatId));
  const statuses = useAppSelector(state =>
    selectBoatReminderStatuses(state, boatId),
  );
  return (
    <>
      {services.length === 0 && (
        <Banner
          icon={Info}
          message={t('dataExport.serviceHistory.noServices')}
        />
      )}
      <Card>
        <CountRow
          icon={Gauge}
          title={t('engines.title')}
          count={engines.length}
        />
        <CountRow
          icon={Wrench}
          title={t('dataExport.names.service')}
          count={services.length}
        />
        <CountRow
          icon={CalendarClock}
          title={t('dataExport.report.dueNext')}
          count={statuses.length}
        />
      </Card>
    </>
  );
}

function ReportSwitches({
  boatId,
  options,
  onOptionsChange,
}: ReportSwitchesProps): ReactElement {
  const {t} = useTranslation();
  const receipts = useAppSelector(state =>
    selectServiceReceipts(state, boatId),
  );
  const imageCount = listImageFiles(receipts).length;
  return (
    <>
      <GroupHeading>{t('dataExport.serviceHistory.options')}</GroupHeading>
      <Card>
        <SwitchRow
          label={t('dataExport.serviceHistory.notes')}
          description={t('dataExport.serviceHistory.notesHint')}
          isOn={options.includesNotes}
          onChange={includesNotes =>
            onOptionsChange({...options, includesNotes})
          }
        />
        <SwitchRow
          label={t('dataExport.serviceHistory.costs')}
          description={t('dataExport.serviceHistory.costsHint')}
          isOn={options.includesCosts}
          onChange={includesCosts =>
            onOptionsChange({...options, includesCosts})
          }
        />
        <SwitchRow
          label={t('dataExport.serviceHistory.receipts')}
          description={
            imageCount > 0
              ? t('dataExport.serviceHistory.receiptsHint', {count: imageCount})
              : t('dataExport.serviceHistory.noReceiptsHint')
          }
          isOn={options.includesReceipts}
          onChange={includesReceipts =>
            onOptionsChange({...options, includesReceipts})
          }
        />
      </Card>
      {options.includesReceipts && imageCount > MAX_RECEIPT_IMAGE_COUNT && (
        <Banner
          icon={Info}
          message={t('dataExport.serviceHistory.receiptLimit', {
            limit: MAX_RECEIPT_IMAGE_COUNT,
          })}
        />
      )}
    </>
  );
}

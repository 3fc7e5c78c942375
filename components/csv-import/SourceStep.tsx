import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CSV_RECORD_TYPES, type CsvRecordType} from '../../models/csv/columns';
import type {CsvFile} from '../../store/csv-import/pick-csv-file';
import {selectBoats} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {ScrollContent} from '../common/screen/ScrollContent';
import {IconTile} from '../common/Tiles';
import {ChipChoice, SheetChoice} from './ChoiceControls';
import type {ImportSetup} from './import-setup';
import {RECORD_TYPE_ICONS} from './record-type-icons';
import {StepScreen} from './StepScreen';
import {useCsvPicker} from './use-csv-picker';

interface SourceStepProps {
  setup: ImportSetup;
  boatId: string | undefined;
  onFilePicked: (file: CsvFile) => void;
  onBoatChange: (boatId: string) => void;
  onRecordTypeChange: (recordType: CsvRecordType) => void;
  onContinue: () => void;
}

export function SourceStep({
  setup: {file, recordType},
  boatId,
  onFilePicked,
  onBoatChange,
  onRecordTypeChange,
  onContinue,
}: SourceStepProps): ReactElement {
  const {t} = useTranslation();
  const picker = useCsvPicker(onFilePicked);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const boats = useAppSelector(selectBoats).filter(
    boat => boat.archivedAt === null || boat.id === boatId,
  );

  return (
    <StepScreen
      step="source"
      errorMessage={picker.errorMessage}
      action={
        <Button
          label={t('csvImport.continue')}
          onPress={boatId ? onContinue : () => setIsSubmitted(true)}
        />
      }>
      <ScrollContent>
        <Card>
          <Row
            leading={<IconTile icon={FileSpreadsheet} />}
            title={file.fileName ?? t('csvImport.source.unnamedFile')}
            subtitle={t('csvImport.source.rowCount', {
              count: file.table.rows.length,
            })}
          />
          <Button
            variant="text"
            label={t('csvImport.source.changeFile')}
            isBusy={picker.isRunning}
            onPress={picker.runAction}
          />
        </Card>
        <Card>
          <SheetChoice
            label={t('common.boat')}
            options={boats.map(boat => ({value: boat.id, label: boat.name}))}
            value={boatId ?? ''}
            error={
              isSubmitted && !boatId ? t('validation.boatRequired') : undefined
            }
            onChange={onBoatChange}
          />
          <ChipChoice
            label={t('csvImport.source.recordType')}
            hint={t(`csvImport.source.columnHints.${recordType}`)}
            options={CSV_RECORD_TYPES.map(type => ({
              value: type,
              label: t(`csvImport.recordTypes.${type}`),
              icon: RECORD_TYPE_ICONS[type],
            }))}
            value={recordType}
            onChange={onRecordTypeChange}
          />
        </Card>
      </ScrollContent>
    </StepScreen>
  );
}

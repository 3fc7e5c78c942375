import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CsvFile} from '../../store/csv-import/pick-csv-file';
import {selectBoats} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {NoBoatState} from '../common/NoBoatState';
import {ScrollContent} from '../common/screen/ScrollContent';
import {StepScreen} from './StepScreen';
import {useCsvPicker} from './use-csv-picker';

interface IntroStepProps {
  onFilePicked: (file: CsvFile) => void;
}

/** The first step, until a file is picked. */
export function IntroStep({onFilePicked}: IntroStepProps): ReactElement {
  const {t} = useTranslation();
  const hasBoats = useAppSelector(selectBoats).length > 0;
  const picker = useCsvPicker(onFilePicked);

  if (!hasBoats) {
    return (
      <StepScreen step="source">
        <ScrollContent>
          <NoBoatState message={t('csvImport.noBoat')} />
        </ScrollContent>
      </StepScreen>
    );
  }
  return (
    <StepScreen
      step="source"
      errorMessage={picker.errorMessage}
      action={
        <Button
          icon={FileUp}
          label={t('csvImport.source.chooseFile')}
          isBusy={picker.isRunning}
          onPress={picker.runAction}
        />
      }>
      <ScrollContent>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('csvImport.source.introTitle')}
          message={t('csvImport.source.introMessage')}>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('csvImport.source.compatibility')}
          </AppText>
        </EmptyState>
      </ScrollContent>
    </StepScreen>
  );
}

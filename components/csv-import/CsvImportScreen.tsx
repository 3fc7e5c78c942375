import {usePreventRemove} from '@react-navigation/native';
import {useState, useTransition, type ReactElement} from 'react';
import {suggestRecordType} from '../../models/csv-import/suggest-record-type';
import type {ImportOutcome} from '../../store/csv-import/import-thunks';
import type {CsvFile} from '../../store/csv-import/pick-csv-file';
import {selectDefaultBoatId} from '../../store/records/boat-selection';
import {useAppSelector, useRecord} from '../common/app-hooks';
import type {ModalScreenProps} from '../routes';
import {createImportSetup, type ImportSetup} from './import-setup';
import {IntroStep} from './IntroStep';
import {MappingStep} from './MappingStep';
import {PreviewStep} from './PreviewStep';
import {ResultStep} from './ResultStep';
import {SourceStep} from './SourceStep';
import type {ImportStep} from './StepIndicator';

export function CsvImportScreen({
  navigation,
  route,
}: ModalScreenProps<'CsvImport'>): ReactElement {
  const defaultBoatId = useAppSelector(selectDefaultBoatId);
  const [chosenBoatId, setChosenBoatId] = useState(route.params.boatId);
  const boat = useRecord('boat', chosenBoatId ?? defaultBoatId);
  const [step, setStep] = useState<ImportStep>('source');
  const [setup, setSetup] = useState<ImportSetup | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  // Rendering the preview parses the file, which takes seconds for a large one.
  const [isParsing, startParsing] = useTransition();

  // The header's and Android's back buttons go to the previous step.
  usePreventRemove(
    step !== 'source' && boat !== undefined && outcome === null,
    ({data: {action}}) => {
      if (action.type === 'GO_BACK') {
        setStep(step === 'preview' ? 'mapping' : 'source');
      } else {
        navigation.dispatch(action);
      }
    },
  );

  function openFile(file: CsvFile): void {
    setSetup(
      createImportSetup(file, suggestRecordType(file.table) ?? 'service'),
    );
  }

  function restartImport(): void {
    setStep('source');
    setSetup(null);
    setOutcome(null);
  }

  if (outcome) {
    return (
      <ResultStep
        outcome={outcome}
        onReturnToPreview={() => setOutcome(null)}
        onRestart={restartImport}
      />
    );
  }
  if (!setup) {
    return <IntroStep onFilePicked={openFile} />;
  }
  if (step === 'source' || !boat) {
    return (
      <SourceStep
        setup={setup}
        boatId={boat?.id}
        onFilePicked={openFile}
        onBoatChange={setChosenBoatId}
        onRecordTypeChange={recordType =>
          setSetup(createImportSetup(setup.file, recordType))
        }
        onContinue={() => setStep('mapping')}
      />
    );
  }
  if (step === 'mapping') {
    return (
      <MappingStep
        setup={setup}
        isBusy={isParsing}
        onMappingChange={mapping =>
          setSetup(createImportSetup(setup.file, setup.recordType, mapping))
        }
        onContinue={() => startParsing(() => setStep('preview'))}
      />
    );
  }
  return (
    <PreviewStep
      setup={setup}
      boatId={boat.id}
      isBusy={isParsing}
      onSetupChange={nextSetup => startParsing(() => setSetup(nextSetup))}
      onImported={setOutcome}
    />
  );
}

import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {needsEngineChoice} from '../../models/csv-import/plan/import-plan';
import type {ImportOutcome} from '../../store/csv-import/import-thunks';
import {Button} from '../common/Button';
import {FormatChoicesCard} from './FormatChoicesCard';
import type {ImportSetup} from './import-setup';
import {PreviewList} from './PreviewList';
import {PreviewSummary} from './PreviewSummary';
import {StepScreen} from './StepScreen';
import {TargetChoicesCard} from './TargetChoicesCard';
import {useImportConfirmation} from './use-import-confirmation';
import {useImportPreview} from './use-import-preview';

interface PreviewStepProps {
  setup: ImportSetup;
  boatId: string;
  isBusy: boolean;
  onSetupChange: (setup: ImportSetup) => void;
  onImported: (outcome: ImportOutcome) => void;
}

export function PreviewStep({
  setup,
  boatId,
  isBusy,
  onSetupChange,
  onImported,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const preview = useImportPreview(setup, boatId);
  const confirmation = useImportConfirmation(preview, onImported);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {
    plan,
    request: {parsedTable},
  } = preview;
  const needsEngine = needsEngineChoice(plan);
  const newCount = plan.newRows.length;

  function renderAction(): ReactElement {
    if (needsEngine) {
      return (
        <Button
          label={t('csvImport.continue')}
          isBusy={isBusy}
          onPress={() => setIsSubmitted(true)}
        />
      );
    }
    if (newCount === 0) {
      return (
        <Button
          variant="tonal"
          label={t('common.close')}
          isBusy={isBusy}
          onPress={() => navigation.dispatch(StackActions.pop())}
        />
      );
    }
    return (
      <Button
        label={t('csvImport.preview.import', {count: newCount})}
        isBusy={isBusy || confirmation.isRunning}
        onPress={confirmation.runAction}
      />
    );
  }

  return (
    <StepScreen
      step="preview"
      errorMessage={
        isSubmitted && needsEngine
          ? t('csvImport.preview.engineRequired')
          : confirmation.errorMessage
      }
      action={renderAction()}>
      <PreviewList plan={plan} table={setup.file.table}>
        <PreviewSummary
          boatId={boatId}
          plan={plan}
          table={setup.file.table}
          ignoredColumnIndexes={parsedTable.ignoredColumnIndexes}
        />
        <TargetChoicesCard
          plan={plan}
          boatId={boatId}
          choices={setup.targetChoices}
          showsErrors={isSubmitted}
          onChange={targetChoices => onSetupChange({...setup, targetChoices})}
        />
        <FormatChoicesCard
          ambiguities={parsedTable.ambiguities}
          choices={setup.formatChoices}
          onChange={formatChoices => onSetupChange({...setup, formatChoices})}
        />
      </PreviewList>
    </StepScreen>
  );
}

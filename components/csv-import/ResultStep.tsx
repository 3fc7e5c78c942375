import {useNavigation} from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportOutcome} from '../../store/csv-import/import-thunks';
import {commitChanges} from '../../store/records/commit-changes';
import {useAppDispatch, useFormatters, useServices} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Row, RowFigure} from '../common/Row';
import {ActionBar} from '../common/screen/ActionBar';
import {Screen} from '../common/screen/Screen';
import {ScrollContent} from '../common/screen/ScrollContent';
import {IconTile} from '../common/Tiles';
import {useAnnouncement} from '../common/use-announcement';
import {RECORD_TYPE_ICONS} from './record-type-icons';
import {useAsyncAction} from './use-async-action';

const COUNT_ROWS = [
  {key: 'expenseCount', icon: RECORD_TYPE_ICONS.expense, tone: 'accent'},
  {key: 'engineCount', icon: Gauge, tone: 'accent'},
  {key: 'duplicateCount', icon: CheckCheck, tone: 'success'},
  {key: 'skippedCount', icon: TriangleAlert, tone: 'warning'},
] as const;

interface ResultStepProps {
  outcome: ImportOutcome;
  onReturnToPreview: () => void;
  onRestart: () => void;
}

export function ResultStep({
  outcome,
  onReturnToPreview,
  onRestart,
}: ResultStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {crashReports} = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isUndone, setIsUndone] = useState(false);
  const undo = useAsyncAction(
    async () => {
      await dispatch(commitChanges(outcome.undoChanges));
      setIsUndone(true);
    },
    error => {
      crashReports.recordError(error, 'csvImport.undo');
      return t('csvImport.result.undoFailed');
    },
  );
  const title = isUndone
    ? t('csvImport.result.undoneTitle')
    : t(`csvImport.result.title.${outcome.recordType}`, {
        count: outcome.importedCount,
      });
  useAnnouncement(title);

  return (
    <Screen title={t('csvImport.title')}>
      <ScrollContent>
        {isUndone ? (
          <EmptyState
            icon={Undo}
            title={title}
            message={t('csvImport.result.undoneMessage')}>
            <Button
              variant="tonal"
              label={t('csvImport.result.backToPreview')}
              onPress={onReturnToPreview}
            />
          </EmptyState>
        ) : (
          <>
            <EmptyState
              icon={CircleCheck}
              title={title}
              message={t('csvImport.result.message')}>
              <Button
                variant="tonal"
                icon={Undo}
                label={t('csvImport.result.undo')}
                isBusy={undo.isRunning}
                onPress={undo.runAction}
              />
            </EmptyState>
            <Card>
              {COUNT_ROWS.filter(({key}) => outcome[key] > 0).map(
                ({key, icon, tone}) => (
                  <Row
                    key={key}
                    leading={<IconTile icon={icon} tone={tone} />}
                    title={t(`csvImport.result.${key}`)}
                    trailing={
                      <RowFigure>{formatNumber(outcome[key])}</RowFigure>
                    }
                  />
                ),
              )}
            </Card>
          </>
        )}
      </ScrollContent>
      <ActionBar>
        {undo.errorMessage && (
          <Banner tone="error" icon={CircleAlert} message={undo.errorMessage} />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <Button
          variant="text"
          label={t('csvImport.result.importAnother')}
          onPress={onRestart}
        />
      </ActionBar>
    </Screen>
  );
}

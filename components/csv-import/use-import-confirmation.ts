import {useTranslation} from 'react-i18next';
import {listUnrecordedCosts} from '../../models/csv-import/plan/import-changes';
import {RecordDeletedError} from '../../models/record-changes';
import {
  importRecords,
  type ImportOutcome,
} from '../../store/csv-import/import-thunks';
import {selectRecords} from '../../store/records/record-selectors';
import {useAppStore, useServices} from '../common/app-hooks';
import {useAsyncAction, type AsyncAction} from './use-async-action';
import type {ImportPreview} from './use-import-preview';

/** Returns the action that asks whether costs become expenses, and then imports. */
export function useImportConfirmation(
  {request, plan}: ImportPreview,
  onImported: (outcome: ImportOutcome) => void,
): AsyncAction {
  const {t} = useTranslation();
  const {crashReports, dialogs} = useServices();
  const store = useAppStore();

  async function askAboutCosts(): Promise<'add' | 'skip' | null> {
    const costs = listUnrecordedCosts(
      plan,
      selectRecords(store.getState(), 'expense'),
    );
    if (costs.length === 0) {
      return 'skip';
    }
    return dialogs.showAlert({
      title: t('csvImport.costQuestion.title'),
      message: t('csvImport.costQuestion.message', {count: costs.length}),
      cancelLabel: t('common.cancel'),
      actions: [
        {id: 'skip', label: t('csvImport.costQuestion.skip')},
        {id: 'add', label: t('csvImport.costQuestion.add')},
      ],
    });
  }

  async function confirmImport(): Promise<void> {
    const answer = await askAboutCosts();
    if (answer !== null) {
      onImported(
        await store.dispatch(importRecords(request, answer === 'add')),
      );
    }
  }

  function handleError(error: unknown): string {
    if (error instanceof RecordDeletedError) {
      return t('common.form.recordDeleted');
    }
    crashReports.recordError(error, 'csvImport.save');
    return t('csvImport.preview.saveFailed');
  }

  return useAsyncAction(confirmImport, handleError);
}

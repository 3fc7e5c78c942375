import {useTranslation} from 'react-i18next';
import {
  buildReopenChanges,
  canReopenReminder,
  type Completion,
} from '../../models/maintenance/reminder-completion';
import type {RecordChange} from '../../models/record-changes';
import type {ServiceRecord} from '../../models/records';
import {selectServiceCompletions} from '../../store/maintenance/service-selectors';
import {commitChanges} from '../../store/records/commit-changes';
import {useAppStore, useServices} from '../common/app-hooks';
import {useSourceDeletion} from '../expenses/use-source-deletion';

/**
 * Returns a function that asks about the service's expense and reminders, then
 * deletes it. It resolves with false when the user cancels either question.
 */
export function useServiceDeletion(
  service: ServiceRecord,
): () => Promise<boolean> {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const store = useAppStore();
  const confirmDeletion = useSourceDeletion();

  function listReopenableCompletions(): Completion[] {
    return selectServiceCompletions(store.getState(), service.id).filter(
      canReopenReminder,
    );
  }

  async function requestReopenChanges(): Promise<RecordChange[] | null> {
    const completions = listReopenableCompletions();
    const title = completions[0]?.reminder.title;
    if (title === undefined) {
      return [];
    }
    const count = completions.length;
    const choice = await dialogs.showAlert({
      title: t('maintenance.serviceForm.reopenTitle', {count}),
      message: t('maintenance.serviceForm.reopenMessage', {count, title}),
      cancelLabel: t('common.cancel'),
      actions: [
        {id: 'leaveDone', label: t('maintenance.serviceForm.leaveDone')},
        {id: 'reopen', label: t('maintenance.serviceForm.reopen')},
      ],
    });
    if (choice !== 'reopen') {
      return choice === null ? null : [];
    }
    // Read again, because a sync can edit a successor while the dialog is open.
    return listReopenableCompletions().flatMap(completion =>
      buildReopenChanges(completion, service),
    );
  }

  return async () => {
    const deletionChanges = await confirmDeletion(
      {type: 'service', record: service},
      {
        title: t('maintenance.serviceForm.deleteTitle'),
        message: t('maintenance.serviceForm.deleteMessage', {
          title: service.title,
        }),
      },
    );
    const reopenChanges = deletionChanges && (await requestReopenChanges());
    if (!deletionChanges || !reopenChanges) {
      return false;
    }
    await store.dispatch(commitChanges([...reopenChanges, ...deletionChanges]));
    return true;
  };
}

import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {compareNames} from '../../models/collections';
import {
  planEngineDeletion,
  type EngineDeletion,
} from '../../models/engines/engine-deletion';
import {getEngineName} from '../../models/engines/engine-text';
import type {Engine} from '../../models/records';
import {commitChanges} from '../../store/records/commit-changes';
import {selectRecords} from '../../store/records/record-selectors';
import {useAppStore} from '../common/app-hooks';
import {useConfirmation} from '../common/use-confirmation';

function formatWarning(
  {deletedReminders}: EngineDeletion,
  t: TFunction,
): string {
  const message = t('engines.deletion.message');
  if (deletedReminders.length === 0) {
    return message;
  }
  const titles = deletedReminders.map(({title}) => title).sort(compareNames);
  const reminderMessage = t('engines.deletion.reminders', {
    count: titles.length,
    titles: titles.join('\n'),
  });
  return `${message}\n\n${reminderMessage}`;
}

/** Returns a function that asks, and resolves with true once the engine is deleted. */
export function useEngineDeletion(engine: Engine): () => Promise<boolean> {
  const {t} = useTranslation();
  const store = useAppStore();
  const confirmAction = useConfirmation();

  function planDeletion(): EngineDeletion {
    const state = store.getState();
    return planEngineDeletion(
      engine.id,
      selectRecords(state, 'reminder'),
      selectRecords(state, 'engineHoursReading'),
    );
  }

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('engines.deletion.title', {name: getEngineName(engine, t)}),
      message: formatWarning(planDeletion(), t),
    });
    if (isConfirmed) {
      // Planned again, because records can sync while the dialog is open.
      await store.dispatch(commitChanges(planDeletion().changes));
    }
    return isConfirmed;
  };
}

import {useTranslation} from 'react-i18next';
import type {ExpenseSource} from '../../models/expenses/expense-source';
import {
  buildSourceDeleteChanges,
  type ExpenseLink,
} from '../../models/expenses/linked-expense';
import type {RecordChange} from '../../models/record-changes';
import type {Expense} from '../../models/records';
import {selectExpenseLink} from '../../store/expenses/link-selectors';
import {selectOwnerAttachments} from '../../store/files/file-selectors';
import {selectRecord} from '../../store/records/record-selectors';
import {useAppStore, useFormatters, useServices} from '../common/app-hooks';
import {useConfirmation} from '../common/use-confirmation';

interface DeletionPrompt {
  title: string;
  message: string;
}

type DeletionChoice = 'deleteAll' | 'keepExpense';

/**
 * Returns a function that confirms the deletion of a service or trip, and asks
 * whether its linked expense goes too. It resolves with the changes to commit,
 * or with null when the user cancels.
 */
export function useSourceDeletion(): (
  source: ExpenseSource,
  prompt: DeletionPrompt,
) => Promise<RecordChange[] | null> {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const {formatMoney} = useFormatters();
  const store = useAppStore();
  const confirmAction = useConfirmation();

  function getStoredLink({type, record}: ExpenseSource): ExpenseLink | null {
    const state = store.getState();
    const expenseId = selectRecord(state, type, record.id)?.expenseId ?? null;
    return selectExpenseLink(state, expenseId);
  }

  async function requestChoice(
    {title, message}: DeletionPrompt,
    expense: Expense | undefined,
  ): Promise<DeletionChoice | null> {
    if (!expense) {
      return (await confirmAction({title, message})) ? 'deleteAll' : null;
    }
    const question = t('expenses.link.deleteQuestion', {
      amount: formatMoney(expense.amountCents, expense.currency),
    });
    return dialogs.showAlert<DeletionChoice>({
      title,
      message: `${message}\n\n${question}`,
      cancelLabel: t('common.cancel'),
      actions: [
        {id: 'keepExpense', label: t('expenses.link.keepExpense')},
        {
          id: 'deleteAll',
          label: t('expenses.link.deleteBoth'),
          isDestructive: true,
        },
      ],
    });
  }

  return async (source, prompt) => {
    const choice = await requestChoice(prompt, getStoredLink(source)?.expense);
    if (choice === null) {
      return null;
    }
    // Read again, because a sync can change the records while the dialog is open.
    return buildSourceDeleteChanges(source, {
      link: getStoredLink(source),
      keepsExpense: choice === 'keepExpense',
      sourceReceipts: selectOwnerAttachments(
        store.getState(),
        source.record.id,
      ),
    });
  };
}

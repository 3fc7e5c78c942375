import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ReminderDraft} from '../../models/templates/reminder-drafts';
import {addReminders} from '../../store/templates/add-reminders';
import {useAppDispatch} from '../common/app-hooks';
import {FormScreen} from '../common/form/FormScreen';
import {showToast} from '../common/Toast';

interface AddRemindersFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** What the form's current values would add. */
  drafts: readonly ReminderDraft[];
  /** Shown when the user saves with no drafts. */
  emptyMessage: string;
  children: ReactNode;
}

/** A form whose Save button counts the reminders that it adds. */
export function AddRemindersForm<Values extends FieldValues>({
  title,
  form,
  drafts,
  emptyMessage,
  children,
}: AddRemindersFormProps<Values>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const count = drafts.length;

  async function saveDrafts(): Promise<void> {
    await dispatch(addReminders(drafts));
    showToast('success', t('templates.added', {count}));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      formError={count === 0 ? emptyMessage : null}
      saveLabel={
        count === 0 ? t('templates.saveNone') : t('templates.save', {count})
      }
      onSave={saveDrafts}>
      {children}
    </FormScreen>
  );
}

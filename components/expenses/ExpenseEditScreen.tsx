import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {
  createExpense,
  createExpenseFormSchema,
  getExpenseFormValues,
  type ExpenseFormOutput,
} from '../../models/expenses/expense-form';
import type {ExpenseSource} from '../../models/expenses/expense-source';
import {selectToday} from '../../store/device/device-slice';
import {deleteExpense, saveExpense} from '../../store/expenses/expense-thunks';
import {
  selectExpenseSource,
  selectReceiptOwner,
} from '../../store/expenses/link-selectors';
import {selectDefaultBoatId} from '../../store/records/boat-selection';
import {selectDefaultCurrency} from '../../store/settings/settings-slice';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
} from '../common/app-hooks';
import {Card} from '../common/Card';
import {BoatColumns} from '../common/form/BoatColumns';
import {ChipField} from '../common/form/ChoiceFields';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {MoneyField} from '../common/form/MoneyField';
import {NotesField} from '../common/form/TextField';
import {useRecordEditor} from '../common/form/use-record-editor';
import {useSchemaContext} from '../common/form/use-schema-context';
import {showToast} from '../common/Toast';
import {useConfirmation} from '../common/use-confirmation';
import {ReceiptsField} from '../files/ReceiptsField';
import {useInitialAttachments} from '../files/use-initial-attachments';
import type {ModalScreenProps} from '../routes';
import {getCategoryOptions} from './category-options';
import {SourceLink} from './SourceLink';

export function ExpenseEditScreen({
  navigation,
  route,
}: ModalScreenProps<'ExpenseEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const {
    isNew,
    initialRecord: expense,
    applyEdits,
  } = useRecordEditor('expense', route.params.expenseId, (id, state) =>
    createExpense({
      id,
      boatId: selectDefaultBoatId(state) ?? '',
      date: selectToday(state),
      currency: selectDefaultCurrency(state),
    }),
  );
  const source = useAppSelector(
    state => selectExpenseSource(state, expense),
    shallowEqual,
  );
  const receiptOwnerId = useAppSelector(
    state => selectReceiptOwner(state, expense).ownerId,
  );
  const form = useForm({
    resolver: zodResolver(createExpenseFormSchema(useSchemaContext())),
    defaultValues: getExpenseFormValues(
      expense,
      useInitialAttachments(receiptOwnerId),
      useFormatters(),
    ),
  });
  const {control} = form;
  const boatId = useWatch({control, name: 'boatId'});

  async function saveForm({
    receipts,
    ...fields
  }: ExpenseFormOutput): Promise<void> {
    await dispatch(saveExpense(applyEdits(fields), receipts));
    if (isNew) {
      showToast('success', t('expenses.form.saved'));
    }
  }

  async function confirmAndDelete(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('expenses.form.deleteTitle'),
      message: t(
        source
          ? `expenses.link.${source.type}.deleteMessage`
          : 'expenses.form.deleteMessage',
      ),
    });
    if (isConfirmed) {
      await dispatch(deleteExpense(expense));
    }
    return isConfirmed;
  }

  // Replaces this form, whose values an edit to the source would make stale.
  function openSource({type, record}: ExpenseSource): void {
    if (type === 'service') {
      navigation.replace('ServiceEdit', {serviceId: record.id});
    } else {
      navigation.replace('TripEdit', {tripId: record.id});
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'expenses.form.newTitle' : 'expenses.form.editTitle')}
      form={form}
      onSave={saveForm}
      deletion={
        isNew
          ? undefined
          : {label: t('expenses.form.delete'), onDelete: confirmAndDelete}
      }>
      <Card>
        <MoneyField
          control={control}
          name="amountCents"
          currencyField="currency"
          label={t('expenses.fields.amount')}
          autoFocus={isNew}
        />
        <BoatColumns control={control} name="boatId">
          <DateField control={control} name="date" label={t('common.date')} />
        </BoatColumns>
      </Card>
      {source && (
        <SourceLink
          source={source}
          boatId={boatId}
          onPress={() => openSource(source)}
        />
      )}
      <ChipField
        control={control}
        name="category"
        label={t('expenses.fields.category')}
        options={getCategoryOptions(t)}
      />
      <Card>
        <NotesField
          control={control}
          name="notes"
          placeholder={t('expenses.form.notesPlaceholder')}
        />
        <ReceiptsField control={control} name="receipts" />
      </Card>
    </FormScreen>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {getInitialAddsExpense} from '../../models/expenses/linked-expense';
import {
  createServiceFormSchema,
  getServiceFieldValues,
  type ServiceFormOutput,
  type ServiceFormValues,
} from '../../models/maintenance/service-form';
import type {ServiceRecord} from '../../models/records';
import {selectExpenseLink} from '../../store/expenses/link-selectors';
import {selectRecord} from '../../store/records/record-selectors';
import {useAppStore, useFormatters, useRecord} from '../common/app-hooks';
import {useSchemaContext} from '../common/form/use-schema-context';
import {useInitialAttachments} from '../files/use-initial-attachments';

export function useServiceForm(
  service: ServiceRecord,
): UseFormReturn<ServiceFormValues, unknown, ServiceFormOutput> {
  const store = useAppStore();
  const schemaContext = useSchemaContext();
  const initialEngine = useRecord('engine', service.engineId);
  const [addsExpense] = useState(() =>
    getInitialAddsExpense(
      {type: 'service', record: service},
      selectExpenseLink(store.getState(), service.expenseId),
    ),
  );

  return useForm<ServiceFormValues, unknown, ServiceFormOutput>({
    // The rules for the hours depend on other values of the form.
    resolver(values, ...options) {
      const state = store.getState();
      const schema = createServiceFormSchema(schemaContext, {
        initialService: service,
        engine: selectRecord(state, 'engine', values.engineId),
        date: values.date,
        reminders: values.reminderIds.flatMap(
          id => selectRecord(state, 'reminder', id) ?? [],
        ),
      });
      return zodResolver(schema)(values, ...options);
    },
    defaultValues: {
      ...getServiceFieldValues(service, initialEngine, useFormatters()),
      addsExpense,
      receipts: useInitialAttachments(service.id),
      reminderIds: service.reminderId === null ? [] : [service.reminderId],
      repeatOrigin: 'dueDate',
    },
  });
}

import {
  buildBoat,
  buildReminder,
  buildService,
} from '../../__tests__/support/record-builders';
import {openTestAccount} from '../../__tests__/support/test-account';
import {createAttachmentsValue} from '../../models/files/attachments';
import {selectOpenReminders} from '../maintenance/reminder-selectors';
import {addService} from '../maintenance/service-thunks';
import {selectRecords} from '../records/record-selectors';
import {saveExpense} from './expense-thunks';

it('moves a successor that counts from the service date when the linked expense is redated', async () => {
  const reminder = buildReminder({repeatMonths: 12});
  const receipts = createAttachmentsValue([]);
  const {store} = await openTestAccount({
    records: {boat: [buildBoat()], reminder: [reminder]},
  });
  await store.dispatch(
    addService(buildService({costCents: 24_000}), {
      addsExpense: true,
      receipts,
      reminderIds: [reminder.id],
      repeatOrigin: 'serviceDate',
    }),
  );
  const [expense] = selectRecords(store.getState(), 'expense');

  await store.dispatch(
    saveExpense({...expense!, date: '2027-04-02'}, receipts),
  );

  expect(selectOpenReminders(store.getState())).toMatchObject([
    {dueDate: '2028-04-02'},
  ]);
});

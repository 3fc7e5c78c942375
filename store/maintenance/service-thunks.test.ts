import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  buildBoat,
  buildEngine,
  buildReminder,
  buildService,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {openTestAccount} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {createAttachmentsValue} from '../../models/files/attachments';
import {buildReopenChanges} from '../../models/maintenance/reminder-completion';
import type {ServiceLinks} from '../../models/maintenance/service-form';
import {commitChanges} from '../records/commit-changes';
import {selectRecords} from '../records/record-selectors';
import {selectOpenReminders} from './reminder-selectors';
import {selectServiceCompletions} from './service-selectors';
import {addService, updateService} from './service-thunks';

const reminder = buildReminder({
  engineId: ENGINE_ID,
  dueDate: null,
  dueHours: 120,
  repeatHours: 150,
});
const service = buildService({engineId: ENGINE_ID, engineHours: 125});
const links: ServiceLinks = {
  addsExpense: true,
  receipts: createAttachmentsValue([]),
  reminderIds: [reminder.id],
  repeatOrigin: 'dueDate',
};

async function openAccountWithReminder() {
  const account = await openTestAccount({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine()],
      reminder: [reminder],
    },
  });
  await flushPromises();
  return account;
}

async function failFirstSave() {
  const {services, store} = await openAccountWithReminder();
  services.storage.setWriteFailure(true);
  await expect(store.dispatch(addService(service, links))).rejects.toThrow();
  services.storage.setWriteFailure(false);
  return {services, store};
}

it('creates one successor, from the last values, when a failed save is repeated', async () => {
  const {store} = await failFirstSave();

  await store.dispatch(addService({...service, engineHours: 130}, links));

  expect(selectOpenReminders(store.getState())).toMatchObject([
    {dueHours: 280},
  ]);
});

it('leaves a reminder open that is unticked after a failed save', async () => {
  const {services, store} = await failFirstSave();

  await store.dispatch(addService(service, {...links, reminderIds: []}));

  expect(listStoredRecords(services, 'reminder')).toMatchObject([
    {id: reminder.id, completedDate: null},
  ]);
});

it('does not complete a reminder that another service has completed', async () => {
  const {store} = await openAccountWithReminder();
  await store.dispatch(addService(service, links));

  await store.dispatch(
    addService(buildService({engineId: ENGINE_ID, engineHours: 140}), links),
  );

  expect(selectOpenReminders(store.getState())).toMatchObject([
    {dueHours: 275},
  ]);
});

it('corrects the successor when mistyped hours are corrected', async () => {
  const {store} = await openAccountWithReminder();
  await store.dispatch(addService({...service, engineHours: 1250}, links));

  await store.dispatch(updateService(service, links));

  expect(selectOpenReminders(store.getState())).toMatchObject([
    {dueHours: 275},
  ]);
});

it('creates a successor again after the reminder was reopened', async () => {
  const {store} = await openAccountWithReminder();
  await store.dispatch(addService(service, links));
  const reopenChanges = selectServiceCompletions(
    store.getState(),
    service.id,
  ).flatMap(completion => buildReopenChanges(completion, service));
  await store.dispatch(commitChanges(reopenChanges));

  await store.dispatch(
    addService(buildService({engineId: ENGINE_ID, engineHours: 140}), links),
  );

  expect(selectOpenReminders(store.getState())).toMatchObject([
    {dueHours: 290},
  ]);
});

it('keeps both services and one successor when two offline phones complete one reminder', async () => {
  const firstPhone = await openAccountWithReminder();
  const secondPhone = await openTestAccount({
    services: createFakeServices({server: firstPhone.services.server}),
  });
  await flushPromises();
  for (const {services, store} of [firstPhone, secondPhone]) {
    services.connectivity.setOnline(false);
    await store.dispatch(
      addService({...service, id: services.generateId()}, links),
    );
  }

  for (const {services} of [firstPhone, secondPhone]) {
    services.connectivity.setOnline(true);
    await flushPromises();
  }

  const state = secondPhone.store.getState();
  expect(selectRecords(state, 'service')).toHaveLength(2);
  expect(selectOpenReminders(state)).toMatchObject([{dueHours: 275}]);
});

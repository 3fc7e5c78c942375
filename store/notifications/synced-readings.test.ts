import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  buildBoat,
  buildEngine,
  buildExpense,
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {
  launchDevicePair,
  syncInOrder,
} from '../../__tests__/support/sync-device';
import {
  getOpenSession,
  launchSession,
  TEST_EMAIL,
} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {upsertRecord} from '../../models/record-changes';
import {selectUrgentReminderCount} from '../maintenance/reminder-selectors';

const MAX_PULL_PAGE_SIZE = 1000;

const records = {
  boat: [buildBoat()],
  engine: [buildEngine()],
  reminder: [buildReminder({engineId: ENGINE_ID, dueHours: 150})],
};
const overdueReading = upsertRecord(
  'engineHoursReading',
  buildReading({hours: 151}),
);

it('alerts for a reading that another device has synced', async () => {
  const {phone, tablet} = await launchDevicePair(records);
  await phone.saveChanges(overdueReading);

  await syncInOrder(phone, tablet);

  expect(tablet.services.notifications.listDisplayed()).toMatchObject([
    {body: 'Sea Lark: Overdue by engine hours'},
  ]);
});

describe('a restore with the reading on a later page than its reminder', () => {
  async function restoreOnNewPhone() {
    const {phone, server} = await launchDevicePair(records);
    await phone.saveChanges(
      ...Array.from({length: MAX_PULL_PAGE_SIZE}, () =>
        upsertRecord('expense', buildExpense()),
      ),
    );
    await syncInOrder(phone);
    await phone.saveChanges(overdueReading);
    await syncInOrder(phone);

    const services = createFakeServices({server});
    const sessionManager = await launchSession(services);
    await sessionManager.signIn(server.createSession(TEST_EMAIL));
    await flushPromises();
    const {store} = getOpenSession(sessionManager).accountStore;
    return {notifications: services.notifications, store};
  }

  it('makes the reminder overdue without an alert', async () => {
    const {notifications, store} = await restoreOnNewPhone();

    expect({
      urgentCount: selectUrgentReminderCount(store.getState()),
      displayed: notifications.listDisplayed(),
    }).toEqual({urgentCount: 1, displayed: []});
  });

  it('schedules the future alerts', async () => {
    const {notifications} = await restoreOnNewPhone();

    expect(await notifications.listScheduledIds()).toEqual([
      'alerts-2027-08-25',
      'alerts-2027-09-01',
    ]);
  });
});

import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  buildBoat,
  buildDocument,
  buildEngine,
  buildExpense,
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {
  getOpenSession,
  launchSession,
  openTestAccount,
} from '../../__tests__/support/test-account';
import {
  removeRecord,
  upsertRecord,
  type Change,
} from '../../models/record-changes';
import {commitChanges} from '../records/commit-changes';
import {alertSettingsEdited} from '../settings/settings-slice';
import {selectShowsPermissionBanner} from './alert-selectors';
import {LAUNCH_RECONCILIATION_DELAY_MS} from './notifications-task';

const reminder = buildReminder({dueDate: '2027-09-01'});
const hoursReminder = buildReminder({
  engineId: ENGINE_ID,
  dueDate: null,
  dueHours: 150,
});
const insurance = buildDocument({expiryDate: '2027-08-01'});

let account: Awaited<ReturnType<typeof openTestAccount>>;
let notifications: typeof account.services.notifications;

beforeEach(async () => {
  account = await openTestAccount({
    records: {boat: [buildBoat()], engine: [buildEngine()]},
  });
  notifications = account.services.notifications;
  await flushPromises();
});

async function saveChanges(...changes: Change[]) {
  await account.store.dispatch(commitChanges(changes));
  await flushPromises();
}

function saveReading(hours: number, date = '2027-06-14') {
  return saveChanges(
    upsertRecord('engineHoursReading', buildReading({hours, date})),
  );
}

async function enterForeground() {
  account.services.lifecycle.setForeground(false);
  account.services.lifecycle.setForeground(true);
  await flushPromises();
}

async function relaunchSession() {
  await account.sessionManager.closeSession();
  account.sessionManager = await launchSession(account.services);
  account.store = getOpenSession(account.sessionManager).accountStore.store;
  await flushPromises();
}

function listScheduledIds() {
  return notifications.listScheduled().map(({notification}) => notification.id);
}

describe('a scheduled reminder', () => {
  beforeEach(() => saveChanges(upsertRecord('reminder', reminder)));

  it('alerts at 09:00 local time on its lead date and its due date', () => {
    expect(
      notifications.listScheduled().map(({deliveryTime}) => deliveryTime),
    ).toEqual([new Date('2027-08-25T09:00'), new Date('2027-09-01T09:00')]);
  });

  it('is rescheduled after an edit', async () => {
    await saveChanges(
      upsertRecord('reminder', {...reminder, dueDate: '2027-10-10'}),
    );

    expect(listScheduledIds()).toEqual([
      'alerts-2027-10-03',
      'alerts-2027-10-10',
    ]);
  });

  it('follows a renamed boat', async () => {
    await saveChanges(upsertRecord('boat', buildBoat({name: 'Petrel'})));

    expect(notifications.listScheduled()[0]?.notification.body).toBe(
      'Petrel: Due in 7 days',
    );
  });

  it.each([
    ['it is deleted', removeRecord('reminder', reminder.id)],
    [
      'it is done',
      upsertRecord('reminder', {...reminder, completedDate: '2027-06-14'}),
    ],
    [
      'its boat is archived',
      upsertRecord(
        'boat',
        buildBoat({archivedAt: '2027-06-14T10:00:00+02:00'}),
      ),
    ],
  ])('is cancelled when %s', async (_name, change) => {
    await saveChanges(change);

    expect(listScheduledIds()).toEqual([]);
  });

  it('is cancelled when maintenance alerts are turned off', async () => {
    account.store.dispatch(alertSettingsEdited({maintenance: false}));
    await flushPromises();

    expect(listScheduledIds()).toEqual([]);
  });

  it('is not sent to the system again after another change', async () => {
    const schedule = jest.spyOn(notifications, 'scheduleNotification');

    await saveChanges(upsertRecord('document', insurance));

    expect(schedule.mock.calls.map(([{id}]) => id)).toEqual([
      'alerts-2027-07-02',
      'alerts-2027-08-01',
    ]);
  });

  it('is sent to the system again on foreground', async () => {
    const schedule = jest.spyOn(notifications, 'scheduleNotification');

    await enterForeground();

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  it('is sent to the system again after the launch delay', async () => {
    await relaunchSession();
    const schedule = jest.spyOn(notifications, 'scheduleNotification');

    account.services.clock.advanceBy(LAUNCH_RECONCILIATION_DELAY_MS);
    await flushPromises();

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  it('is not displayed again on foreground after its delivery', async () => {
    const onDisplay = jest.fn();
    notifications.onDisplay(onDisplay);
    account.services.clock.advanceTo(new Date('2027-08-25T09:05'));

    await enterForeground();

    expect(onDisplay).toHaveBeenCalledTimes(1);
  });

  it('is not reconciled when an expense is saved', async () => {
    const listIds = jest.spyOn(notifications, 'listScheduledIds');

    await saveChanges(upsertRecord('expense', buildExpense()));

    expect(listIds).not.toHaveBeenCalled();
  });
});

describe('an alert that the system has not delivered by 09:05', () => {
  beforeEach(async () => {
    const {scheduleNotification} = notifications;
    jest
      .spyOn(notifications, 'scheduleNotification')
      .mockImplementationOnce(notification =>
        scheduleNotification(notification, new Date('2027-08-25T09:40')),
      );
    await saveChanges(upsertRecord('reminder', reminder));
    account.services.clock.advanceTo(new Date('2027-08-25T09:05'));
  });

  it('is displayed on foreground', async () => {
    await enterForeground();

    expect(notifications.listDisplayed()).toMatchObject([
      {body: 'Sea Lark: Due in 7 days'},
    ]);
  });

  it('is not displayed again by the system', async () => {
    await enterForeground();

    expect(listScheduledIds()).toEqual(['alerts-2027-09-01']);
  });
});

it('cancels the alerts of a renewed document', async () => {
  await saveChanges(upsertRecord('document', insurance));

  await saveChanges(
    upsertRecord('document', buildDocument({previousDocumentId: insurance.id})),
  );

  expect(listScheduledIds()).toEqual([]);
});

describe('a reminder due at 150 h', () => {
  let bodies: string[];

  beforeEach(async () => {
    bodies = [];
    notifications.onDisplay(({body}) => bodies.push(body));
    await saveChanges(upsertRecord('reminder', hoursReminder));
  });

  it('alerts once for the readings that make it due', async () => {
    await saveReading(142);
    await saveReading(145);

    expect(bodies).toEqual(['Sea Lark: Due in 8 h of running']);
  });

  it('alerts again for the reading that makes it overdue', async () => {
    await saveReading(142);
    await saveReading(151);

    expect(bodies.slice(1)).toEqual(['Sea Lark: Overdue by engine hours']);
  });

  it('does not alert when its due hours are edited', async () => {
    await saveChanges(
      upsertRecord('reminder', {...hoursReminder, dueHours: 90}),
    );

    expect(bodies).toEqual([]);
  });

  it('does not alert while maintenance alerts are off', async () => {
    account.store.dispatch(alertSettingsEdited({maintenance: false}));

    await saveReading(151);

    expect(bodies).toEqual([]);
  });

  it('gets one forecast alert, although the estimate moves after a restart', async () => {
    await saveReading(126);
    account.services.clock.advanceTo(new Date('2027-06-25T12:00'));
    await relaunchSession();
    await saveReading(127, '2027-06-25');

    account.services.clock.advanceTo(new Date('2027-07-20T12:00'));

    expect(bodies).toEqual([
      'Sea Lark: Due soon at your current use. Check the hour meter.',
    ]);
  });
});

describe('the permission', () => {
  it('is not requested for a record without alerts', async () => {
    await saveChanges(upsertRecord('document', buildDocument()));

    expect(notifications.getPermissionRequestCount()).toBe(0);
  });

  it.each([
    ['reminder', upsertRecord('reminder', hoursReminder)],
    ['expiry date', upsertRecord('document', insurance)],
  ])('is requested for the first %s', async (_name, change) => {
    await saveChanges(change);

    expect(notifications.getPermissionRequestCount()).toBe(1);
  });

  it('is not requested again after a refusal and a restart', async () => {
    notifications.setPermissionResponse(false);
    await saveChanges(upsertRecord('reminder', reminder));
    await relaunchSession();

    await saveChanges(upsertRecord('reminder', hoursReminder));

    expect(notifications.getPermissionRequestCount()).toBe(1);
  });

  it('shows the banner once it is revoked in the system settings', async () => {
    await saveChanges(upsertRecord('reminder', reminder));
    notifications.setPermission(false);

    await enterForeground();

    expect(selectShowsPermissionBanner(account.store.getState())).toBe(true);
  });

  it('shows no banner before any record needs an alert', () => {
    expect(selectShowsPermissionBanner(account.store.getState())).toBe(false);
  });
});

import {flushPromises} from '../../__tests__/support/flush-promises';
import {createFakeServices} from '../../dev/fakes';
import {createNotificationScheduler} from './notification-scheduler';

function buildPlanned(id: string) {
  return {
    notification: {id, title: id, body: '', data: {}},
    deliveryTime: new Date('2027-07-01T09:00'),
  };
}

function buildFullPlan(idPrefix: string) {
  return Array.from({length: 48}, (_, index) =>
    buildPlanned(`${idPrefix}${index}`),
  );
}

function createTestScheduler(
  plan = [buildPlanned('first'), buildPlanned('second')],
) {
  const services = createFakeServices();
  const getPlan = jest.fn(() => plan);
  const scheduler = createNotificationScheduler({
    services,
    channelName: 'Alerts',
    getPlan,
  });
  return {...services, scheduler, getPlan};
}

it('computes one plan for a burst of changes', async () => {
  const {scheduler, getPlan} = createTestScheduler();

  scheduler.applyChanges();
  scheduler.applyChanges();
  scheduler.applyChanges();
  await flushPromises();

  expect(getPlan).toHaveBeenCalledTimes(1);
});

it('applies a change that arrives during a reconciliation', async () => {
  const {scheduler, getPlan, notifications} = createTestScheduler();
  getPlan.mockImplementationOnce(() => {
    scheduler.applyChanges();
    return [buildPlanned('obsolete')];
  });

  scheduler.applyChanges();
  await flushPromises();

  expect(await notifications.listScheduledIds()).toEqual(['first', 'second']);
});

it('replaces a full plan without exceeding the limit of the system', async () => {
  const {scheduler, getPlan, notifications} = createTestScheduler(
    buildFullPlan('old'),
  );
  scheduler.applyChanges();
  await flushPromises();

  getPlan.mockReturnValue(buildFullPlan('new'));
  scheduler.applyChanges();
  await flushPromises();

  expect(notifications.listScheduled()).toEqual(buildFullPlan('new'));
});

it('schedules the rest when the system refuses one notification', async () => {
  const {scheduler, notifications} = createTestScheduler();
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Refused'));

  scheduler.applyChanges();
  await flushPromises();

  expect(await notifications.listScheduledIds()).toEqual(['second']);
});

it('recovers from a failure at the next change', async () => {
  const {scheduler, notifications} = createTestScheduler();
  jest
    .spyOn(notifications, 'createChannel')
    .mockRejectedValueOnce(new Error('Unavailable'));
  scheduler.applyChanges();
  await flushPromises();

  scheduler.applyChanges();
  await flushPromises();

  expect(await notifications.listScheduledIds()).toEqual(['first', 'second']);
});

it('schedules nothing more when it is stopped during a reconciliation', async () => {
  const {scheduler, notifications} = createTestScheduler();
  const schedule = jest
    .spyOn(notifications, 'scheduleNotification')
    .mockImplementation(async () => scheduler.stop());

  scheduler.applyChanges();
  await flushPromises();

  expect(schedule).toHaveBeenCalledTimes(1);
});

import {createFakeServices} from '.';

const TOMORROW = new Date('2027-06-15T09:00');

function buildNotification(id) {
  return {id, title: 'Replace anodes', body: 'Sea Lark', data: {}};
}

async function createServicesWithChannel() {
  const services = createFakeServices();
  await services.notifications.createChannel('Reminders');
  return services;
}

it.each([
  [true, [buildNotification('anodes')]],
  [false, []],
])(
  'displays at the delivery time only with permission (%s)',
  async (isGranted, expected) => {
    const {clock, notifications} = await createServicesWithChannel();
    notifications.setPermission(isGranted);
    await notifications.scheduleNotification(
      buildNotification('anodes'),
      TOMORROW,
    );

    clock.advanceTo(TOMORROW);

    expect(notifications.listDisplayed()).toEqual(expected);
  },
);

it('rejects a delivery time that is not in the future', async () => {
  const {clock, notifications} = await createServicesWithChannel();

  await expect(
    notifications.scheduleNotification(
      buildNotification('anodes'),
      clock.getNow(),
    ),
  ).rejects.toThrow('not in the future');
});

it('rejects a 51st pending notification', async () => {
  const {notifications} = await createServicesWithChannel();
  for (let index = 0; index < 50; index += 1) {
    await notifications.scheduleNotification(
      buildNotification(`alert-${index}`),
      TOMORROW,
    );
  }

  await expect(
    notifications.scheduleNotification(buildNotification('anodes'), TOMORROW),
  ).rejects.toThrow('limit of 50');
});

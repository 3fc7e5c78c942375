import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {
  fillDateField,
  fillTextField,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {launchApp, renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {launchDevicePair} from '../../__tests__/support/sync-device';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import type {FakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';

async function renderBoatDetail(records: TestAccountOptions['records']) {
  const services = await renderApp({records});
  await openBoatDetail();
  return services;
}

function listReminders(services: FakeServices, title: string) {
  return listStoredRecords(services, 'reminder').filter(
    reminder => reminder.title === title,
  );
}

describe('the starter schedule of a twin-engine boat', () => {
  async function openStarterSchedule() {
    const services = await renderBoatDetail({
      boat: [buildBoat()],
      engine: [
        buildEngine({position: 'Port', fuelType: 'petrol'}),
        buildEngine({
          id: generateId(),
          position: 'Starboard',
          fuelType: 'petrol',
        }),
      ],
    });
    await pressButton(/^Starter schedule/);
    return services;
  }

  it('is added in 2 taps from Boat detail', async () => {
    const services = await openStarterSchedule();

    await pressButton('Add 20 reminders');

    expect(listStoredRecords(services, 'reminder')).toHaveLength(20);
  });

  it('leaves out an unticked job', async () => {
    const services = await openStarterSchedule();
    await pressControl('checkbox', 'Replace spark plugs');

    await pressButton('Add 18 reminders');

    expect(listReminders(services, 'Replace spark plugs')).toEqual([]);
  });

  it('counts an adjusted interval from the date last done', async () => {
    const services = await openStarterSchedule();
    await pressButton('Adjust: Antifouling');
    await fillTextField('Every (months)', '24');
    await fillDateField('Last done', '2027-04-01');
    await pressButton('Done');

    await pressButton('Add 20 reminders');

    expect(listReminders(services, 'Antifouling')).toMatchObject([
      {repeatMonths: 24, dueDate: '2029-04-01'},
    ]);
  });

  it('has nothing to add the second time', async () => {
    await openStarterSchedule();
    await pressButton('Add 20 reminders');
    await pressButton(/^Starter schedule/);

    await pressButton('Add reminders');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Tick at least one job that has no reminder yet.',
    );
  });

  it('is added once when saving is repeated after a failed write', async () => {
    const services = await openStarterSchedule();
    services.storage.setWriteFailure(true);
    await pressButton('Add 20 reminders');
    services.storage.setWriteFailure(false);

    await pressButton('Add 20 reminders');

    expect(listStoredRecords(services, 'reminder')).toHaveLength(20);
  });
});

it('copies a reminder to 24 boats in 3 taps from Boat detail', async () => {
  const otherBoats = Array.from({length: 24}, (_, index) =>
    buildOtherBoat({name: `Tender ${index}`}),
  );
  const services = await renderBoatDetail({
    boat: [buildBoat(), ...otherBoats],
    engine: [
      buildEngine(),
      ...otherBoats.map(boat =>
        buildEngine({id: generateId(), boatId: boat.id}),
      ),
    ],
    reminder: [
      buildReminder({engineId: ENGINE_ID, dueHours: 105, repeatHours: 150}),
    ],
  });

  await pressButton(/^Copy reminders/);
  await pressControl('checkbox', 'All other boats');
  await pressButton('Add 24 reminders');

  expect(
    new Set(
      listReminders(services, 'Oil change').map(reminder => reminder.boatId),
    ).size,
  ).toBe(25);
});

it('skips a ticked boat that another device deletes', async () => {
  const deletedBoat = buildOtherBoat({name: 'Tern'});
  const {phone, tablet} = await launchDevicePair({
    boat: [buildBoat(), buildOtherBoat(), deletedBoat],
    reminder: [buildReminder()],
  });
  await tablet.deleteBoat(deletedBoat.id);
  await tablet.runSync();
  await phone.sessionManager.closeSession();
  const services = await launchApp(phone.services);
  await openBoatDetail();
  await pressButton(/^Copy reminders/);
  await pressControl('checkbox', 'All other boats');

  await performAction(() => services.connectivity.setOnline(true));

  expect(
    await screen.findByRole('button', {name: 'Add 1 reminder'}),
  ).toBeVisible();
});

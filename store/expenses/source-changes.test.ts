import {buildBoat, buildService} from '../../__tests__/support/record-builders';
import {
  launchDevicePair,
  syncInOrder,
  type SyncDevice,
} from '../../__tests__/support/sync-device';
import {selectSourceSaveChanges} from './source-changes';

const service = buildService();
const records = {boat: [buildBoat()], service: [service]};

function saveCost(device: SyncDevice, costCents: number | null) {
  const record = {...device.getRecord('service', service.id)!, costCents};
  return device.saveChanges(
    ...selectSourceSaveChanges(
      device.store.getState(),
      {type: 'service', record},
      true,
    ),
  );
}

it('creates one expense when two offline devices add the cost of one service', async () => {
  const {phone, tablet} = await launchDevicePair(records);
  await saveCost(phone, 24000);
  await saveCost(tablet, 24000);

  await syncInOrder(phone, tablet, phone);

  expect(phone.listRecords('expense')).toMatchObject([{amountCents: 24000}]);
});

it('keeps the expense of a cost that was removed and added again', async () => {
  const {phone, tablet} = await launchDevicePair(records);
  for (const costCents of [24000, null, 18000]) {
    await saveCost(phone, costCents);
    await phone.runSync();
  }

  await tablet.runSync();

  expect(tablet.listRecords('expense')).toMatchObject([{amountCents: 18000}]);
});

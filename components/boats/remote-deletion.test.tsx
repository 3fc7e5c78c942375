import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {
  fillTextField,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  BOAT_ID,
  buildBoat,
  buildEngine,
} from '../../__tests__/support/record-builders';
import {launchApp} from '../../__tests__/support/render-app';
import {launchDevicePair} from '../../__tests__/support/sync-device';
import type {FakeServices} from '../../dev/fakes';

describe('a boat that another device deleted', () => {
  let services: FakeServices;

  function pullDeletion() {
    return performAction(() => services.connectivity.setOnline(true));
  }

  beforeEach(async () => {
    const {phone, tablet} = await launchDevicePair({
      boat: [buildBoat()],
      engine: [buildEngine()],
    });
    await tablet.deleteBoat(BOAT_ID);
    await tablet.runSync();
    await phone.sessionManager.closeSession();
    services = await launchApp(phone.services);
  });

  it('is reported by its open Boat detail', async () => {
    await openBoatDetail();

    await pullDeletion();

    expect(await screen.findByText('Boat deleted')).toBeVisible();
  });

  it('gets no reading from an open form', async () => {
    await pressButton('Update hours');
    await fillTextField(/^Engine hours/, '120');

    await pullDeletion();
    await pressButton('Save');

    expect(screen.getByText(/deleted on another device/)).toBeVisible();
  });
});

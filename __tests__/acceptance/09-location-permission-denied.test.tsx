import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {fillTextField, openTab, pressButton} from '../support/interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

describe('using the current position without location permission', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({records: {boat: [buildBoat()]}});
    services.location.setResult({status: 'denied'});
    await openTab('Trips');
    await pressButton('Log trip');
    await pressButton('Use current position for the start');
  });

  it('explains the denial', () => {
    expect(
      screen.getByText(/^Hullkeep isn’t allowed to use your location/),
    ).toBeVisible();
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(services.lifecycle.getSettingsOpenCount()).toBe(1);
  });

  it('saves the trip without coordinates', async () => {
    await fillTextField('From', 'Kiel');
    await pressButton('Save');

    expect(listStoredRecords(services, 'trip')).toMatchObject([
      {
        fromName: 'Kiel',
        startLat: null,
        startLng: null,
        endLat: null,
        endLng: null,
      },
    ]);
  });
});

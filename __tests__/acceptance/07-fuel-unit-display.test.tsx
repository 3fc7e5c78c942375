import {screen, within} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {
  chooseOption,
  fillTextField,
  openTab,
  pressButton,
} from '../support/interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

describe('logging 37.85 L while the fuel unit is gallons', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({
      records: {boat: [buildBoat()]},
      settings: {fuelUnit: 'gal'},
    });
    await openTab('Trips');
    await pressButton('Log trip');
    await fillTextField('From', 'Kiel');
    await chooseOption('L');
    await fillTextField('Fuel used', '37.85');
    await pressButton('Save');
  });

  it('shows 10.0 gal in the Trips list', () => {
    const tripRow = screen.getByRole('button', {name: /^Kiel/});

    expect(within(tripRow).getByText('10.0 gal')).toBeVisible();
  });

  it('stores litres', () => {
    expect(listStoredRecords(services, 'trip')).toMatchObject([
      {fuelUsed: 37.85},
    ]);
  });
});

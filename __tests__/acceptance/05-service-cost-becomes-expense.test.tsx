import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {fillTextField, openTab, pressButton} from '../support/interactions';
import {openMaintenanceForm} from '../support/maintenance-interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

describe('logging a service that cost 240.00, with the expense toggle left on', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({records: {boat: [buildBoat()]}});
    await openMaintenanceForm(services, 'Log service');
    await fillTextField('Title', 'Water pump');
    await fillTextField('Cost', '240.00');
    await pressButton('Save');
  });

  it('stores an expense of 240.00 in category repair', () => {
    expect(listStoredRecords(services, 'expense')).toMatchObject([
      {amountCents: 24_000, category: 'repair', sourceType: 'service'},
    ]);
  });

  it('lists it in Expenses', async () => {
    await openTab('Expenses');

    expect(screen.getByRole('button', {name: /Water pump/})).toHaveTextContent(
      /€240\.00/,
    );
  });

  it('includes it in the June summary', async () => {
    await openTab('Expenses');
    await pressButton('Summaries');

    expect(
      screen.getByRole('button', {name: 'Period: June 2027'}),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: /^Repair/})).toHaveTextContent(
      /€240\.00/,
    );
  });
});

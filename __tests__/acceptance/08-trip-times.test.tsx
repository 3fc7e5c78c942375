import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {fillDateField, openTab, pressButton} from '../support/interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

const END_ERROR = 'The end can’t be before the start.';

describe('saving a trip that ends before it starts', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({
      records: {boat: [buildBoat({homePort: 'Kiel'})]},
    });
    await openTab('Trips');
    await pressButton('Log trip');
    await fillDateField('Start', '2027-06-12 14:00');
    await fillDateField('End', '2027-06-12 13:59');
    await pressButton('Save');
  });

  it('refuses to save', () => {
    expect(listStoredRecords(services, 'trip')).toEqual([]);
  });

  it('shows an error on the end time', () => {
    expect(screen.getByRole('alert', {name: END_ERROR})).toBeVisible();
  });

  it('clears the error when the start is corrected', async () => {
    await fillDateField('Start', '2027-06-12 09:00');

    expect(screen.queryByText(END_ERROR)).toBeNull();
  });
});

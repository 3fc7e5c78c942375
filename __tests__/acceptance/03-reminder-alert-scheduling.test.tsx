import {screen, within} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {
  fillDateField,
  fillTextField,
  performAction,
  pressButton,
} from '../support/interactions';
import {openMaintenanceForm} from '../support/maintenance-interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';

describe('a reminder due in 10 days with 7 lead days', () => {
  let services: FakeServices;

  function advanceClockTo(localTime: string) {
    return performAction(() => services.clock.advanceTo(new Date(localTime)));
  }

  function getReminderRow() {
    return within(screen.getByRole('button', {name: /^Oil change/}));
  }

  beforeEach(async () => {
    services = await renderApp({records: {boat: [buildBoat()]}});
    await openMaintenanceForm(services, 'New reminder');
    await fillTextField('Title', 'Oil change');
    await fillDateField('Due date', '2027-06-24');
    await pressButton('Save');
  });

  it('is upcoming after 2 days', async () => {
    await advanceClockTo('2027-06-16T09:00');

    expect(getReminderRow().getByText('Upcoming')).toBeVisible();
  });

  it('is due after 3 days', async () => {
    await advanceClockTo('2027-06-17T09:00');

    expect(getReminderRow().getByText('Due')).toBeVisible();
  });

  it('does not notify before 09:00 on the third day', async () => {
    await advanceClockTo('2027-06-17T08:59');

    expect(services.notifications.listDisplayed()).toEqual([]);
  });

  it('notifies at 09:00 on the third day', async () => {
    await advanceClockTo('2027-06-17T09:00');

    expect(services.notifications.listDisplayed()).toMatchObject([
      {title: 'Oil change', body: 'Sea Lark: Due in 7 days'},
    ]);
  });
});

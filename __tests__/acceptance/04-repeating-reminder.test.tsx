import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {openTab, pressButton} from '../support/interactions';
import {openHistory, openReminder} from '../support/maintenance-interactions';
import {buildBoat, buildReminder} from '../support/record-builders';
import {relaunchApp, renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

describe('marking an overdue yearly reminder done', () => {
  const reminder = buildReminder({dueDate: '2027-05-20', repeatMonths: 12});
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({
      records: {boat: [buildBoat()], reminder: [reminder]},
    });
    await openReminder('Oil change');
    await pressButton('Mark done');
    await pressButton('Save');
  });

  it('completes the old reminder', () => {
    expect(listStoredRecords(services, 'reminder')).toContainEqual(
      expect.objectContaining({id: reminder.id, completedDate: '2027-06-14'}),
    );
  });

  it('dates a new reminder 12 months after the old due date', () => {
    const openReminders = listStoredRecords(services, 'reminder').filter(
      ({completedDate}) => completedDate === null,
    );

    expect(openReminders).toMatchObject([
      {title: 'Oil change', dueDate: '2028-05-20'},
    ]);
  });

  it('lists only the new reminder in Upcoming after a restart', async () => {
    await relaunchApp(services);
    await openTab('Maintenance');

    expect(screen.getByRole('button', {name: /^Oil change/})).toHaveTextContent(
      /20 May 2028/,
    );
  });

  it('lists the service in History after a restart', async () => {
    await relaunchApp(services);
    await openHistory();

    expect(screen.getByRole('button', {name: /^Oil change/})).toHaveTextContent(
      /14 Jun · Routine/,
    );
  });
});

import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillTextField,
  openTab,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {openHistory} from '../../__tests__/support/maintenance-interactions';
import {
  buildAttachment,
  buildBoat,
  buildEngine,
  buildReading,
  buildReminder,
  buildService,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';

function renderBoat(
  records: TestAccountOptions['records'] = {},
  services = createFakeServices(),
) {
  return renderApp({
    services,
    records: {boat: [buildBoat()], engine: [buildEngine()], ...records},
  });
}

describe('Upcoming', () => {
  it('offers to add a boat before there is one', async () => {
    await renderApp();
    await openTab('Maintenance');

    expect(screen.getByRole('heading', {name: 'No boat yet'})).toBeVisible();
  });

  it('opens the starter schedule while it is empty', async () => {
    await renderBoat();
    await openTab('Maintenance');

    await pressButton('Use a starter schedule');

    expect(
      screen.getByRole('heading', {name: 'Starter schedule'}),
    ).toBeVisible();
  });

  it('shows the state, the interval and both measures of a reminder', async () => {
    await renderBoat({
      reminder: [
        buildReminder({
          engineId: ENGINE_ID,
          dueDate: '2027-10-15',
          dueHours: 87.6,
          repeatMonths: 12,
          repeatHours: 150,
        }),
      ],
    });
    await openTab('Maintenance');

    expect(screen.getByRole('button', {name: /^Oil change/})).toHaveTextContent(
      [
        'Oil change',
        'Overdue',
        'every 150 h or 12 months',
        '12.4 h over',
        '4 months left',
      ].join(''),
    );
  });

  it('does not advance an overdue repeating reminder when it opens again', async () => {
    await renderBoat({
      engine: [buildEngine({hours: 170})],
      reminder: [
        buildReminder({engineId: ENGINE_ID, dueHours: 100, repeatHours: 50}),
      ],
    });
    await openHistory();

    await chooseOption('Upcoming');

    expect(screen.getByText('70 h over')).toBeVisible();
  });

  it('shows the forecast from recent readings', async () => {
    await renderBoat({
      engineHoursReading: [buildReading({hours: 126})],
      reminder: [buildReminder({engineId: ENGINE_ID, dueHours: 168})],
    });
    await openTab('Maintenance');

    expect(screen.getByText('About 3 weeks at your current use')).toBeVisible();
  });

  it('groups many reminders under counts', async () => {
    const upcomingReminders = Array.from({length: 8}, () => buildReminder());
    await renderBoat({
      reminder: [...upcomingReminders, buildReminder({dueDate: '2027-01-01'})],
    });
    await openTab('Maintenance');

    expect(screen.getByRole('heading', {name: '1 overdue'})).toBeVisible();
    expect(screen.getByRole('heading', {name: '8 upcoming'})).toBeVisible();
  });

  it('totals the reminders that match the search', async () => {
    await renderBoat({
      reminder: [
        buildReminder({dueDate: '2027-01-01'}),
        buildReminder(),
        buildReminder({title: 'Anodes'}),
      ],
    });
    await openTab('Maintenance');

    await fillTextField('Search reminders', 'oil');

    expect(screen.getByText('2 reminders · 1 overdue')).toBeVisible();
  });

  it('keeps the search field when nothing matches', async () => {
    await renderBoat({reminder: [buildReminder()]});
    await openTab('Maintenance');

    await fillTextField('Search reminders', 'keel');

    expect(screen.getByText('Nothing found')).toBeVisible();
    expect(screen.getByLabelText('Search reminders')).toHaveDisplayValue(
      'keel',
    );
  });
});

describe('History', () => {
  it('offers to log a service while it is empty', async () => {
    await renderBoat();
    await openHistory();

    await pressButton('Log service');

    expect(screen.getByRole('heading', {name: 'Log service'})).toBeVisible();
  });

  it('groups services by year', async () => {
    await renderBoat({
      service: [
        buildService(),
        buildService(),
        buildService({date: '2026-12-31'}),
      ],
    });
    await openHistory();

    expect(
      screen.getByRole('heading', {name: '2027 · 2 services'}),
    ).toBeVisible();
    expect(
      screen.getByRole('heading', {name: '2026 · 1 service'}),
    ).toBeVisible();
  });

  it('totals the costs', async () => {
    await renderBoat({
      service: [
        buildService({costCents: 24000}),
        buildService({costCents: 550}),
      ],
    });
    await openHistory();

    expect(screen.getByText('2 services · €245.50')).toBeVisible();
  });

  it('marks a service that has a receipt', async () => {
    const service = buildService();
    await renderBoat({
      service: [service],
      attachment: [
        buildAttachment({ownerType: 'service', ownerId: service.id}),
      ],
    });
    await openHistory();

    expect(screen.getByLabelText('1 receipt')).toBeVisible();
  });
});

describe('the permission banner', () => {
  async function renderDeniedPermission() {
    const services = createFakeServices();
    services.notifications.setPermission(false);
    await renderBoat({reminder: [buildReminder()]}, services);
    await openTab('Maintenance');
    return services;
  }

  it('opens the system settings', async () => {
    const {notifications} = await renderDeniedPermission();

    await pressButton('Open Settings');

    expect(notifications.getSettingsOpenCount()).toBe(1);
  });

  it('disappears on return from granting the permission', async () => {
    const {lifecycle, notifications} = await renderDeniedPermission();

    await performAction(() => {
      lifecycle.setForeground(false);
      notifications.setPermission(true);
      lifecycle.setForeground(true);
    });

    expect(screen.queryByRole('button', {name: 'Open Settings'})).toBeNull();
  });
});

describe('Next due on Home', () => {
  it('lists the three earliest reminders', async () => {
    await renderBoat({
      reminder: ['10', '07', '09', '08'].map(month =>
        buildReminder({title: month, dueDate: `2027-${month}-01`}),
      ),
    });

    const buttons = screen.getAllByRole('button', {name: /^Done: /});

    expect(buttons.map(({props}) => props.accessibilityLabel)).toEqual([
      'Done: 07',
      'Done: 08',
      'Done: 09',
    ]);
  });

  it('opens Upcoming from its counts, also after History was shown', async () => {
    await renderBoat({
      reminder: [
        buildReminder({dueDate: '2027-01-01'}),
        buildReminder({dueDate: '2027-06-15'}),
      ],
    });
    await openHistory();
    await openTab('Home');

    await pressButton('1 overdue · 1 due');

    expect(screen.getByRole('radio', {name: 'Upcoming'})).toBeChecked();
  });

  it('offers a new reminder while there is none', async () => {
    await renderBoat();

    await pressButton(/^New reminder/);

    expect(screen.getByRole('heading', {name: 'New reminder'})).toBeVisible();
  });
});

import {screen} from '@testing-library/react-native';
import {createFakeServices, type FakeServices} from '../dev/fakes';
import {openTab, performAction} from './support/interactions';
import {buildBoat, buildReminder} from './support/record-builders';
import {renderApp} from './support/render-app';

describe('a phone whose language is German', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({
      services: createFakeServices({
        now: new Date('2027-06-14T10:00'),
        locale: {language: 'de', formatTag: 'de-DE'},
      }),
      records: {
        boat: [buildBoat({name: 'Seeschwalbe'})],
        reminder: [
          buildReminder({
            title: 'Ölwechsel',
            dueDate: '2027-06-24',
            leadDays: 7,
          }),
        ],
      },
    });
  });

  it('renders screens in German', async () => {
    await openTab('Wartung');

    expect(screen.getByText(/^Noch 10 Tage/)).toBeVisible();
  });

  it('displays notifications in German', async () => {
    await performAction(() =>
      services.clock.advanceTo(new Date('2027-06-17T09:00')),
    );

    expect(services.notifications.listDisplayed()).toMatchObject([
      {title: 'Ölwechsel', body: 'Seeschwalbe: Fällig in 7 Tagen'},
    ]);
  });
});

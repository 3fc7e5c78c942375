import {screen} from '@testing-library/react-native';
import {renderDocument} from '../../__tests__/support/file-interactions';
import {
  fillTextField,
  openTab,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildDocument,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {createOfflineServices} from '../../__tests__/support/test-files';

it('offers to add a boat when there is none', async () => {
  await renderApp();
  await openTab('Documents');

  expect(
    screen.getByRole('button', {name: 'Add your first boat'}),
  ).toBeVisible();
});

it('opens the form from the empty list', async () => {
  await renderApp({records: {boat: [buildBoat()]}});
  await openTab('Documents');
  await pressButton('Add your first document');

  expect(screen.getByRole('heading', {name: 'New document'})).toBeVisible();
});

describe('with an expired licence and a valid policy', () => {
  beforeEach(() =>
    renderApp({
      records: {
        boat: [buildBoat()],
        document: [
          buildDocument({
            type: 'registration',
            title: 'Radio licence',
            expiryDate: '2027-05-31',
          }),
          buildDocument({title: 'Försäkring', expiryDate: '2028-03-01'}),
        ],
      },
    }),
  );

  it('shows only the licence on Home', () => {
    expect(
      screen.getByRole('button', {name: /^(Radio licence|Försäkring)/}),
    ).toHaveTextContent(/Radio licence.*Expired · 31 May/);
  });

  it('opens the licence from Home', async () => {
    await pressButton(/^Radio licence/);

    expect(screen.getByText('Expired 14 days ago.')).toBeVisible();
  });

  it('opens a prefilled renewal from Home', async () => {
    await pressButton('Renew Radio licence');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Radio licence');
  });

  it('groups the list by type', async () => {
    await openTab('Documents');

    expect(
      screen.getAllByRole('heading').map(({props}) => props.children),
    ).toEqual(['Documents', 'Insurance', 'Registration']);
  });

  it('shows totals below the list', async () => {
    await openTab('Documents');

    expect(screen.getByText('2 documents · 1 expired')).toBeVisible();
  });

  it.each(['forsakring', 'insurance lark'])(
    'finds only the policy for %j',
    async query => {
      await openTab('Documents');
      await fillTextField('Search documents', query);

      expect(screen.getByRole('button', {name: /Until/})).toHaveTextContent(
        /^Försäkring/,
      );
    },
  );

  it('says when a search finds nothing', async () => {
    await openTab('Documents');
    await fillTextField('Search documents', 'liferaft');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });
});

describe('offline', () => {
  it('says that a downloaded document is on the phone', async () => {
    const {services} = await renderDocument();
    await performAction(() => services.connectivity.setOnline(false));

    expect(
      screen.getByText('You’re offline. Your document is on this phone.'),
    ).toBeVisible();
  });

  it('counts a document that is not downloaded', async () => {
    await renderDocument({services: createOfflineServices()});

    expect(
      screen.getByText('You’re offline. 1 document isn’t on this phone yet.'),
    ).toBeVisible();
  });
});

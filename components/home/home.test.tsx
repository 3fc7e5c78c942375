import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {generateId} from '../../dev/fakes/generate-id';

const kittiwake = buildOtherBoat();
const TWO_BOATS = {
  boat: [buildBoat(), kittiwake],
  engine: [
    buildEngine({hours: 1262.4, hoursDate: '2027-06-11'}),
    buildEngine({
      id: generateId(),
      boatId: kittiwake.id,
      position: 'Port',
      hours: 510.2,
    }),
    buildEngine({
      id: generateId(),
      boatId: kittiwake.id,
      position: 'Starboard',
      hours: 498.7,
    }),
  ],
};

describe('Home without an active boat', () => {
  it('opens Settings before the first boat is added', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeVisible();
  });

  it('leads to the archived boats', async () => {
    await renderApp({
      records: {boat: [buildBoat({archivedAt: '2027-06-01T12:00:00+00:00'})]},
    });

    await pressButton('Show archived boats');

    expect(screen.getByText('Sea Lark')).toBeOnTheScreen();
  });
});

describe('engine hours on Home', () => {
  it('follows the boat switcher', async () => {
    await renderApp({records: TWO_BOATS});

    await chooseOption('Sea Lark');

    expect(screen.getByText('1,262.4 h')).toBeVisible();
  });

  it("updates every boat's engines under All boats", async () => {
    await renderApp({records: TWO_BOATS});

    await pressButton('Update hours');

    expect(screen.getAllByLabelText(/^Engine hours/)).toHaveLength(3);
  });

  it('offers to add an engine to a boat that has none', async () => {
    await renderApp({records: {boat: [buildBoat()]}});

    await pressButton('Add engine');

    expect(screen.getByRole('heading', {name: 'New engine'})).toBeVisible();
  });
});

describe('an old reading on which a reminder depends', () => {
  beforeEach(() =>
    renderApp({
      records: {
        boat: [buildBoat()],
        engine: [buildEngine({hoursDate: '2027-05-01'})],
        reminder: [buildReminder({engineId: ENGINE_ID, dueHours: 250})],
      },
    }),
  );

  it('is flagged', () => {
    expect(
      screen.getByText(/Sea Lark were last read 44 days ago/),
    ).toBeVisible();
  });

  it('is no longer flagged after a new reading', async () => {
    await pressButton('Update');
    await fillTextField(/^Engine hours/, '100');
    await pressButton('Save');

    expect(screen.getByText('Read today')).toBeVisible();
    expect(screen.queryByText(/last read/)).toBeNull();
  });
});

describe('buttons on Home', () => {
  beforeEach(() => renderApp({records: {boat: [buildBoat()]}}));

  it.each([
    'Boats',
    'Maintenance',
    'Documents',
    'Trips',
    'Expenses',
    'Settings',
  ])('opens %s', async name => {
    await pressButton(name);

    expect(screen.getByRole('heading', {name})).toBeVisible();
  });

  it.each([
    ['Log service', 'Log service'],
    ['Log trip', 'Log trip'],
    ['Add expense', 'New expense'],
  ])('opens the form of "%s"', async (name, expectedTitle) => {
    await pressButton(name);

    expect(screen.getByRole('heading', {name: expectedTitle})).toBeVisible();
  });
});

import {screen, within} from '@testing-library/react-native';
import {
  chooseOption,
  openPickerField,
  openTab,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildExpense,
  buildOtherBoat,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';

const ARCHIVED_BOAT = buildOtherBoat({archivedAt: '2027-06-10T12:00:00+00:00'});

function getRow(name: RegExp) {
  return within(screen.getByRole('button', {name}));
}

beforeEach(() =>
  renderApp({
    records: {
      boat: [buildBoat(), ARCHIVED_BOAT],
      expense: [
        buildExpense({
          category: 'fuel',
          date: '2027-06-01',
          amountCents: 15_000,
        }),
        buildExpense({
          category: 'mooring',
          boatId: ARCHIVED_BOAT.id,
          amountCents: 42_000,
        }),
        buildExpense({
          category: 'mooring',
          currency: 'DKK',
          amountCents: 64_000,
        }),
        buildExpense({
          category: 'fuel',
          date: '2027-05-31',
          amountCents: 20_000,
        }),
        buildExpense({
          category: 'repair',
          date: '2027-05-02',
          amountCents: 18_000,
        }),
      ],
    },
  }),
);

describe('the spend card on Home', () => {
  it('shows the total of this month', () => {
    expect(getRow(/^Spent in June/).getByText('€570.00')).toBeVisible();
  });

  it('shows other currencies', () => {
    expect(screen.getByText('plus DKK 640.00')).toBeVisible();
  });

  it('opens this month although Summaries was left on another period', async () => {
    await pressButton(/^Spent in June/);
    await chooseOption('Year');
    await pressButton(/^Fuel/);
    await openTab('Home');
    await pressButton(/^Spent in June/);

    expect(screen.getByText('+€190.00 (+50%) on May')).toBeVisible();
  });
});

describe('Summaries', () => {
  beforeEach(() => pressButton(/^Spent in June/));

  it('shows the change of the total as an amount and a percentage', () => {
    expect(screen.getByText('+€190.00 (+50%) on May')).toBeVisible();
  });

  it('shows the change of a category as an amount and a percentage', () => {
    expect(screen.getByRole('button', {name: /^Fuel/})).toHaveTextContent(
      /−€50\.00 on May.*−25%/,
    );
  });

  it('shows a dash when the prior total was 0', () => {
    expect(getRow(/^Mooring/).getByText('—')).toBeVisible();
  });

  it('lists a category that fell to zero', () => {
    expect(getRow(/^Repair/).getByText('−100%')).toBeVisible();
  });

  it('describes the chart to screen readers', () => {
    expect(
      screen.getByRole('img', {
        name: 'Bar chart of spend by category: Mooring €420.00, Fuel €150.00',
      }),
    ).toBeVisible();
  });

  it('lists other currencies without conversion', () => {
    expect(getRow(/^Danish krone/).getByText('DKK 640.00')).toBeVisible();
  });

  it('follows the boat switcher', async () => {
    await chooseOption('Sea Lark');

    expect(screen.getByText('−€230.00 (−61%) on May')).toBeVisible();
  });

  it('steps to the previous month', async () => {
    await pressButton('Previous month');

    expect(screen.getByText('+€380.00 (—) on April')).toBeVisible();
  });

  it('picks a month of another year', async () => {
    await openPickerField('Period');
    await pressButton('Previous year');
    await chooseOption('March 2026');

    expect(
      screen.getByRole('button', {name: 'Period: March 2026'}),
    ).toBeVisible();
  });

  it('says when a period has no expenses', async () => {
    await chooseOption('Year');
    await pressButton('Previous year');

    expect(
      screen.getByText('There are no expenses in this year.'),
    ).toBeVisible();
  });

  it('opens the expenses of a category in the month', async () => {
    await pressButton(/^Fuel/);

    expect(screen.getByText('1 expense · €150.00')).toBeVisible();
  });

  it('opens the expenses of a category in the year', async () => {
    await chooseOption('Year');
    await pressButton(/^Fuel/);

    expect(screen.getByText('2 expenses · €350.00')).toBeVisible();
  });

  it('opens the expenses of one month of the year', async () => {
    await chooseOption('Year');
    await pressButton(/^May/);

    expect(screen.getByText('2 expenses · €380.00')).toBeVisible();
  });

  it('opens the expenses in another currency', async () => {
    await pressButton(/^Danish krone/);

    expect(screen.getByText('1 expense · DKK 640.00')).toBeVisible();
  });

  it('opens the expenses of an archived boat', async () => {
    await pressButton(/^Kittiwake \(archived\)/);

    expect(screen.getByText('1 expense · €420.00')).toBeVisible();
  });

  it('returns from the expenses to the same period', async () => {
    await chooseOption('Year');
    await pressButton(/^May/);
    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Period: 2027'})).toBeVisible();
  });
});

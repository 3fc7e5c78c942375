import {screen} from '@testing-library/react-native';
import {
  fillTextField,
  openTab,
  pressButton,
} from '../../../__tests__/support/interactions';
import {
  buildBoat,
  buildExpense,
  buildReminder,
  buildTrip,
} from '../../../__tests__/support/record-builders';
import {renderApp} from '../../../__tests__/support/render-app';

const LISTS = [
  {
    tab: 'Maintenance',
    field: 'Title',
    records: {
      reminder: [
        buildReminder({title: 'Edited'}),
        buildReminder({title: 'Unrelated'}),
      ],
    },
  },
  {
    tab: 'Trips',
    field: 'Notes',
    records: {
      trip: [
        buildTrip({fromName: 'Edited', toName: null}),
        buildTrip({fromName: 'Unrelated', toName: null}),
      ],
    },
  },
  {
    tab: 'Expenses',
    field: 'Notes',
    records: {
      expense: [
        buildExpense({notes: 'Edited'}),
        buildExpense({notes: 'Unrelated'}),
      ],
    },
  },
];

it.each(LISTS)(
  'does not render another row of $tab again when a record is saved',
  async ({tab, field, records}) => {
    await renderApp({records: {boat: [buildBoat()], ...records}});
    await openTab(tab);
    // A render gives the element a new props object.
    const initialProps = screen.getByText('Unrelated').props;

    await pressButton(/Edited/);
    await fillTextField(field, 'Edited again');
    await pressButton('Save');

    expect(screen.getByText('Unrelated').props).toBe(initialProps);
  },
);

import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildBoat, buildTrip} from '../../__tests__/support/record-builders';
import {
  KITTIWAKE,
  JUNE_TRIP,
  MAY_TRIP,
  openTrips,
} from '../../__tests__/support/trip-fixtures';

describe('the Trips list', () => {
  it('asks for a boat first', async () => {
    await openTrips({boat: [], engine: []});

    expect(screen.getByText('Add a boat to start its trip log.')).toBeVisible();
  });

  it('offers the first trip while it is empty', async () => {
    await openTrips();
    await pressButton('Log your first trip');

    expect(screen.getByRole('heading', {name: 'Log trip'})).toBeVisible();
  });

  it('shows automatic logging as disabled', async () => {
    await openTrips();

    expect(
      screen.getByRole('button', {name: 'Auto GPS logging — coming soon'}),
    ).toBeDisabled();
  });

  it('groups trips by the month in which they were recorded, newest first', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});

    const headings = screen.getAllByRole('heading', {name: /2027$/});
    expect(headings.map(heading => heading.props.children)).toEqual([
      'June 2027',
      'May 2027',
    ]);
  });

  it('shows the duration and engine time of a trip', async () => {
    await openTrips({trip: [JUNE_TRIP]});

    expect(screen.getByText('7 h 10 min · engine 3.2 h')).toBeVisible();
  });

  it('derives engine time regardless of the trips of other boats', async () => {
    const otherTrip = buildTrip({
      boatId: KITTIWAKE.id,
      startAt: '2027-06-05T09:00:00+02:00',
    });
    await openTrips({
      boat: [buildBoat(), KITTIWAKE],
      trip: [otherTrip, JUNE_TRIP],
    });

    expect(
      screen.getByText('Sea Lark · 7 h 10 min · engine 3.2 h'),
    ).toBeVisible();
  });

  it('totals trips, fuel and fuel per engine hour', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});

    expect(
      screen.getByText('2 trips · 11.5 L fuel · 2.5 L per engine hour'),
    ).toBeVisible();
  });

  it('totals only the trips that match the search', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});
    await fillTextField('Search trips', 'sonderborg');

    expect(screen.getByText('1 trip · 3.5 L fuel')).toBeVisible();
  });

  it('says when nothing matches the search', async () => {
    await openTrips({trip: [JUNE_TRIP]});
    await fillTextField('Search trips', 'Oslo');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  it('hides the trips of other boats', async () => {
    await openTrips({boat: [buildBoat(), KITTIWAKE], trip: [JUNE_TRIP]});
    await chooseOption('Kittiwake');

    expect(screen.getByText('No trips yet')).toBeVisible();
  });
});

import {
  buildReading,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {
  findPreviousReading,
  getManualReading,
  listTripReadings,
  sortReadingsNewestFirst,
} from './engine-hours';

function buildReadings(...rows: [string, number][]) {
  return rows.map(([date, hours]) =>
    getManualReading(buildReading({date, hours})),
  );
}

describe('listTripReadings', () => {
  const engineHours = [{engineId: ENGINE_ID, hours: 120}];

  it('dates a reading by the local end of the trip', () => {
    const trip = buildTrip({endAt: '2027-06-13T00:30:00+02:00', engineHours});

    expect(listTripReadings(trip)).toMatchObject([{date: '2027-06-13'}]);
  });

  it('dates a reading by the start of a trip that has no end', () => {
    const trip = buildTrip({startAt: '2027-06-11T09:00:00+02:00', engineHours});

    expect(listTripReadings(trip)).toMatchObject([{date: '2027-06-11'}]);
  });
});

describe('findPreviousReading', () => {
  it('ignores later dates', () => {
    const readings = buildReadings(['2027-06-01', 100], ['2027-08-01', 140]);

    expect(findPreviousReading(readings, '2027-07-01')?.hours).toBe(100);
  });

  it('ignores higher readings of the same date', () => {
    const readings = buildReadings(['2027-06-01', 100], ['2027-06-01', 108]);

    expect(findPreviousReading(readings, '2027-06-01', 104)?.hours).toBe(100);
  });

  it('returns undefined before the first reading', () => {
    const readings = buildReadings(['2027-06-01', 100]);

    expect(findPreviousReading(readings, '2027-05-31')).toBeUndefined();
  });
});

describe('sortReadingsNewestFirst', () => {
  it('orders by date, then by hours', () => {
    const readings = buildReadings(
      ['2027-06-01', 900],
      ['2027-06-02', 101],
      ['2027-06-02', 105],
    );

    expect(sortReadingsNewestFirst(readings).map(({hours}) => hours)).toEqual([
      105, 101, 900,
    ]);
  });
});

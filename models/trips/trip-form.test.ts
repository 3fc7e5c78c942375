import {
  buildEngine,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {createI18n} from '../../translations';
import {createFormatters} from '../formatters';
import type {Engine, Trip} from '../records';
import {
  createTripFormSchema,
  getTripFields,
  getTripFormValues,
  type TripFormValues,
} from './trip-form';
import {truncateToMinute} from './trip-times';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

function parseForm(
  trip: Trip,
  edits: Partial<TripFormValues>,
  engines: Engine[] = [],
) {
  const values = getTripFormValues(
    trip,
    {engines, fuelUnit: 'gal', addsExpense: true},
    formatters,
  );
  return createTripFormSchema({t, formatTag: 'en-GB'}, trip).safeParse({
    ...values,
    ...edits,
  });
}

function submitForm(
  trip: Trip,
  edits: Partial<TripFormValues>,
  engines: Engine[] = [],
) {
  return getTripFields(parseForm(trip, edits, engines).data!, trip, engines);
}

function listInvalidFields(edits: Partial<TripFormValues>) {
  return (
    parseForm(buildTrip(), edits).error?.issues.map(issue =>
      issue.path.join('.'),
    ) ?? []
  );
}

describe('the trip form schema', () => {
  it('accepts an end equal to the start', () => {
    expect(listInvalidFields({endAt: '2027-06-11T09:00:00+02:00'})).toEqual([]);
  });

  it('reports an early end together with other errors', () => {
    expect(
      listInvalidFields({fromName: ' ', endAt: '2027-06-11T08:59:00+02:00'}),
    ).toEqual(['fromName', 'endAt']);
  });

  it('compares instants when the trip crossed a time zone', () => {
    const trip = buildTrip({
      startAt: '2027-06-11T09:00:00+02:00',
      endAt: '2027-06-11T08:45:00+01:00',
    });

    expect(parseForm(trip, {}).success).toBe(true);
  });

  it('refuses negative fuel', () => {
    expect(listInvalidFields({fuelUsed: '-1'})).toEqual(['fuelUsed']);
  });
});

describe('getTripFields', () => {
  it('stores gallons as unrounded litres', () => {
    expect(submitForm(buildTrip(), {fuelUsed: '10'}).fuelUsed).toBeCloseTo(
      37.8541,
      10,
    );
  });

  it('keeps the stored litres when the fuel is not edited', () => {
    expect(
      submitForm(buildTrip({fuelUsed: 8.4}), {notes: 'SW 4'}).fuelUsed,
    ).toBe(8.4);
  });

  it('keeps the UTC offset when a time recorded in another zone is corrected', () => {
    const trip = buildTrip({startAt: '2027-06-11T09:00:00-09:30'});

    expect(
      submitForm(trip, {startAt: '2027-06-11T09:30:00+01:00'}).startAt,
    ).toBe('2027-06-11T09:30:00-09:30');
  });

  it('adds the offset of a replaced meter', () => {
    const engine = buildEngine({
      meterReplacements: [{date: '2027-05-01', offsetHours: 900}],
    });

    expect(
      submitForm(buildTrip(), {meterHours: {[ENGINE_ID]: '30'}}, [engine])
        .engineHours,
    ).toEqual([{engineId: ENGINE_ID, hours: 930}]);
  });

  describe('with a stored reading', () => {
    const trip = buildTrip({engineHours: [{engineId: ENGINE_ID, hours: 120}]});

    it('removes the reading when its field is cleared', () => {
      expect(
        submitForm(trip, {meterHours: {[ENGINE_ID]: ''}}, [buildEngine()])
          .engineHours,
      ).toEqual([]);
    });

    it('keeps the reading when its engine is missing', () => {
      expect(submitForm(trip, {}).engineHours).toEqual([
        {engineId: ENGINE_ID, hours: 120},
      ]);
    });

    it('removes the reading when the trip moves to another boat', () => {
      expect(submitForm(trip, {boatId: 'other'}).engineHours).toEqual([]);
    });
  });
});

describe('truncateToMinute', () => {
  it('removes the seconds', () => {
    expect(truncateToMinute(new Date('2027-06-11T09:00:59.900Z'))).toEqual(
      new Date('2027-06-11T09:00:00Z'),
    );
  });
});

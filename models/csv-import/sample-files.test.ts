import {
  FORMULA_EXPENSES_CSV,
  GALLON_TRIPS_CSV,
  GERMAN_EXPENSES_CSV,
  LUBELOGGER_FUEL_CSV,
  LUBELOGGER_SERVICES_CSV,
  parseCsv,
  parseCsvRow,
} from '../../__tests__/support/csv-files';

const US_OPTIONS = {locale: 'en-US', defaultCurrency: 'USD'};

describe('a German expense sheet', () => {
  const {recordDrafts, errors} = parseCsv('expense', GERMAN_EXPENSES_CSV, {
    locale: 'de-DE',
  });

  it('gives one expense for each data row', () => {
    expect(recordDrafts).toEqual([
      {
        boatName: null,
        date: '2026-06-01',
        amountCents: 1250,
        currency: 'EUR',
        category: 'fuel',
        notes: 'Kanister für Außenborder',
      },
      {
        boatName: null,
        date: '2026-06-14',
        amountCents: 125000,
        currency: 'EUR',
        category: 'mooring',
        notes: 'Sommer',
      },
    ]);
  });

  it('reports the total row only', () => {
    expect(errors).toEqual([{lineNumber: 6, errorCode: 'totalRow'}]);
  });
});

describe('a LubeLogger service export', () => {
  const {recordDrafts, details} = parseCsv(
    'service',
    LUBELOGGER_SERVICES_CSV,
    US_OPTIONS,
  );

  it('gives a service with its cost, hours and two-line note', () => {
    expect(recordDrafts[0]).toMatchObject({
      date: '2026-03-04',
      title: 'Water pump',
      costCents: 123450,
      currency: 'USD',
      engineHours: 412,
      notes: 'Used the "heavy duty" kit\nKeep the old housing',
    });
  });

  it('reads $0.00 as no cost', () => {
    expect(recordDrafts[1]).toMatchObject({
      date: '2026-11-20',
      costCents: null,
      engineHours: 468,
    });
  });

  it('lists Tags as an ignored column', () => {
    expect(details.ignoredColumnIndexes).toEqual([5]);
  });
});

describe('a LubeLogger fuel export', () => {
  it('gives fuel expenses', () => {
    expect(
      parseCsvRow('expense', LUBELOGGER_FUEL_CSV, US_OPTIONS),
    ).toMatchObject({date: '2026-06-14', amountCents: 5625, category: 'fuel'});
  });

  it('gives trips with fuel, cost and hours', () => {
    expect(parseCsvRow('trip', LUBELOGGER_FUEL_CSV, US_OPTIONS)).toMatchObject({
      fromName: '—',
      fuelUsed: 12.5,
      fuelCostCents: 5625,
      engineHours: [{engineName: null, hours: 420}],
    });
  });
});

describe('a trip log in gallons', () => {
  const {recordDrafts, errors} = parseCsv('trip', GALLON_TRIPS_CSV, US_OPTIONS);

  it('stores litres', () => {
    expect(recordDrafts).toMatchObject([
      {fromName: 'North Ramp', toName: 'Gull Island', fuelUsed: 37.8541},
    ]);
  });

  it('reports the line of 30 February', () => {
    expect(errors).toEqual([{lineNumber: 3, errorCode: 'invalidDate'}]);
  });
});

it('keeps a note that looks like a formula as text', () => {
  expect(
    parseCsvRow('expense', FORMULA_EXPENSES_CSV, {defaultCurrency: 'GBP'}),
  ).toMatchObject({date: '2026-03-04', amountCents: 500, notes: '=SUM(A1:A9)'});
});

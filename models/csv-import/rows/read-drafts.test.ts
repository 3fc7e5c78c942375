import {parseCsv, parseCsvRow} from '../../../__tests__/support/csv-files';

describe('services', () => {
  const parseService = line =>
    parseCsvRow('service', `Date,Title,Hours,Cost,Notes\n2026-06-01,${line}`);

  it('reads hours with their unit', () => {
    expect(parseService('Oil,412.5 h')).toMatchObject({engineHours: 412.5});
  });

  it('reports a distance in the hours column', () => {
    expect(parseService('Oil,412 km')).toBe('unknownUnit');
  });

  it('keeps a cost of 0', () => {
    expect(parseService('Oil,,0')).toMatchObject({costCents: 0});
  });

  it('shortens a long title and keeps it in the notes', () => {
    expect(parseService('a'.repeat(81))).toMatchObject({
      title: `${'a'.repeat(79)}…`,
      notes: 'a'.repeat(81),
    });
  });

  it('does not cut a title inside a surrogate pair', () => {
    expect(parseService('🚤'.repeat(41)).title).toBe(`${'🚤'.repeat(39)}…`);
  });

  it('reports notes above 4,000 characters', () => {
    expect(parseService(`Oil,,,${'a'.repeat(4001)}`)).toBe('textTooLong');
  });

  it('keeps the hours of a second engine in the notes', () => {
    expect(
      parseCsvRow(
        'service',
        'Date,Job,Port hours,Stbd hours\n2026-06-01,Oil,510,498',
      ),
    ).toMatchObject({
      engineName: 'Port',
      engineHours: 510,
      notes: 'Stbd hours: 498',
    });
  });
});

describe('expenses', () => {
  it.each([
    'MOORING',
    'Hafengebühr',
    'amarre',
    'Place de port',
    'Ormeggio',
    'Liggeld',
  ])('reads the category %s', name => {
    expect(
      parseCsvRow('expense', `Date,Amount,Category\n2026-06-01,1,${name}`),
    ).toMatchObject({category: 'mooring', notes: null});
  });

  it('keeps an unknown category in the notes, and says so', () => {
    expect(
      parseCsv('expense', 'Date,Amount,Category\n2026-06-01,1,Crane').details
        .rows,
    ).toMatchObject([
      {
        draft: {category: 'other', notes: 'Category: Crane'},
        adjustments: ['unknownCategory'],
      },
    ]);
  });

  it('takes the category from the description when no column holds it', () => {
    expect(
      parseCsvRow('expense', 'Date,Amount,Description\n2026-06-01,1,Diesel'),
    ).toMatchObject({category: 'fuel', notes: 'Diesel'});
  });

  it.each([
    ['40', 'fuel'],
    ['0', 'other'],
  ])('reads a row of %s litres as %s', (litres, expected) => {
    expect(
      parseCsvRow('expense', `Date,Amount,Litres\n2026-06-01,1,${litres}`)
        .category,
    ).toBe(expected);
  });

  it('reports a row that is marked as income', () => {
    expect(
      parseCsvRow(
        'expense',
        'Date,Type,Category,Amount\n2026-06-01,Income,Other,500',
      ),
    ).toBe('negativeAmount');
  });

  it('joins a description and a comment', () => {
    expect(
      parseCsvRow(
        'expense',
        'Date,Amount,Description,Comment\n2026-06-01,1,Rope,Paid cash',
      ).notes,
    ).toBe('Rope\nComment: Paid cash');
  });
});

describe('trips', () => {
  const parseTrip = (headers, cells, options) =>
    parseCsvRow(
      'trip',
      `Date;From;${headers}\n2026-06-01;Kiel;${cells}`,
      options,
    );

  it.each([
    ['Fuel', '10', 37.8541],
    ['Fuel (L)', '10', 10],
    ['Litres', '10', 10],
    ['Fuel (gal)', '10 l', 10],
    ['Fuel (imp gal)', '10', 45.4609],
    ['Fuel;Unit', '10;L', 10],
  ])(
    'converts %s of %s to litres on a phone set to gallons',
    (headers, cells, expected) => {
      expect(parseTrip(headers, cells, {fuelUnit: 'gal'}).fuelUsed).toBeCloseTo(
        expected,
        6,
      );
    },
  );

  it('reads hours for each engine', () => {
    expect(
      parseTrip('Port engine hours;Hours stbd', '510.2;498.7').engineHours,
    ).toEqual([
      {engineName: 'Port', hours: 510.2},
      {engineName: 'stbd', hours: 498.7},
    ]);
  });

  it.each(['54,375;-4,125', "54°22.5'N;4°07.5'W", 'N 54° 22′ 30″;W 4° 7′ 30″'])(
    'reads the position %s',
    cells => {
      expect(parseTrip('Lat;Lon', cells)).toMatchObject({
        startLat: expect.closeTo(54.375, 6),
        startLng: expect.closeTo(-4.125, 6),
      });
    },
  );

  it.each([
    ['negativeNumber', 'Fuel', '-3'],
    ['unknownUnit', 'Fuel', '50%'],
    ['invalidCoordinate', 'Lat;Lon', '91;10'],
    ['invalidCoordinate', 'Lat;Lon', '54 N;10 O'],
    ['incompletePosition', 'Lat;Lon', '54;'],
  ])('reports %s for %s of %s', (expected, headers, cells) => {
    expect(parseTrip(headers, cells)).toBe(expected);
  });
});

describe('reminders', () => {
  const parseReminder = line =>
    parseCsvRow(
      'reminder',
      `Task,Due date,Due hours,Repeat months,Repeat hours,Lead days\n${line}`,
    );

  it('defaults to 7 lead days', () => {
    expect(parseReminder('Oil,,600')).toMatchObject({
      dueHours: 600,
      leadDays: 7,
    });
  });

  it.each([
    ['2 years', 24],
    ['Every 6 months', 6],
    ['Annually', 12],
  ])('reads the interval %s as %d months', (text, expected) => {
    expect(parseReminder(`Oil,2027-06-01,,${text}`).repeatMonths).toBe(
      expected,
    );
  });

  it.each(['FALSE', 'No', 'nein'])(
    'leaves a reminder open when Done is %s',
    text => {
      expect(
        parseCsvRow('reminder', `Task,Due,Done?\nOil,2027-06-01,${text}`),
      ).toMatchObject({completedDate: null});
    },
  );

  it('does not import a checked task as open', () => {
    expect(parseCsvRow('reminder', 'Task,Due,Done?\nOil,2026-06-01,TRUE')).toBe(
      'invalidDate',
    );
  });

  it('reads an interval of 0 as none', () => {
    expect(parseReminder('Oil,2027-06-01,,0,0')).toMatchObject({
      repeatMonths: null,
      repeatHours: null,
    });
  });

  it.each([
    ['missingDue', 'Oil'],
    ['repeatWithoutDue', 'Oil,2027-06-01,,,100'],
    ['outOfRange', 'Oil,2027-06-01,,601'],
    ['outOfRange', 'Oil,2027-06-01,,,,61'],
    ['tooManyDecimals', 'Oil,2027-06-01,,1.5'],
    ['textTooLong', `${'a'.repeat(81)},2027-06-01`],
  ])('reports %s for %s', (expected, line) => {
    expect(parseReminder(line)).toBe(expected);
  });
});

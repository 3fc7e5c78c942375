import {parseCsv, parseCsvRow} from '../../../__tests__/support/csv-files';

function parseDates(cells, options) {
  const {recordDrafts, errors, details} = parseCsv(
    'expense',
    ['Date;Amount', ...cells.map(cell => `${cell};1`)].join('\n'),
    options,
  );
  return {
    dates: recordDrafts.map(draft => draft.date),
    errors,
    ambiguity: details.ambiguities.dateOrder,
  };
}

describe('date spellings', () => {
  it.each([
    '2026-03-04',
    '2026/3/4',
    '20260304',
    '4.3.26',
    '4. 3. 2026',
    '04-03-2026',
    'Wed 04/03/2026',
    '46085',
    '4-Mar-26',
    'March 4th, 2026',
    'Mittwoch, 4. März 2026',
    '4 de marzo de 2026',
    'mer. 4 mars 2026',
    '4 marzo 2026',
    '4 mrt 2026',
    '04/03/2026 11:30 PM',
    '2026-03-04T23:30:00-05:00',
  ])('reads %s', text => {
    expect(parseDates([text]).dates).toEqual(['2026-03-04']);
  });

  it('reads the two-digit year 98 as 1998', () => {
    expect(parseDates(['14/6/98']).dates).toEqual(['1998-06-14']);
  });

  it('reads a leading "mar." as Tuesday', () => {
    expect(parseDates(['mar. 2 juin 2026']).dates).toEqual(['2026-06-02']);
  });

  it.each([
    '29/02/2026',
    '13/13/2026',
    '2026-13-01',
    'June 2026',
    '14/06',
    '2026',
    '1/6/0206',
    '3-5 June 2026',
    'before 1 June 2026',
  ])('reports %s', text => {
    expect(parseDates([text]).errors).toEqual([
      {lineNumber: 2, errorCode: 'invalidDate'},
    ]);
  });
});

describe('day and month order', () => {
  const US = {locale: 'en-US'};

  it('follows the column against the locale', () => {
    expect(parseDates(['04/03/2026', '14/03/2026'], US)).toMatchObject({
      dates: ['2026-03-04', '2026-03-14'],
      ambiguity: null,
    });
  });

  it('follows a day above 12 in a date that does not exist', () => {
    expect(parseDates(['04/07/2026', '30/02/2026'], US).dates).toEqual([
      '2026-07-04',
    ]);
  });

  it('follows the locale in an ambiguous column, and says so', () => {
    expect(parseDates(['04/03/2026'], US)).toMatchObject({
      dates: ['2026-04-03'],
      ambiguity: {format: 'monthFirst', exampleText: '04/03/2026'},
    });
  });

  it('puts the day first in a date with full stops', () => {
    expect(parseDates(['04.03.2026'], US).dates).toEqual(['2026-03-04']);
  });

  it('follows a pattern in the header', () => {
    expect(
      parseCsvRow('expense', 'Date (MM/DD/YYYY),Amount\n04/03/2026,1'),
    ).toMatchObject({date: '2026-04-03'});
  });

  it('follows the chosen order', () => {
    expect(parseDates(['26-06-14'], {dateOrder: 'yearFirst'}).dates).toEqual([
      '2026-06-14',
    ]);
  });

  it('reports a date that contradicts its column', () => {
    expect(
      parseDates(['14/03/2026', '15/03/2026', '03/16/2026']).errors,
    ).toEqual([{lineNumber: 4, errorCode: 'invalidDate'}]);
  });
});

describe('trip times', () => {
  const parseTrip = line =>
    parseCsvRow('trip', `Date;Start time;End date;End time\n${line}`);

  it.each([
    ['14:30', 14, 30],
    ['2:30 pm', 14, 30],
    ['12:05 AM', 0, 5],
    ['14h30', 14, 30],
    ['14.30 Uhr', 14, 30],
    ['0930', 9, 30],
    ['', 0, 0],
  ])('reads "%s" in the time zone of the phone', (text, hour, minute) => {
    expect(new Date(parseTrip(`2026-07-04;${text}`).startAt)).toEqual(
      new Date(2026, 6, 4, hour, minute),
    );
  });

  it.each([
    ['2026-07-04T09:30:00-03:30', '2026-07-04T09:30:00-03:30'],
    ['2026-07-04 09:30 +0200', '2026-07-04T09:30:00+02:00'],
    ['2026-07-04T09:30:00.000Z', '2026-07-04T09:30:00+00:00'],
  ])('keeps the UTC offset of %s', (text, expected) => {
    expect(parseTrip(text).startAt).toBe(expected);
  });

  it('ends an overnight passage on the next day', () => {
    expect(parseTrip('2026-07-04;22:00;;06:00').endAt).toMatch(
      /^2026-07-05T06:00:00/,
    );
  });

  it.each([
    ['invalidTime', '2026-07-04;25:00'],
    ['invalidTime', '2026-07-04;09:00-11:00'],
    ['endBeforeStart', '2026-07-04;22:00;2026-07-04;06:00'],
  ])('reports %s for %s', (expected, line) => {
    expect(parseTrip(line)).toBe(expected);
  });
});

import {
  addDays,
  addMonths,
  countDaysBetween,
  toIsoDate,
  toLocalDate,
} from './dates';

it('keeps a calendar date through a local Date', () => {
  expect(toIsoDate(toLocalDate('2027-06-01'))).toBe('2027-06-01');
});

it('keeps the wall-clock time of another time zone', () => {
  expect(toLocalDate('2027-06-01T23:30:00+09:30').getHours()).toBe(23);
});

it('clamps added months to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('adds days across a year boundary', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
});

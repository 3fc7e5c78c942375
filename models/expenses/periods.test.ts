import {convertPeriod, shiftPeriod} from './periods';

describe('shiftPeriod', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2027-12', 1, '2028-01'],
    ['2027', -1, '2026'],
  ])('moves %s by %d to %s', (period, periodCount, expected) => {
    expect(shiftPeriod(period, periodCount)).toBe(expected);
  });
});

describe('convertPeriod', () => {
  it.each([
    ['2026-03', 'year', '2026'],
    ['2026-03', 'month', '2026-03'],
    ['2027', 'month', '2027-06'],
    ['2026', 'month', '2026-12'],
  ] as const)('converts %s to the %s %s', (period, unit, expected) => {
    expect(convertPeriod(period, unit, '2027-06-14')).toBe(expected);
  });
});

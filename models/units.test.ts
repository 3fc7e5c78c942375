import {convertFieldToMetric} from './units';

it('converts an edited value', () => {
  expect(convertFieldToMetric(10, 'gal', 20)).toBeCloseTo(37.8541, 10);
});

it('keeps the stored value while the field shows it', () => {
  expect(convertFieldToMetric(33.79, 'ft', 10.3)).toBe(10.3);
});

import {getExpiryStatus} from './expiry';

it.each([
  ['yesterday', '2027-06-13', 'expired'],
  ['today', '2027-06-14', 'expiresSoon'],
  ['in 30 days', '2027-07-14', 'expiresSoon'],
  ['in 31 days', '2027-07-15', 'valid'],
])('gives the status of an expiry %s', (_name, expiryDate, expected) => {
  expect(getExpiryStatus(expiryDate, '2027-06-14')).toBe(expected);
});

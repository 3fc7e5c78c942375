import {getRetryDelayMs} from './retry-delay';

it('doubles with each failure', () => {
  expect([1, 2, 3].map(count => getRetryDelayMs(count, 0))).toEqual([
    2000, 4000, 8000,
  ]);
});

it('stops growing at five minutes', () => {
  expect(getRetryDelayMs(5000, 0)).toBe(300_000);
});

it('is halved by the largest jitter', () => {
  expect(getRetryDelayMs(1, 1)).toBe(1000);
});

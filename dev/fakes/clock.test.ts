import {createFakeClock} from './clock';

it('fires due timers in order, each at its own time', () => {
  const clock = createFakeClock(new Date(0));
  const firingTimesMs = [];
  for (const delayMs of [300, 100, 501, 500]) {
    clock.startTimer(
      () => firingTimesMs.push(clock.getNow().getTime()),
      delayMs,
    );
  }

  clock.advanceBy(500);

  expect(firingTimesMs).toEqual([100, 300, 500]);
});

it('does not fire a cancelled timer', () => {
  const clock = createFakeClock(new Date(0));
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 100);

  cancelTimer();
  clock.advanceBy(100);

  expect(callback).not.toHaveBeenCalled();
});

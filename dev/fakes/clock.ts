import type {ClockService} from '../../services/clock-service';

export interface FakeClock extends ClockService {
  advanceBy(durationMs: number): void;
  /** Fires due timers synchronously, in order, each at its own time. */
  advanceTo(time: Date): void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function createFakeClock(startTime: Date): FakeClock {
  const timers = new Set<Timer>();
  let nowMs = startTime.getTime();

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  function advanceTo(time: Date): void {
    const endTimeMs = time.getTime();
    if (endTimeMs < nowMs) {
      throw new Error(`time ${time.toISOString()} is before the clock's time`);
    }
    let timer = findNextTimer(endTimeMs);
    while (timer) {
      timers.delete(timer);
      nowMs = timer.dueTimeMs;
      timer.callback();
      timer = findNextTimer(endTimeMs);
    }
    nowMs = endTimeMs;
  }

  return {
    getNow: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = {dueTimeMs: nowMs + Math.max(delayMs, 0), callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceBy: durationMs => advanceTo(new Date(nowMs + durationMs)),
    advanceTo,
  };
}

/** A `delayMs` of 0 resolves without the clock advancing. */
export async function waitForDelay(
  clock: ClockService,
  delayMs: number,
): Promise<void> {
  if (delayMs > 0) {
    await new Promise<void>(resolve => clock.startTimer(resolve, delayMs));
  }
}

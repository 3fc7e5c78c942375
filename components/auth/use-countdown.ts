import {useEffect, useState} from 'react';
import {useServices} from '../common/app-hooks';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts by the clock, because timers pause while the user reads the code in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const {clock} = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() =>
    clock.getNow().getTime(),
  );
  const [nowMs, setNowMs] = useState(startTimeMs);
  const elapsedSeconds = Math.round(Math.max(nowMs - startTimeMs, 0) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);

  useEffect(() => {
    if (remainingSeconds > 0) {
      return clock.startTimer(() => setNowMs(clock.getNow().getTime()), 1000);
    }
  }, [clock, nowMs, remainingSeconds]);

  return {
    remainingSeconds,
    restartCountdown: () => setStartTimeMs(clock.getNow().getTime()),
  };
}

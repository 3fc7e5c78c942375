import type {Unsubscribe} from './subscription';

export interface ClockService {
  getNow(): Date;
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: ClockService = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/**
 * Doubles with each failure. `jitter`, from 0 to 1, removes up to half of the
 * delay, so that devices do not all return at once after a server restart.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return Math.round(delayMs * (1 - jitter / 2));
}

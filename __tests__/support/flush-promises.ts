import {setImmediate} from 'node:timers/promises';

/** Waits until every promise that does not depend on a timer has settled. */
export function flushPromises() {
  return setImmediate();
}

import type {Trip} from '../records';

/** "Kiel → Marstal", or the departure alone. */
export function formatRoute({fromName, toName}: Trip): string {
  return toName === null ? fromName : `${fromName} → ${toName}`;
}

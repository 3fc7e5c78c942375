import type {Money} from '../money';
import type {Boat} from '../records';
import {createSearchFilter} from '../search';

/** Reminders are overdue or due. Documents are expired or expiring. */
export const ATTENTION_KINDS = [
  'overdue',
  'due',
  'expired',
  'expiring',
] as const;
type AttentionKind = (typeof ATTENTION_KINDS)[number];
export type AttentionCounts = Record<AttentionKind, number>;

/** What the fleet view shows for one boat. */
export interface BoatSummary {
  boat: Boat;
  counts: AttentionCounts;
  /** This year's spend, one total for each currency. */
  yearSpend: readonly Money[];
}

export function isBoatArchived(boat: Boat): boolean {
  return boat.archivedAt !== null;
}

/** Orders missed dates before approaching ones, and archived boats last. */
export function compareUrgency(
  first: BoatSummary,
  second: BoatSummary,
): number {
  return (
    Number(isBoatArchived(first.boat)) - Number(isBoatArchived(second.boat)) ||
    countMissed(second) - countMissed(first) ||
    countApproaching(second) - countApproaching(first)
  );
}

function countMissed({counts}: BoatSummary): number {
  return counts.overdue + counts.expired;
}

function countApproaching({counts}: BoatSummary): number {
  return counts.due + counts.expiring;
}

export function sumAttentionCounts(
  summaries: readonly BoatSummary[],
  kind: AttentionKind,
): number {
  return summaries.reduce((total, {counts}) => total + counts[kind], 0);
}

export const filterBoatSummaries = createSearchFilter(({boat}: BoatSummary) => [
  boat.name,
  boat.make,
  boat.model,
  boat.homePort,
  boat.registrationNo,
  boat.hullId,
]);

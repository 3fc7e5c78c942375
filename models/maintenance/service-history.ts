import {getIsoYear} from '../dates';
import {sumByCurrency, type Money} from '../money';
import type {ServiceRecord} from '../records';

export type ServiceKind = ServiceRecord['kind'];

export const SERVICE_KINDS: readonly ServiceKind[] = [
  'routine',
  'repair',
  'inspection',
];

export interface ServiceHistory {
  services: readonly ServiceRecord[];
  countByYear: ReadonlyMap<string, number>;
  /** One for each currency. */
  costTotals: readonly Money[];
}

export function buildServiceHistory(
  services: readonly ServiceRecord[],
  defaultCurrency: string,
): ServiceHistory {
  const countByYear = new Map<string, number>();
  const costs: Money[] = [];
  for (const {date, costCents, currency} of services) {
    const year = getIsoYear(date);
    countByYear.set(year, (countByYear.get(year) ?? 0) + 1);
    if (costCents) {
      costs.push({amountCents: costCents, currency});
    }
  }
  return {
    services,
    countByYear,
    costTotals: sumByCurrency(costs, defaultCurrency),
  };
}

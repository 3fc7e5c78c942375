import type {TFunction} from 'i18next';
import type {LinkedRecordCount} from '../../models/boats/boat-deletion';
import {getMakeAndModel} from '../../models/engines/engine-text';
import type {Formatters} from '../../models/formatters';
import type {Money} from '../../models/money';
import type {Boat} from '../../models/records';
import {joinDetails} from '../common/join-details';

/** "Hallberg-Rassy 342 · 2009", or an empty string. */
export function formatBoatModel(boat: Boat): string {
  return joinDetails(getMakeAndModel(boat), boat.year?.toString());
}

/** "€4,120.00 + DKK 640.00" */
export function formatAmounts(
  totals: readonly Money[],
  {formatMoney}: Formatters,
): string {
  return totals
    .map(({amountCents, currency}) => formatMoney(amountCents, currency))
    .join(' + ');
}

export function formatYearSpend(
  totals: readonly Money[],
  t: TFunction,
  formatters: Formatters,
): string {
  return totals.length === 0
    ? t('boats.fleet.noSpend')
    : t('boats.fleet.yearSpend', {amount: formatAmounts(totals, formatters)});
}

export function formatDeletionWarning(
  counts: readonly LinkedRecordCount[],
  canArchive: boolean,
  t: TFunction,
): string {
  const lines = counts.map(({type, count}) =>
    t(`boats.deletion.counts.${type}`, {count}),
  );
  const warning =
    lines.length > 0
      ? t('boats.deletion.withRecords', {records: lines.join('\n')})
      : t('boats.deletion.withoutRecords');
  return canArchive
    ? `${warning}\n\n${t('boats.deletion.archiveHint')}`
    : warning;
}

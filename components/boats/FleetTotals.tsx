import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ATTENTION_KINDS,
  sumAttentionCounts,
  type BoatSummary,
} from '../../models/boats/fleet';
import {sumByCurrency} from '../../models/money';
import {selectDefaultCurrency} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {ListTotals, type Total} from '../common/list/ListTotals';
import {formatAmounts} from './boat-text';

export function FleetTotals({
  summaries,
}: {
  summaries: readonly BoatSummary[];
}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const currency = useAppSelector(selectDefaultCurrency);
  const spend = sumByCurrency(
    summaries.flatMap(({yearSpend}) => yearSpend),
    currency,
  );
  const totals: Total[] = [
    {
      figure: formatters.formatNumber(summaries.length),
      label: t('boats.fleet.totals.boats', {count: summaries.length}),
    },
  ];
  for (const kind of ATTENTION_KINDS) {
    const count = sumAttentionCounts(summaries, kind);
    if (count > 0) {
      totals.push({
        figure: formatters.formatNumber(count),
        label: t(`boats.fleet.totals.${kind}`, {count}),
      });
    }
  }
  return (
    <>
      <ListTotals totals={totals} />
      {spend.length > 0 && (
        <ListTotals
          totals={[
            {
              figure: formatAmounts(spend, formatters),
              label: t('boats.fleet.totals.yearSpend'),
            },
          ]}
        />
      )}
    </>
  );
}

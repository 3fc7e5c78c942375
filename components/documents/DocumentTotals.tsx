import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Document} from '../../models/records';
import {selectDocumentCounts} from '../../store/documents/document-selectors';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {ListTotals} from '../common/list/ListTotals';

export function DocumentTotals({
  documents,
}: {
  documents: readonly Document[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {expiredCount, expiresSoonCount} = useAppSelector(state =>
    selectDocumentCounts(state, documents),
  );
  const counts = [
    {name: 'documents', count: documents.length},
    {name: 'expired', count: expiredCount},
    {name: 'expiresSoon', count: expiresSoonCount},
  ] as const;
  return (
    <ListTotals
      totals={counts
        .filter(({count}) => count > 0)
        .map(({name, count}) => ({
          figure: formatNumber(count),
          label: t(`documents.totals.${name}`, {count}),
        }))}
    />
  );
}

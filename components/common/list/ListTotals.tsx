import {Fragment, type ReactElement} from 'react';
import {AppText} from '../AppText';

export interface Total {
  figure: string;
  /** Follows the figure: "reminders", "per engine hour". */
  label?: string;
}

/** The line below a list: "4 reminders · 1 overdue". */
export function ListTotals({totals}: {totals: readonly Total[]}): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {totals.map(({figure, label}, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <AppText variant="action" color="accent">
            {figure}
          </AppText>
          {label && `\u00a0${label}`}
        </Fragment>
      ))}
    </AppText>
  );
}

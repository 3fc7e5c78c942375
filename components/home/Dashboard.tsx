import type {ReactElement} from 'react';
import {ExpiringDocumentsSection} from '../documents/ExpiringDocumentsSection';
import {MonthSpendCard} from '../expenses/MonthSpendCard';
import {NextDueSection} from '../maintenance/NextDueSection';
import {HomeLayout} from './HomeLayout';
import {HoursPanel} from './HoursPanel';
import {QuickActions} from './QuickActions';
import {ShortcutGrid} from './ShortcutGrid';
import {StaleHoursBanner} from './StaleHoursBanner';

/** Home for the boats chosen in the switcher. */
export function Dashboard(): ReactElement {
  return (
    <HomeLayout panel={<HoursPanel />}>
      <StaleHoursBanner />
      <NextDueSection />
      <QuickActions />
      <MonthSpendCard />
      <ExpiringDocumentsSection />
      <ShortcutGrid />
    </HomeLayout>
  );
}

import {useSyncExternalStore, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {App} from '../../App';
import type {Unsubscribe} from '../../services/subscription';
import type {FakeServices} from '../fakes';
import {DevelopmentPanel} from './panel/DevelopmentPanel';
import {DialogHost} from './views/DialogHost';
import {NotificationBanner} from './views/NotificationBanner';

// The same query as in page.css.
const wideWindowQuery = window.matchMedia('(min-width: 1040px)');

function subscribeToWidth(listener: () => void): Unsubscribe {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

export function Preview({services}: {services: FakeServices}): ReactNode {
  const isWide = useSyncExternalStore(
    subscribeToWidth,
    () => wideWindowQuery.matches,
  );
  return (
    <>
      <App services={services} />
      <DialogHost dialogs={services.dialogs} />
      <NotificationBanner notifications={services.notifications} />
      {isWide &&
        createPortal(<DevelopmentPanel services={services} />, document.body)}
    </>
  );
}

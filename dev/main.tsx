import {createRoot} from 'react-dom/client';
import {openSampleAccount} from './demo/open-sample-account';
import {emulateDisplay} from './preview/emulate-display';
import {Preview} from './preview/Preview';
import {createPreviewServices} from './preview/services';
import {loadIndexedDbTables} from './preview/services/indexed-db-tables';
import {buildUrlWithOption, readUrlOptions} from './preview/url-options';

const root = createRoot(document.getElementById('app') as HTMLElement);

async function launchPreview(): Promise<void> {
  const options = readUrlOptions();
  document.documentElement.lang = options.locale.language;
  emulateDisplay(options.fontScale);

  const openTable = await loadIndexedDbTables();
  const services = createPreviewServices(options, openTable);
  if (options.account) {
    await openSampleAccount(services, openTable, options.account);
    // A reload relaunches the app as it was left, even signed out.
    window.history.replaceState(null, '', buildUrlWithOption('account', null));
  }

  await window.hullkeepBeforeLaunch?.(services);
  window.hullkeepPreview = services;
  root.render(<Preview services={services} />);
}

launchPreview().catch(error => {
  root.render(<p role="alert">The preview failed to start: {String(error)}</p>);
  throw error;
});

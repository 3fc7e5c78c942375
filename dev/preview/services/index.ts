import {
  createFakeServer,
  createFakeServices,
  type FakeServices,
} from '../../fakes';
import type {FakeClock} from '../../fakes/clock';
import type {FakeConnectivity} from '../../fakes/connectivity';
import type {OpenTable} from '../../fakes/table';
import type {UrlOptions} from '../url-options';
import {createBrowserViews} from '../views';
import {
  printHtml,
  resizeToJpeg,
  saveAsDownload,
  selectBrowserFiles,
} from './browser-files';
import {createTransports} from './transports';

const CLOCK_TICK_MS = 25;

/** Creates the fakes, and replaces the parts that a browser can really do. */
export function createPreviewServices(
  {now, locale}: UrlOptions,
  openTable: OpenTable,
): FakeServices {
  const server = createFakeServer(openTable);
  const fakes = createFakeServices({now, locale, server, openTable});
  const {readBytes, writeBytes, writeTemporaryFile} = fakes.fileStorage;

  advanceInRealTime(fakes.clock);
  fakes.notifications.setPermission(true);
  fakes.pickers.setDefaultSelector(selectBrowserFiles);
  trackConnectivity(fakes.connectivity);
  document.addEventListener('visibilitychange', () =>
    fakes.lifecycle.setForeground(!document.hidden),
  );

  return {
    ...fakes,
    ...createTransports(fakes),
    views: createBrowserViews(fakes),
    crashReports: {
      ...fakes.crashReports,
      recordError(error, operation) {
        fakes.crashReports.recordError(error, operation);
        console.error(operation, error);
      },
    },
    images: {
      ...fakes.images,
      convertToJpeg: async (uri, maxEdgePx) =>
        writeTemporaryFile(await resizeToJpeg(readBytes(uri), maxEdgePx)),
    },
    printing: {
      ...fakes.printing,
      async printToPdf(html, paperSize) {
        const uri = await fakes.printing.printToPdf(html, paperSize);
        writeBytes(uri, await printHtml(html, paperSize));
        return uri;
      },
    },
    sharing: {
      ...fakes.sharing,
      async shareFiles(files) {
        await fakes.sharing.shareFiles(files);
        files.forEach(file => saveAsDownload(readBytes(file.uri), file));
      },
    },
  };
}

function advanceInRealTime(clock: FakeClock): void {
  let previousTimeMs = Date.now();
  setInterval(() => {
    const elapsedMs = Math.max(0, Date.now() - previousTimeMs);
    previousTimeMs += elapsedMs;
    clock.advanceBy(elapsedMs);
  }, CLOCK_TICK_MS);
}

/** Follows the browser's state. Like airplane mode, being offline survives a reload. */
function trackConnectivity(connectivity: FakeConnectivity): void {
  connectivity.setOnline(sessionStorage.getItem('isOnline') !== 'false');
  connectivity.subscribe(isOnline =>
    sessionStorage.setItem('isOnline', String(isOnline)),
  );
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
}

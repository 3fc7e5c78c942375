import {createFakeServices} from '../../dev/fakes';
import {
  getJobKey,
  type ExportRequest,
} from '../../models/data-export/export-job';
import type {Attachment} from '../../models/records';
import {
  exportRequested,
  selectExportJob,
} from '../../store/data-export/export-jobs-slice';
import {createRestoredServices} from './export-account';
import {flushPromises} from './flush-promises';
import {buildAttachment, buildBoat, buildService} from './record-builders';
import {
  getOpenSession,
  launchSession,
  type TestAccountOptions,
} from './test-account';

export const SERVICE = buildService();

export async function openExportAccount(
  records: TestAccountOptions['records'] = {},
  services = createFakeServices(),
) {
  await createRestoredServices({
    services,
    records: {boat: [buildBoat()], service: [SERVICE], ...records},
  });
  const sessionManager = await launchSession(services);
  const {store} = getOpenSession(sessionManager).accountStore;
  await flushPromises();

  function getJob(request: ExportRequest) {
    return selectExportJob(store.getState(), getJobKey(request));
  }

  async function runExport(request: ExportRequest) {
    store.dispatch(exportRequested(request));
    await flushPromises();
    return getJob(request);
  }

  return {services, sessionManager, store, getJob, runExport};
}

export function buildReceipts(
  count: number,
  overrides: Partial<Attachment> = {},
) {
  return Array.from({length: count}, (_, sortIndex) =>
    buildAttachment({
      ownerType: 'service',
      ownerId: SERVICE.id,
      mime: 'image/jpeg',
      sortIndex,
      ...overrides,
    }),
  );
}

export function buildExpectedJob(...omissionReasons: string[]) {
  return {
    status: 'ready',
    result: {omittedFiles: omissionReasons.map(reason => ({reason}))},
  };
}

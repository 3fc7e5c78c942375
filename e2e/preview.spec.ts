import {expect, test} from '@playwright/test';
import {buildSampleAccount} from '../dev/demo/sample-accounts';
import {API_PATH} from '../dev/preview/routes';
import {getBoatId, RECORD_TYPES} from '../models/records';
import {createServerSession, generateEmail, openPreview} from './support';

const MAX_CHANGE_COUNT = 500;

for (const accountName of ['demo', 'fleet', 'long'] as const) {
  test(`the server accepts every record of the ${accountName} account`, async ({
    request,
  }) => {
    const {headers} = await createServerSession(request, generateEmail());
    const url = `${API_PATH}/records`;
    const {syncEpoch} = await (await request.get(url, {headers})).json();
    const {records} = buildSampleAccount(accountName, '2027-06-14');
    const changes = RECORD_TYPES.flatMap(type =>
      records[type].map(data => ({
        type,
        id: data.id,
        boatId: getBoatId(data),
        baseRevision: 0,
        data,
      })),
    );

    while (changes.length > 0) {
      const data = {syncEpoch, changes: changes.splice(0, MAX_CHANGE_COUNT)};
      const {results} = await (await request.post(url, {headers, data})).json();
      expect(results.filter(result => result.status !== 'applied')).toEqual([]);
    }
  });
}

test('a file survives a round trip to the server', async ({page, request}) => {
  const session = await createServerSession(request, generateEmail());
  await openPreview(page);

  const downloadedText = await page.evaluate(async token => {
    const {fileStorage, fileTransfer, generateId} = window.hullkeepPreview;
    const bytes = new TextEncoder().encode('%PDF-1.4 policy');
    const transfer = {signal: new AbortController().signal, onProgress() {}};
    const storageKey = await fileTransfer.uploadFile(token, {
      ...transfer,
      id: generateId(),
      ownerType: 'document',
      ownerId: generateId(),
      mime: 'application/pdf',
      uri: fileStorage.writeTemporaryFile(bytes),
    });
    const uri = await fileTransfer.downloadFile(token, {
      ...transfer,
      storageKey,
      expectedSizeBytes: bytes.length,
    });
    return fileStorage.readText(uri);
  }, session.token);

  expect(downloadedText).toBe('%PDF-1.4 policy');
});

test('the proxy authenticates the event socket', async ({page, request}) => {
  const session = await createServerSession(request, generateEmail());
  await openPreview(page);

  const event = await page.evaluate(({token, headers}) => {
    const {eventSocket, httpClient} = window.hullkeepPreview;
    return new Promise((onEvent, onClose) =>
      eventSocket.openSocket(token, {
        onOpen: () =>
          httpClient.patch('/account', {fuelUnit: 'gal'}, {headers}),
        onEvent,
        onClose,
      }),
    );
  }, session);

  expect(event).toEqual({type: 'account.updated'});
});

test('a sample account stays open after a reload', async ({page}) => {
  await openPreview(page, {account: 'demo'});

  await page.reload();

  await expect(page.getByText('Kittiwake').first()).toBeVisible();
});

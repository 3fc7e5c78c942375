import {buildFileBytes, createFakeServices} from '.';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {ConnectionError} from '../../services/api-errors';

const EMAIL = 'owner@example.com';

it('times out a request after 10 s on the fake clock', async () => {
  const {clock, httpClient, server} = createFakeServices();
  server.setResponseDelay(60_000);
  const request = httpClient.post('/auth/request', {email: EMAIL});
  await flushPromises();

  clock.advanceBy(10_000);

  await expect(request).rejects.toThrow(ConnectionError);
});

it('stores nothing after an aborted upload', async () => {
  const {fileStorage, fileTransfer, server} = createFakeServices();
  const controller = new AbortController();
  fileTransfer.setDelay(1_000);
  const upload = fileTransfer.uploadFile(server.createSession(EMAIL).token, {
    id: 'photo',
    ownerType: 'boat',
    ownerId: 'boat',
    mime: 'image/jpeg',
    uri: fileStorage.writeTemporaryFile(buildFileBytes('image/jpeg')),
    signal: controller.signal,
    onProgress: jest.fn(),
  });

  controller.abort();

  await expect(upload).rejects.toThrow(ConnectionError);
  expect(server.listFiles(EMAIL)).toEqual([]);
});

it('closes an open socket on going offline', async () => {
  const {connectivity, eventSocket, server} = createFakeServices();
  const calls = [];
  eventSocket.openSocket(server.createSession(EMAIL).token, {
    onOpen: () => calls.push('open'),
    onEvent: () => calls.push('event'),
    onClose: () => calls.push('close'),
  });

  connectivity.setOnline(false);
  await flushPromises();

  expect(calls).toEqual(['open', 'close']);
});

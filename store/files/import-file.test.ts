import {
  importDraft,
  openFileAccount,
  type FileAccount,
} from '../../__tests__/support/file-account';
import {buildSelectedFile, MEGABYTE} from '../../__tests__/support/test-files';
import {importFile} from './import-file';

let account: FileAccount;

beforeEach(async () => {
  account = await openFileAccount();
});

function listAllFiles() {
  const {fileStorage} = account.services;
  return [
    ...fileStorage.listStoredFiles(),
    ...fileStorage.listTemporaryFiles(),
  ];
}

it('stores a PDF of exactly 20 MB', async () => {
  const file = buildSelectedFile('application/pdf', {sizeBytes: 20 * MEGABYTE});

  await expect(importDraft(account, file)).resolves.toMatchObject({
    mime: 'application/pdf',
    sizeBytes: 20_971_520,
  });
});

it('re-encodes HEIC content named a.jpg as JPEG', async () => {
  const file = buildSelectedFile('image/heic', {fileName: 'a.jpg'});

  await expect(importDraft(account, file)).resolves.toMatchObject({
    mime: 'image/jpeg',
  });
});

it('re-encodes a JPEG too, which removes its location', async () => {
  await importDraft(account, buildSelectedFile('image/jpeg'));

  expect(account.services.images.listConversions()).toMatchObject([
    {maxEdgePx: 3000},
  ]);
});

it('leaves only the stored copy of an image', async () => {
  const draft = await importDraft(account, buildSelectedFile('image/png'));

  expect(listAllFiles()).toEqual([draft.relativePath]);
});

describe.each([
  {
    name: 'a PDF one byte above 20 MB',
    buildFile: () =>
      buildSelectedFile('application/pdf', {sizeBytes: 20 * MEGABYTE + 1}),
    code: 'tooLarge',
  },
  {
    name: 'a 25 MB image that would be small after resizing',
    buildFile: () => buildSelectedFile('image/png', {sizeBytes: 25 * MEGABYTE}),
    code: 'tooLarge',
  },
  {
    name: 'an empty file',
    buildFile: () => ({fileName: 'a.pdf', bytes: new Uint8Array()}),
    code: 'empty',
  },
  {
    name: 'other content named a.pdf',
    buildFile: () => ({fileName: 'a.pdf', bytes: new Uint8Array(64)}),
    code: 'unsupportedType',
  },
])('$name', ({buildFile, code}) => {
  it(`is refused as ${code}`, async () => {
    await expect(importDraft(account, buildFile())).rejects.toMatchObject({
      code,
    });
  });

  it('leaves no file', async () => {
    await importDraft(account, buildFile()).catch(() => undefined);

    expect(listAllFiles()).toEqual([]);
  });
});

it('refuses an image that cannot be decoded', async () => {
  account.services.images.setUndecodable(true);

  await expect(
    importDraft(account, buildSelectedFile('image/heic')),
  ).rejects.toMatchObject({code: 'undecodable'});
});

it('refuses a picked URI that has no file', async () => {
  const pickedFile = {uri: 'file:///temporary/missing', fileName: null};

  await expect(
    account.store.dispatch(
      importFile(pickedFile, {maxEdgePx: 3000, acceptsPdf: true}),
    ),
  ).rejects.toMatchObject({code: 'unreadable'});
});

it('reports a full disk', async () => {
  const pendingImport = importDraft(account);
  account.services.fileStorage.setDiskFull(true);

  await expect(pendingImport).rejects.toMatchObject({code: 'diskFull'});
});

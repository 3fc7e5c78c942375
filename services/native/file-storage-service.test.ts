import {
  listCacheFileNames,
  readFileText,
  writeCacheFile,
} from '../../__tests__/native/test-files';
import {fileStorageService as fileStorage} from './file-storage-service';
import {moveToTemporaryDirectory} from './file-system';

function storeText(relativePath: string, text: string) {
  return fileStorage.storeFile(writeCacheFile('picked', text), relativePath);
}

function readStoredText(relativePath: string) {
  return readFileText(fileStorage.resolveUri(relativePath));
}

it('creates the directories of a stored file', async () => {
  await storeText('account/files/a.pdf', 'policy');

  expect(readStoredText('account/files/a.pdf')).toBe('policy');
});

it('resolves a path with reserved URI characters to the same file', async () => {
  await storeText('a%40b #1/é?.pdf', 'policy');

  expect(readStoredText('a%40b #1/é?.pdf')).toBe('policy');
});

it('decodes a percent-encoded URI', async () => {
  const uri = writeCacheFile('100% cover.pdf', 'policy');

  expect(await fileStorage.getSizeBytes(uri)).toBe(6);
});

it('replaces an existing destination', async () => {
  await storeText('a.pdf', 'old');
  await storeText('a.pdf', 'new');

  expect(readStoredText('a.pdf')).toBe('new');
});

it('keeps the destination when the source is missing', async () => {
  const uri = writeCacheFile('picked', 'policy');
  await fileStorage.storeFile(uri, 'a.pdf');

  await expect(fileStorage.storeFile(uri, 'a.pdf')).rejects.toMatchObject({
    code: 'unreadable',
  });
  expect(readStoredText('a.pdf')).toBe('policy');
});

it('returns a null size for a missing file', async () => {
  expect(
    await fileStorage.getSizeBytes(fileStorage.resolveUri('a.pdf')),
  ).toBeNull();
});

it('reads leading bytes above 127', async () => {
  const uri = writeCacheFile('a.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));

  expect(await fileStorage.readLeadingBytes(uri, 2)).toEqual(
    Uint8Array.of(0xff, 0xd8),
  );
});

it('reads no leading bytes from an empty file', async () => {
  const uri = writeCacheFile('a.jpg', '');

  expect(await fileStorage.readLeadingBytes(uri, 2)).toHaveLength(0);
});

it('lists files but not subdirectories', async () => {
  await storeText('files/a.pdf', 'a');
  await storeText('files/nested/b.pdf', 'b');

  expect(await fileStorage.listFiles('files')).toEqual(['files/a.pdf']);
});

it('lists no files in a missing directory', async () => {
  expect(await fileStorage.listFiles('files')).toEqual([]);
});

it('accepts the removal of a missing file', async () => {
  await expect(
    fileStorage.removeFile(fileStorage.resolveUri('a.pdf')),
  ).resolves.toBeUndefined();
});

it('clears temporary files but not the caches of other libraries', async () => {
  writeCacheFile('http-cache/journal', 'entries');
  await moveToTemporaryDirectory(writeCacheFile('picked.jpg', 'image'));

  await fileStorage.clearTemporaryFiles();

  expect(listCacheFileNames()).toEqual(['journal']);
});

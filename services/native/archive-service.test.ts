import {readFileSync, writeFileSync} from 'node:fs';
import {subscribe, zip} from 'react-native-zip-archive';
import {getFSInfo} from '../../__tests__/native/mock-react-native-fs';
import {
  listCacheFileNames,
  readFileText,
  writeCacheFile,
} from '../../__tests__/native/test-files';
import type {ZipRequest} from '../archive-service';
import {archiveService} from './archive-service';

jest.mock('react-native-zip-archive', () => ({
  subscribe: jest.fn(() => ({remove: jest.fn()})),
  zip: jest.fn(),
}));

// The mock archive is the content of both staged files.
jest.mocked(zip).mockImplementation(async (directory, zipPath) => {
  const contents = ['trips.csv', 'Documents/Policy.pdf'].map(path =>
    readFileSync(`${directory}/${path}`, 'utf8'),
  );
  writeFileSync(zipPath, contents.join('|'));
  jest.mocked(subscribe).mock.lastCall[0]({progress: 1});
  return zipPath;
});

function createZip(overrides: Partial<ZipRequest> = {}) {
  return archiveService.createZip({
    fileName: 'Sea Lark.zip',
    entries: [
      {path: 'trips.csv', buildText: () => 'Ærø'},
      {
        path: 'Documents/Policy.pdf',
        sourceUri: writeCacheFile('source.pdf', 'policy'),
      },
    ],
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

it('archives text and file entries under their paths', async () => {
  expect(readFileText(await createZip())).toBe('Ærø|policy');
});

it('removes the staged copies', async () => {
  await createZip();

  expect(listCacheFileNames().sort()).toEqual(['Sea Lark.zip', 'source.pdf']);
});

it('reports staging and compression as one range', async () => {
  const onProgress = jest.fn();

  await createZip({onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

it('leaves no file when compression fails', async () => {
  jest.mocked(zip).mockRejectedValueOnce(new Error('write failed: ENOSPC'));

  await expect(createZip()).rejects.toMatchObject({code: 'diskFull'});
  expect(listCacheFileNames()).toEqual(['source.pdf']);
});

it('reports a full disk when the ZIP file would not fit', async () => {
  getFSInfo.mockResolvedValueOnce({freeSpace: 10});

  await expect(createZip()).rejects.toMatchObject({code: 'diskFull'});
});

it('builds no further entry after an abort', async () => {
  const controller = new AbortController();
  const buildText = jest.fn(() => 'text');

  const result = createZip({
    entries: ['boats.csv', 'trips.csv'].map(path => ({path, buildText})),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow();
  expect(buildText).toHaveBeenCalledTimes(1);
});

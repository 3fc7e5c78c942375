import {rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import Share from 'react-native-share';
import {readFileText, writeCacheFile} from '../../__tests__/native/test-files';
import type {SharedFile} from '../share-service';
import {shareService} from './share-service';

jest.mock('react-native-share', () => ({open: jest.fn()}));

function buildFile(text: string, relativePath = `${text}.pdf`) {
  return {
    uri: writeCacheFile(relativePath, text),
    fileName: 'Policy #1.pdf',
    mime: 'application/pdf',
  };
}

/** Returns the options that the library received. */
async function shareFiles(...files: SharedFile[]) {
  await shareService.shareFiles(files);
  return jest.mocked(Share.open).mock.lastCall[0];
}

it('shares a copy under the percent-encoded file name', async () => {
  const {url} = await shareFiles(buildFile('policy'));

  expect(url).toMatch(/\/Caches\/.+\/Policy%20%231\.pdf$/);
});

it('keeps an earlier copy with the same name', async () => {
  const {url} = await shareFiles(buildFile('first'));
  await shareFiles(buildFile('second'));

  expect(readFileText(url)).toBe('first');
});

it('shares several files in one sheet, in order', async () => {
  const {urls} = await shareFiles(buildFile('first'), buildFile('second'));

  expect(urls.map(readFileText)).toEqual(['first', 'second']);
});

it('does not copy a temporary file that already has its name', async () => {
  const file = buildFile('policy', 'temporary/export/Policy #1.pdf');

  expect((await shareFiles(file)).url).toBe(file.uri);
});

it('rejects a temporary file that the system has evicted', async () => {
  const file = buildFile('policy', 'temporary/export/Policy #1.pdf');
  rmSync(fileURLToPath(file.uri));

  await expect(shareFiles(file)).rejects.toMatchObject({code: 'unreadable'});
});

it('does not treat cancelling as a failure', async () => {
  const {failOnCancel} = await shareFiles(buildFile('policy'));

  expect(failOnCancel).toBe(false);
});

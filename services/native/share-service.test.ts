import Share from 'react-native-share';
import {readFileText, writeCacheFile} from '../../__tests__/native/test-files';
import {shareService} from './share-service';

jest.mock('react-native-share', () => ({open: jest.fn()}));

async function shareText(text: string) {
  await shareService.shareFile({
    uri: writeCacheFile('source.pdf', text),
    fileName: 'Policy #1.pdf',
    mime: 'application/pdf',
  });
  return jest.mocked(Share.open).mock.lastCall[0];
}

it('shares a copy under the percent-encoded file name', async () => {
  const {url} = await shareText('policy');

  expect(url).toMatch(/\/Caches\/.+\/Policy%20%231\.pdf$/);
});

it('keeps an earlier copy with the same name', async () => {
  const {url} = await shareText('first');
  await shareText('second');

  expect(readFileText(url)).toBe('first');
});

it('does not treat cancelling as a failure', async () => {
  const {failOnCancel} = await shareText('policy');

  expect(failOnCancel).toBe(false);
});

import {printToFileAsync} from 'expo-print';
import {writeCacheFile} from '../../__tests__/native/test-files';
import {printService} from './print-service';

jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));

it('encodes a JPEG as a data URI', async () => {
  const uri = writeCacheFile('a.jpg', Uint8Array.of(0xff, 0xd8, 0xff));

  expect(await printService.encodeImage(uri)).toBe(
    'data:image/jpeg;base64,/9j/',
  );
});

it.each([
  ['a4', {width: 595, height: 842}],
  ['letter', {width: 612, height: 792}],
])('prints %s at its size in points', async (paperSize, expectedSize) => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({uri: writeCacheFile('Print/a.pdf', 'pages')});

  await printService.printToPdf('<p>History</p>', paperSize);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedSize),
  );
});

import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {readFileText, writeCacheFile} from '../../__tests__/native/test-files';
import {pickerService} from './picker-service';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

describe('images', () => {
  it('returns no files when cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await pickerService.pickImages(5)).toEqual([]);
  });

  it('drops no image when the picker ignores maxCount', async () => {
    const assets = ['a', 'b', 'c'].map(name => ({
      uri: writeCacheFile(`${name}.jpg`, name),
    }));
    jest.mocked(launchImageLibrary).mockResolvedValue({assets});

    const files = await pickerService.pickImages(2);

    expect(files.map(file => readFileText(file.uri))).toEqual(['a', 'b', 'c']);
  });

  it('returns the other images when one has no file', async () => {
    const assets = [
      {uri: 'file:///missing.jpg'},
      {uri: writeCacheFile('b.jpg', 'b')},
    ];
    jest.mocked(launchImageLibrary).mockResolvedValue({assets});

    const files = await pickerService.pickImages(2);

    expect(readFileText(files[1].uri)).toBe('b');
  });

  it.each([
    ['permission', 'cameraDenied'],
    ['camera_unavailable', 'cameraUnavailable'],
  ])('maps the camera error %s to %s', async (errorCode, expectedCode) => {
    jest.mocked(launchCamera).mockResolvedValue({errorCode});

    await expect(pickerService.takePhoto()).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('reports a camera that iOS blocks as denied', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await expect(pickerService.takePhoto()).rejects.toMatchObject({
      code: 'cameraDenied',
    });
    platform.restore();
  });
});

describe('documents', () => {
  function mockDocument(content: string) {
    jest.mocked(pick).mockResolvedValue([
      {
        uri: 'content://documents/1',
        name: 'Policy.pdf',
        size: content.length,
      },
    ]);
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'success',
        localUri: writeCacheFile('copy/document.tmp', content),
      },
    ]);
  }

  it('returns a local copy with the original name', async () => {
    mockDocument('policy');

    const [file] = await pickerService.pickDocument();

    expect(file.fileName).toBe('Policy.pdf');
    expect(readFileText(file.uri)).toBe('policy');
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns no files for %s',
    async code => {
      jest.mocked(pick).mockRejectedValue({code});

      expect(await pickerService.pickDocument()).toEqual([]);
    },
  );

  it('rejects an empty file', async () => {
    mockDocument('');

    await expect(pickerService.pickSpreadsheet()).rejects.toMatchObject({
      code: 'empty',
    });
  });

  it('rejects a document above 20 MB by its reported size', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([{uri: 'content://documents/1', size: 20_971_521}]);

    await expect(pickerService.pickDocument()).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  it('rejects a failed copy with its cause', async () => {
    mockDocument('policy');
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        {status: 'error', copyError: 'write failed: ENOSPC'},
      ]);

    await expect(pickerService.pickDocument()).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

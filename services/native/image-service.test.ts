import {ImageManipulator} from 'expo-image-manipulator';
import {readFileText, writeCacheFile} from '../../__tests__/native/test-files';
import {imageService} from './image-service';

jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({
      uri: writeCacheFile('ImageManipulator/a.jpg', 'jpeg'),
    })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return {context, image};
}

function convertImage() {
  return imageService.convertToJpeg('file:///a.heic', 2048);
}

it.each([
  [4000, 3000, {width: 2048}],
  [3000, 4000, {height: 2048}],
])(
  'scales the longer edge of a %i × %i image',
  async (width, height, expectedSize) => {
    const {context} = mockImage(width, height);

    await convertImage();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it('does not enlarge a small image', async () => {
  const {context} = mockImage(800, 600);

  await convertImage();

  expect(context.resize).not.toHaveBeenCalled();
});

it('re-encodes a small image, which removes its metadata', async () => {
  mockImage(800, 600);

  expect(readFileText(await convertImage())).toBe('jpeg');
});

it('rejects an image that cannot be rendered as undecodable', async () => {
  mockImage(800, 600).context.renderAsync.mockRejectedValue(
    new Error('corrupt'),
  );

  await expect(convertImage()).rejects.toMatchObject({code: 'undecodable'});
});

it('releases native memory when saving fails', async () => {
  const {context, image} = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(convertImage()).rejects.toThrow();
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

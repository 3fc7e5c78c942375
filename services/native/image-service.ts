import {Image} from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import {FileError} from '../file-error';
import type {ImageService} from '../image-service';
import {moveToTemporaryDirectory, runFileOperation} from './file-system';

const JPEG_OPTIONS = {format: SaveFormat.JPEG, compress: 0.8};

export const imageService: ImageService = {
  convertToJpeg: (uri, maxEdgePx) =>
    runFileOperation(() => convertToJpeg(uri, maxEdgePx)),
  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

async function convertToJpeg(uri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await renderScaledImage(context, maxEdgePx);
    const jpeg = await image.saveAsync(JPEG_OPTIONS);
    return await moveToTemporaryDirectory(jpeg.uri);
  } finally {
    // Both hold a native bitmap until they are released.
    image?.release();
    context.release();
  }
}

async function renderScaledImage(
  context: ImageManipulatorContext,
  maxEdgePx: number,
): Promise<ImageRef> {
  const original = await context.renderAsync().catch(() => {
    throw new FileError('undecodable');
  });
  const {width, height} = original;
  if (Math.max(width, height) <= maxEdgePx) {
    return original;
  }
  original.release();
  // With one dimension, resize() keeps the aspect ratio.
  context.resize(width >= height ? {width: maxEdgePx} : {height: maxEdgePx});
  return context.renderAsync();
}

import {FileError} from '../../services/file-error';
import type {ImageService} from '../../services/image-service';
import {buildFileBytes, sniffMimeType} from './file-content';
import type {FakeFileStorage} from './file-storage';

export interface ImageConversion {
  uri: string;
  maxEdgePx: number;
}

export interface FakeImages extends ImageService {
  /** Treats every image as corrupt after its header. */
  setUndecodable(isUndecodable: boolean): void;
  listConversions(): ImageConversion[];
  getCacheClearCount(): number;
}

export function createFakeImages(fileStorage: FakeFileStorage): FakeImages {
  const conversions: ImageConversion[] = [];
  let isUndecodable = false;
  let cacheClearCount = 0;
  return {
    async convertToJpeg(uri, maxEdgePx) {
      const bytes = fileStorage.readBytes(uri);
      const mime = sniffMimeType(bytes);
      if (isUndecodable || !mime?.startsWith('image/')) {
        throw new FileError('undecodable');
      }
      conversions.push({uri, maxEdgePx});
      return fileStorage.writeTemporaryFile(
        mime === 'image/jpeg' ? bytes : buildFileBytes('image/jpeg'),
      );
    },
    async clearCaches() {
      cacheClearCount += 1;
    },
    setUndecodable(value) {
      isUndecodable = value;
    },
    listConversions: () => [...conversions],
    getCacheClearCount: () => cacheClearCount,
  };
}

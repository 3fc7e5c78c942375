import type {SharedFile, ShareService} from '../../services/share-service';
import type {FakeFileStorage} from './file-storage';

export interface SharedFileContent extends SharedFile {
  bytes: Uint8Array;
}

export interface FakeSharing extends ShareService {
  listSharedFiles(): SharedFileContent[];
}

export function createFakeSharing(fileStorage: FakeFileStorage): FakeSharing {
  const sharedFiles: SharedFileContent[] = [];
  return {
    async shareFiles(files) {
      for (const file of files) {
        if (/[/\\]/.test(file.fileName)) {
          throw new Error(`fileName "${file.fileName}" has a path separator`);
        }
        sharedFiles.push({...file, bytes: fileStorage.readBytes(file.uri)});
      }
    },
    listSharedFiles: () => [...sharedFiles],
  };
}

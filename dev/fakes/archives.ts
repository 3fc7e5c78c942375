import {strToU8, zipSync} from 'fflate';
import type {ArchiveService} from '../../services/archive-service';
import type {FakeFileStorage} from './file-storage';

export function createFakeArchives(
  fileStorage: FakeFileStorage,
): ArchiveService {
  return {
    async createZip({entries, onProgress}) {
      const contentByPath = new Map<string, Uint8Array>();
      for (const entry of entries) {
        if (contentByPath.has(entry.path)) {
          throw new Error(`Archive entry path "${entry.path}" is not unique`);
        }
        const content =
          'buildText' in entry
            ? strToU8(entry.buildText())
            : fileStorage.readBytes(entry.sourceUri);
        contentByPath.set(entry.path, content);
        onProgress(contentByPath.size / entries.length);
      }
      return fileStorage.writeTemporaryFile(
        zipSync(Object.fromEntries(contentByPath)),
      );
    },
  };
}

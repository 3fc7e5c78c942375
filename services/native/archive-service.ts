import {copyFile, mkdir, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {BEST_SPEED, subscribe, zip} from 'react-native-zip-archive';
import type {
  ArchiveEntry,
  ArchiveService,
  ZipRequest,
} from '../archive-service';
import {
  allocateTemporaryPath,
  convertPathToUri,
  convertUriToPath,
  getParentDirectory,
  removePath,
  requireFreeSpace,
  runFileOperation,
} from './file-system';

/** The part of the progress range that staging takes. Compression takes the rest. */
const STAGING_FRACTION = 0.5;

export const archiveService: ArchiveService = {
  createZip: request => runFileOperation(() => createZip(request)),
};

async function createZip(request: ZipRequest): Promise<string> {
  const {fileName, signal, onProgress} = request;
  const outputDirectory = await allocateTemporaryPath();
  const stagingDirectory = `${outputDirectory}/staging`;
  const zipPath = `${outputDirectory}/${fileName}`;
  const subscription = subscribe(({progress}) =>
    onProgress(STAGING_FRACTION + progress * (1 - STAGING_FRACTION)),
  );
  try {
    const stagedSizeBytes = await stageEntries(request, stagingDirectory);
    // On iOS, the library reports a full disk only as "unable to zip".
    await requireFreeSpace(stagedSizeBytes);
    // Most of the bytes are JPEG and PDF data, which is already compressed.
    await zip(stagingDirectory, zipPath, {
      compressionLevel: BEST_SPEED,
      signal,
    });
    await removePath(stagingDirectory);
    return convertPathToUri(zipPath);
  } catch (error) {
    await removePath(outputDirectory);
    throw error;
  } finally {
    subscription.remove();
  }
}

/** Resolves with the total size of the staged files in bytes. */
async function stageEntries(
  {entries, signal, onProgress}: ZipRequest,
  stagingDirectory: string,
): Promise<number> {
  let totalSizeBytes = 0;
  for (const [index, entry] of entries.entries()) {
    if (signal.aborted) {
      throw new Error(`Staging was aborted at entry index ${index}`);
    }
    const stagedPath = `${stagingDirectory}/${entry.path}`;
    await writeEntry(entry, stagedPath);
    totalSizeBytes += (await stat(stagedPath)).size;
    onProgress(((index + 1) / entries.length) * STAGING_FRACTION);
  }
  return totalSizeBytes;
}

async function writeEntry(entry: ArchiveEntry, path: string): Promise<void> {
  await mkdir(getParentDirectory(path));
  if ('buildText' in entry) {
    await writeFile(path, entry.buildText(), 'utf8');
  } else {
    await copyFile(convertUriToPath(entry.sourceUri), path);
  }
}

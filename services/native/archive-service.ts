import {copyFile, mkdir, writeFile} from '@dr.pogodin/react-native-fs';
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
  runFileOperation,
} from './file-system';

/** The part of the progress range that staging takes. Compression takes the rest. */
const STAGING_FRACTION = 0.5;

export const archiveService: ArchiveService = {
  createZip: request => runFileOperation(() => createZip(request)),
};

async function createZip({
  fileName,
  entries,
  onProgress,
}: ZipRequest): Promise<string> {
  const outputDirectory = await allocateTemporaryPath();
  const stagingDirectory = `${outputDirectory}/staging`;
  const zipPath = `${outputDirectory}/${fileName}`;
  const subscription = subscribe(({progress}) =>
    onProgress(STAGING_FRACTION + progress * (1 - STAGING_FRACTION)),
  );
  try {
    await mkdir(stagingDirectory);
    for (const [index, entry] of entries.entries()) {
      await stageEntry(entry, stagingDirectory);
      onProgress(((index + 1) / entries.length) * STAGING_FRACTION);
    }
    // Most of the bytes are JPEG and PDF data, which is already compressed.
    await zip(stagingDirectory, zipPath, BEST_SPEED);
    await removePath(stagingDirectory);
    return convertPathToUri(zipPath);
  } catch (error) {
    await removePath(outputDirectory);
    throw error;
  } finally {
    subscription.remove();
  }
}

async function stageEntry(
  entry: ArchiveEntry,
  stagingDirectory: string,
): Promise<void> {
  const stagedPath = `${stagingDirectory}/${entry.path}`;
  await mkdir(getParentDirectory(stagedPath));
  if ('text' in entry) {
    await writeFile(stagedPath, entry.text, 'utf8');
  } else {
    await copyFile(convertUriToPath(entry.sourceUri), stagedPath);
  }
}

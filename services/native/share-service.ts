import {copyFile, exists, mkdir} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {SharedFile, ShareService} from '../share-service';
import {
  allocateTemporaryPath,
  convertPathToUri,
  convertUriToPath,
  runFileOperation,
  TEMPORARY_DIRECTORY,
} from './file-system';

export const shareService: ShareService = {
  async shareFiles(files) {
    const urls = await runFileOperation(() =>
      Promise.all(files.map(prepareSharedUri)),
    );
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const content =
      files.length === 1 ? {url: urls[0], type: files[0]?.mime} : {urls};
    await Share.open({...content, failOnCancel: false});
  },
};

/** Resolves with the URI of a temporary file named `fileName`: the file itself, or a copy. */
async function prepareSharedUri({uri, fileName}: SharedFile): Promise<string> {
  const path = convertUriToPath(uri);
  const isShareable =
    path.startsWith(TEMPORARY_DIRECTORY) && path.endsWith(`/${fileName}`);
  if (isShareable && (await exists(path))) {
    return uri;
  }
  const directory = await allocateTemporaryPath();
  const copyPath = `${directory}/${fileName}`;
  await mkdir(directory);
  await copyFile(path, copyPath);
  return convertPathToUri(copyPath);
}

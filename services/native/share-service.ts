import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareService} from '../share-service';
import {
  allocateTemporaryPath,
  convertPathToUri,
  convertUriToPath,
  runFileOperation,
} from './file-system';

export const shareService: ShareService = {
  async shareFile({uri, fileName, mime}) {
    // The recipient may read the copy after the share sheet has closed, so it
    // stays until `clearTemporaryFiles`.
    const url = await runFileOperation(() => createNamedCopy(uri, fileName));
    await Share.open({url, type: mime, failOnCancel: false});
  },
};

async function createNamedCopy(uri: string, fileName: string): Promise<string> {
  const directory = await allocateTemporaryPath();
  const copyPath = `${directory}/${fileName}`;
  await mkdir(directory);
  await copyFile(convertUriToPath(uri), copyPath);
  return convertPathToUri(copyPath);
}

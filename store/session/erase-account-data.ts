import {getStorageNamespace, type Account} from '../../models/account';
import {getFileDirectory} from '../../models/local-file';
import type {AppServices} from '../../services/app-services';

/** Removes an account's records, files, cached images and alerts. Close its store first. */
export async function eraseAccountData(
  {fileStorage, images, notifications, openStorage}: AppServices,
  account: Account,
): Promise<void> {
  await notifications.cancelAll();
  for (
    let storageGeneration = 0;
    storageGeneration <= account.storageGeneration;
    storageGeneration += 1
  ) {
    const storageNamespace = getStorageNamespace({
      email: account.email,
      storageGeneration,
    });
    await openStorage(storageNamespace).clear();
    await fileStorage.removeFile(
      fileStorage.resolveUri(getFileDirectory(storageNamespace)),
    );
  }
  await fileStorage.clearTemporaryFiles();
  await images.clearCaches();
}

import {buildFileBytes} from '../../dev/fakes';
import {getLocalFilePath} from '../../models/local-file';
import {addLocalFile, upsertRecord} from '../../models/record-changes';
import type {ServiceRecord} from '../../models/records';
import {buildAttachment} from './record-builders';
import {TEST_NAMESPACE} from './stored-records';
import type {SyncDevice} from './sync-device';

/** Saves a receipt with its file, which the device's next sync uploads. */
export async function attachReceipt(
  device: SyncDevice,
  service: ServiceRecord,
) {
  const {fileStorage} = device.services;
  const receipt = buildAttachment({ownerType: 'service', ownerId: service.id});
  const relativePath = getLocalFilePath(TEST_NAMESPACE, receipt);
  fileStorage.writeBytes(
    fileStorage.resolveUri(relativePath),
    buildFileBytes(receipt.mime),
  );
  await device.saveChanges(
    upsertRecord('attachment', receipt),
    addLocalFile({id: receipt.id, relativePath, uploadState: 'queued'}),
  );
  return receipt;
}

/** Moves `service` and every receipt on the device to another boat. */
export function moveService(
  device: SyncDevice,
  service: ServiceRecord,
  boatId: string,
) {
  return device.saveChanges(
    upsertRecord('service', {...service, boatId}),
    ...device
      .listRecords('attachment')
      .map(receipt => upsertRecord('attachment', {...receipt, boatId})),
  );
}

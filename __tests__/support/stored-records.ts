import type {FakeServices} from '../../dev/fakes';
import {getStorageNamespace} from '../../models/account';
import type {RecordEntry} from '../../models/record-entry';
import type {RecordByType, RecordType} from '../../models/records';
import {listRecords} from '../../store/records/record-tables';
import {TEST_EMAIL} from './test-account';

export const TEST_NAMESPACE = getStorageNamespace({
  email: TEST_EMAIL,
  storageGeneration: 0,
});

/** Lists the records of a type that have reached the phone's storage. */
export function listStoredRecords<Type extends RecordType>(
  services: FakeServices,
  type: Type,
) {
  const buckets = Object.entries(
    services.storage.getSnapshot()[TEST_NAMESPACE] ?? {},
  )
    .filter(([key]) => key.startsWith(`${type}/`))
    .map(([, value]): Record<string, RecordEntry<RecordByType[Type]>> =>
      JSON.parse(value),
    );
  return listRecords(buckets);
}

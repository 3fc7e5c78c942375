import {generateId} from '../generate-id';
import type {AccountRow, ServerDatabase, UserTables} from './database';

export interface AccountBackup extends UserTables {
  account: AccountRow;
}

export function createBackup(
  database: ServerDatabase,
  account: AccountRow,
): AccountBackup {
  const {records, files} = database.getUserTables(account.user.id);
  return {account, records: new Map(records), files: new Map(files)};
}

/** Restores the rows and starts a new sync epoch, as the operator's command does. */
export function restoreBackup(
  database: ServerDatabase,
  backup: AccountBackup,
): void {
  const {account} = backup;
  const {records, files} = database.getUserTables(account.user.id);
  records.clear();
  files.clear();
  backup.records.forEach((record, id) => records.set(id, record));
  backup.files.forEach((file, id) => files.set(id, file));
  database.accountsByUserId.set(account.user.id, {
    ...account,
    syncEpoch: generateId(),
  });
}

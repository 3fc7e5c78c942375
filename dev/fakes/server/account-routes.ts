import type {ApiSchemas} from '../../../models/records';
import {ApiError} from '../../../services/api-errors';
import type {UserContext} from './database';

export function updateAccount(
  {database, account, userId}: UserContext,
  update: ApiSchemas['AccountUpdate'],
): ApiSchemas['User'] {
  const user = {...account.user, ...update};
  if (!/^[A-Z]{3}$/.test(user.currency)) {
    throw new ApiError(400, 'invalid_request');
  }
  database.accountsByUserId.set(userId, {...account, user});
  database.events.emit({userId, event: {type: 'account.updated'}});
  return user;
}

export function deleteAccount(context: UserContext): void {
  const {database, userId, records, files} = context;
  records.clear();
  files.clear();
  database.accountsByUserId.delete(userId);
  database.deletedUserIds.set(userId, true);
  database.events.emit({userId, event: {type: 'account.deleted'}});
}

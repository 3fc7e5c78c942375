import type {ApiSchemas, MimeType} from '../../../models/records';
import type {ServerEvent} from '../../../services/event-socket-service';
import {createEmitter, type Emitter} from '../emitter';
import type {OpenTable} from '../table';

export interface AccountRow {
  user: ApiSchemas['User'];
  revision: number;
  syncEpoch: string;
}

export interface TokenRow {
  userId: string;
  sessionId: string;
}

export interface LoginCodeRow {
  code: string;
  expiryTimeMs: number;
  attemptCount: number;
}

export interface FileRow {
  storageKey: string;
  id: string;
  ownerType: ApiSchemas['FileOwnerType'];
  ownerId: string;
  mime: MimeType;
  bytes: Uint8Array;
}

/** One user's rows, by record ID. */
export interface UserTables {
  records: Map<string, ApiSchemas['PulledRecord']>;
  files: Map<string, FileRow>;
}

export interface ServerDatabase {
  accountsByUserId: Map<string, AccountRow>;
  deletedUserIds: Map<string, true>;
  tokens: Map<string, TokenRow>;
  loginCodesByEmail: Map<string, LoginCodeRow>;
  codeRequestTimesByEmail: Map<string, number[]>;
  rejectionsByRecordId: Map<string, ApiSchemas['RejectionReason'] | null>;
  getUserTables(userId: string): UserTables;
  events: Emitter<{userId: string; event: ServerEvent}>;
}

/** What a route receives once the token is accepted. */
export interface UserContext extends UserTables, TokenRow {
  database: ServerDatabase;
  account: AccountRow;
}

export function createServerDatabase(openTable: OpenTable): ServerDatabase {
  const tablesByUserId = new Map<string, UserTables>();
  return {
    accountsByUserId: openTable('server/accounts'),
    deletedUserIds: openTable('server/deleted-users'),
    tokens: openTable('server/tokens'),
    loginCodesByEmail: new Map(),
    codeRequestTimesByEmail: new Map(),
    rejectionsByRecordId: new Map(),
    getUserTables(userId) {
      const tables: UserTables = tablesByUserId.get(userId) ?? {
        records: openTable(`server/records/${userId}`),
        files: openTable(`server/files/${userId}`),
      };
      tablesByUserId.set(userId, tables);
      return tables;
    },
    events: createEmitter(),
  };
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findAccount(
  database: ServerDatabase,
  email: string,
): AccountRow | undefined {
  return [...database.accountsByUserId.values()].find(
    account => account.user.email === normalizeEmail(email),
  );
}

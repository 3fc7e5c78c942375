import type {AccountSettings} from '../../../models/locale';
import type {ApiSchemas} from '../../../models/records';
import type {ApiError} from '../../../services/api-errors';
import type {ServerEvent} from '../../../services/event-socket-service';
import type {Unsubscribe} from '../../../services/subscription';
import {openMemoryTable, type OpenTable} from '../table';
import {authenticateToken, createSession, revokeTokens} from './auth-routes';
import {createBackup, restoreBackup, type AccountBackup} from './backup';
import {
  createServerDatabase,
  findAccount,
  normalizeEmail,
  type AccountRow,
  type FileRow,
  type UserTables,
} from './database';
import {getFile, storeFile, type FileUpload} from './file-routes';
import {routeRequest, type ServerRequest} from './router';

/** What the fake transports call. A refusal is an `ApiError`. */
interface ServerEndpoints {
  handleRequest(request: ServerRequest): unknown;
  uploadFile(token: string, upload: FileUpload): Promise<string>;
  downloadFile(token: string, storageKey: string): Promise<Uint8Array>;
  subscribe(token: string, listener: (event: ServerEvent) => void): Unsubscribe;
  getResponseDelay(): number;
}

export interface FakeServer extends ServerEndpoints {
  /** Signs in without a code. `settings` applies only to a new user. */
  createSession(
    email: string,
    settings?: Partial<AccountSettings>,
  ): ApiSchemas['Session'];
  /** Returns null when `email` has no unused code. */
  getLoginCode(email: string): string | null;
  revokeTokens(email: string): void;
  listFiles(email: string): FileRow[];
  /** Includes tombstones, whose `data` is null. */
  listRecords(email: string): ApiSchemas['PulledRecord'][];
  listRequests(): ServerRequest[];
  /** A request is applied at once. Its response waits on the phone's clock. */
  setResponseDelay(delayMs: number): void;
  /** Refuses every HTTP request with `error`. */
  setFailure(error: ApiError | null): void;
  /** Rejects each write of one record with `reason`. */
  setRejection(
    recordId: string,
    reason: ApiSchemas['RejectionReason'] | null,
  ): void;
  createBackup(email: string): AccountBackup;
  restoreBackup(backup: AccountBackup): void;
}

export function createFakeServer(
  openTable: OpenTable = openMemoryTable,
): FakeServer {
  const database = createServerDatabase(openTable);
  const requests: ServerRequest[] = [];
  let responseDelayMs = 0;
  let failure: ApiError | null = null;

  function getAccount(email: string): AccountRow {
    const account = findAccount(database, email);
    if (!account) {
      throw new Error(`No account has email "${email}"`);
    }
    return account;
  }

  function findTables(email: string): UserTables | undefined {
    const account = findAccount(database, email);
    return account && database.getUserTables(account.user.id);
  }

  return {
    handleRequest(request) {
      requests.push(request);
      if (failure) {
        throw failure;
      }
      return routeRequest(database, request);
    },
    uploadFile: async (token, upload) =>
      storeFile(authenticateToken(database, token), upload),
    downloadFile: async (token, storageKey) =>
      getFile(authenticateToken(database, token), storageKey).bytes,
    subscribe(token, listener) {
      const context = authenticateToken(database, token);
      return database.events.subscribe(({userId, event}) => {
        if (userId === context.userId && database.tokens.has(token)) {
          listener(event);
        }
      });
    },
    getResponseDelay: () => responseDelayMs,

    createSession: (email, settings) =>
      createSession(database, email, settings),
    getLoginCode: email =>
      database.loginCodesByEmail.get(normalizeEmail(email))?.code ?? null,
    revokeTokens(email) {
      const {user} = getAccount(email);
      revokeTokens(database, row => row.userId === user.id);
    },
    listFiles: email => [...(findTables(email)?.files.values() ?? [])],
    listRecords: email => [...(findTables(email)?.records.values() ?? [])],
    listRequests: () => [...requests],
    setResponseDelay(delayMs) {
      responseDelayMs = delayMs;
    },
    setFailure(error) {
      failure = error;
    },
    setRejection(recordId, reason) {
      database.rejectionsByRecordId.set(recordId, reason);
    },
    createBackup: email => createBackup(database, getAccount(email)),
    restoreBackup: backup => restoreBackup(database, backup),
  };
}

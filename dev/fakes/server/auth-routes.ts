import type {AccountSettings} from '../../../models/locale';
import type {ApiSchemas} from '../../../models/records';
import {ApiError} from '../../../services/api-errors';
import {generateId} from '../generate-id';
import {
  findAccount,
  normalizeEmail,
  type ServerDatabase,
  type TokenRow,
  type UserContext,
} from './database';

const TOKEN_PREFIX = 'fake-token-';
const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPT_COUNT = 5;
const RATE_LIMIT_WINDOW_MS = 60 * 60_000;
const MAX_CODE_REQUEST_COUNT = 5;

export function requestLoginCode(
  database: ServerDatabase,
  request: ApiSchemas['LoginCodeRequest'],
  now: Date,
): void {
  const email = normalizeEmail(request.email);
  if (!/^[^\s@]+@[^\s@]+$/.test(email)) {
    throw new ApiError(400, 'invalid_request');
  }
  const recentTimes = (
    database.codeRequestTimesByEmail.get(email) ?? []
  ).filter(timeMs => now.getTime() - timeMs < RATE_LIMIT_WINDOW_MS);
  if (recentTimes.length >= MAX_CODE_REQUEST_COUNT) {
    throw new ApiError(429, 'rate_limited');
  }
  database.codeRequestTimesByEmail.set(email, [...recentTimes, now.getTime()]);
  database.loginCodesByEmail.set(email, {
    code: String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0'),
    expiryTimeMs: now.getTime() + CODE_LIFETIME_MS,
    attemptCount: 0,
  });
}

export function verifyLoginCode(
  database: ServerDatabase,
  request: ApiSchemas['LoginCodeVerification'],
  now: Date,
): ApiSchemas['Session'] {
  const email = normalizeEmail(request.email);
  const row = database.loginCodesByEmail.get(email);
  if (!row || now.getTime() >= row.expiryTimeMs) {
    throw new ApiError(400, 'invalid_login_code');
  }
  row.attemptCount += 1;
  if (row.attemptCount > MAX_CODE_ATTEMPT_COUNT || row.code !== request.code) {
    throw new ApiError(400, 'invalid_login_code');
  }
  database.loginCodesByEmail.delete(email);
  return createSession(database, email, request.defaultSettings);
}

/** `defaultSettings` applies only to a new user. */
export function createSession(
  database: ServerDatabase,
  email: string,
  defaultSettings?: Partial<AccountSettings>,
): ApiSchemas['Session'] {
  const user =
    findAccount(database, email)?.user ??
    createUser(database, email, defaultSettings);
  const sessionId = generateId();
  return {token: issueToken(database, {userId: user.id, sessionId}), user};
}

export function authenticateToken(
  database: ServerDatabase,
  token: string,
): UserContext {
  const row = database.tokens.get(token);
  if (row && database.deletedUserIds.has(row.userId)) {
    throw new ApiError(401, 'account_deleted');
  }
  const account = row && database.accountsByUserId.get(row.userId);
  if (!account) {
    throw new ApiError(401, 'unauthorized');
  }
  return {database, account, ...row, ...database.getUserTables(row.userId)};
}

export function refreshToken(context: UserContext): ApiSchemas['Session'] {
  const {database, account, userId, sessionId} = context;
  return {token: issueToken(database, {userId, sessionId}), user: account.user};
}

export function revokeSession({database, sessionId}: UserContext): void {
  revokeTokens(database, row => row.sessionId === sessionId);
}

export function revokeTokens(
  database: ServerDatabase,
  shouldRevoke: (row: TokenRow) => boolean,
): void {
  for (const [token, row] of database.tokens) {
    if (shouldRevoke(row)) {
      database.tokens.delete(token);
    }
  }
}

export function isFakeToken(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}

function issueToken(database: ServerDatabase, row: TokenRow): string {
  const token = TOKEN_PREFIX + generateId();
  database.tokens.set(token, row);
  return token;
}

function createUser(
  database: ServerDatabase,
  email: string,
  settings: Partial<AccountSettings> = {},
): ApiSchemas['User'] {
  const user: ApiSchemas['User'] = {
    id: generateId(),
    email: normalizeEmail(email),
    createdAt: '2025-01-01T12:00:00Z',
    fuelUnit: settings.fuelUnit ?? 'L',
    lengthUnit: settings.lengthUnit ?? 'm',
    currency: settings.currency ?? 'EUR',
    pushToken: null,
  };
  database.accountsByUserId.set(user.id, {
    user,
    revision: 0,
    syncEpoch: generateId(),
  });
  return user;
}

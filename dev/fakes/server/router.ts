import {ApiError} from '../../../services/api-errors';
import {deleteAccount, updateAccount} from './account-routes';
import {
  authenticateToken,
  refreshToken,
  requestLoginCode,
  revokeSession,
  verifyLoginCode,
} from './auth-routes';
import type {ServerDatabase} from './database';
import {deleteFile} from './file-routes';
import {pullRecords, pushRecords, type PullParameters} from './record-routes';

const DELETE_FILE_PREFIX = 'DELETE /files/';

export interface ServerRequest {
  /** The method and path, such as `POST /records`. */
  route: string;
  token: string;
  parameters: PullParameters;
  bodyJson: string;
  /** The server has no clock of its own, because several phones can share it. */
  now: Date;
}

/** Returns the response body, or throws `ApiError`. */
export function routeRequest(
  database: ServerDatabase,
  {route, token, parameters, bodyJson, now}: ServerRequest,
): unknown {
  switch (route) {
    case 'POST /auth/request':
      return requestLoginCode(database, JSON.parse(bodyJson), now);
    case 'POST /auth/verify':
      return verifyLoginCode(database, JSON.parse(bodyJson), now);
  }

  const context = authenticateToken(database, token);
  if (route.startsWith(DELETE_FILE_PREFIX)) {
    const encodedKey = route.slice(DELETE_FILE_PREFIX.length);
    return deleteFile(context, decodeURIComponent(encodedKey));
  }
  switch (route) {
    case 'POST /auth/refresh':
      return refreshToken(context);
    case 'POST /auth/logout':
      return revokeSession(context);
    case 'GET /account':
      return context.account.user;
    case 'PATCH /account':
      return updateAccount(context, JSON.parse(bodyJson));
    case 'DELETE /account':
      return deleteAccount(context);
    case 'GET /records':
      return pullRecords(context, parameters);
    case 'POST /records':
      return pushRecords(context, JSON.parse(bodyJson));
    default:
      throw new ApiError(404, 'not_found');
  }
}

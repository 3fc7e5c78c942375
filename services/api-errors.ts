import type {ApiSchemas} from '../models/records';

export type ApiErrorCode = ApiSchemas['ErrorCode'];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  /** Null when the response came from a proxy, not from the API. */
  readonly errorCode: ApiErrorCode | null;

  constructor(status: number, errorCode: ApiErrorCode | null) {
    super(`Request failed with status ${status} and errorCode ${errorCode}`);
    this.name = 'ApiError';
    this.status = status;
    this.errorCode = errorCode;
  }
}

/** No complete response arrived, so the request may or may not have been applied. */
export class ConnectionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ConnectionError';
  }
}

/** True for the failures that any request can have, which are not faults of the app. */
export function isRequestError(
  error: unknown,
): error is ApiError | ConnectionError {
  return error instanceof ApiError || error instanceof ConnectionError;
}

import {ApiError, isRequestError} from '../../services/api-errors';

export type SignInFailure =
  'invalidEmail' | 'invalidCode' | 'rateLimited' | 'unreachable' | 'storage';

export function getSignInFailure(error: unknown): SignInFailure {
  if (!isRequestError(error)) {
    return 'storage';
  }
  switch (error instanceof ApiError ? error.errorCode : null) {
    case 'invalid_request':
      return 'invalidEmail';
    case 'invalid_login_code':
      return 'invalidCode';
    case 'rate_limited':
      return 'rateLimited';
    default:
      return 'unreachable';
  }
}

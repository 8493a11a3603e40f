import { ACCOUNT_DELETED_CODE, MEMBERSHIP_REVOKED_CODE } from '@thrum/core/api';
import { HttpError } from '../http/HttpError';

function createUnauthorizedError(code: string, message: string): HttpError {
  return new HttpError(401, code, message, { 'www-authenticate': 'Bearer' });
}

export function createAccountDeletedError(): HttpError {
  return createUnauthorizedError(ACCOUNT_DELETED_CODE, 'This account was deleted.');
}

export function createSessionExpiredError(): HttpError {
  return createUnauthorizedError('unauthorized', 'Sign in to continue.');
}

export function createMembershipRevokedError(): HttpError {
  return createUnauthorizedError(MEMBERSHIP_REVOKED_CODE, 'You were removed from this clinic.');
}

import type { ErrorResponse } from '@thrum/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

/** Socket errors, and the SQLSTATE codes for connections, resources, lock timeouts and shutdown. */
const OUTAGE_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|53|55P03|57)/;
/** The errors that pg raises for a lost connection have no code. */
const OUTAGE_MESSAGE_PATTERN = /Connection terminated|not queryable|trying to connect|read timeout/;

/** Follows the standard `cause` property, and `inner` as set by @node-oauth/oauth2-server. */
export function getRootCause(error: Error): NodeJS.ErrnoException {
  const cause = 'inner' in error ? error.inner : error.cause;
  return cause instanceof Error ? getRootCause(cause) : error;
}

function isDatabaseOutage(error: Error): boolean {
  const { code, message } = getRootCause(error);
  return OUTAGE_CODE_PATTERN.test(code ?? '') || OUTAGE_MESSAGE_PATTERN.test(message);
}

export function createDatabaseOutageError(): HttpError {
  const message = 'The server is temporarily unavailable. Try again in a moment.';
  return new HttpError(503, 'database_unavailable', message, { 'retry-after': 5 });
}

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return new HttpError(
      422,
      'invalid_request',
      `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      error.statusCode === 413 ? 'too_large' : 'bad_request',
      error.message,
    );
  }
  if (isDatabaseOutage(error)) return createDatabaseOutageError();
  return new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again.');
}

/** Sets the status and headers of reply for error, logs it if unexpected, and returns the body. */
export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const { statusCode, code, message, headers } = convertToHttpError(error);
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    request.log.error({ err: error }, 'request failed');
  }
  reply.code(statusCode).headers(headers);
  return { code, message };
}

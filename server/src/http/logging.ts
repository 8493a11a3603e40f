import type { FastifyLoggerOptions } from 'fastify';
import { DatabaseError } from 'pg';
import { getRootCause } from './errorHandler';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Keeps URLs, headers, bodies and query parameters out of the log. */
export const logSerializers: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => {
    // A wrapping drizzle error lists the query's parameters, and PostgreSQL's message may quote one.
    const cause = getRootCause(error);
    return {
      type: cause.constructor.name,
      code: cause.code,
      message:
        cause instanceof DatabaseError
          ? `SQLSTATE ${cause.code} in ${cause.routine}`
          : cause.message,
      stack: cause.stack?.replace(cause.message, '') ?? '',
    };
  },
};

import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/HttpError';

/** The smallest valid object is a beat, of which a full push holds about 75,000. */
const MAX_CONTAINER_COUNT = 200_000;

function countOpeningBrackets(text: string): number {
  let count = 0;
  for (const character of text) {
    if (character === '{' || character === '[') count++;
  }
  return count;
}

/** Refuses a body of too many objects and arrays unparsed: a million take 100 MB of heap. */
export function registerPushBodyParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (countOpeningBrackets(body) <= MAX_CONTAINER_COUNT) return parseJson(request, body, done);
      done(
        new HttpError(
          413,
          'too_large',
          `body may hold at most ${MAX_CONTAINER_COUNT} objects and arrays`,
        ),
      );
    },
  );
}

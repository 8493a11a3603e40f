import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { MAX_SYNC_PAGE_BYTES, pushRequestSchema, type SyncChange } from '@thrum/core/api';
import type { FastifyRequest } from 'fastify';
import { formatFirstIssue, HttpError } from '../http/HttpError';
import { readBody, readUpload } from '../http/uploads';

/** The smallest valid object is a beat, of which a full push holds about 75,000. */
const MAX_CONTAINER_COUNT = 200_000;

function countOpeningBrackets(text: string): number {
  let count = 0;
  for (const character of text) {
    if (character === '{' || character === '[') count++;
  }
  return count;
}

export async function readPushBody(request: FastifyRequest): Promise<Uint8Array> {
  const bytes = await readBody(request, () =>
    readUpload(request, request.raw, MAX_SYNC_PAGE_BYTES),
  );
  // With no Content-Length the allocation has the limit's size, which a waiting push must not hold.
  return bytes.length < bytes.buffer.byteLength ? bytes.slice() : bytes;
}

/** Refuses a body of too many objects and arrays unparsed: a million take 100 MB of heap. */
export async function parsePushedChanges(
  request: FastifyRequest,
  bytes: Uint8Array,
): Promise<SyncChange<unknown>[]> {
  if (!isUtf8(bytes)) throw new HttpError(400, 'bad_request', 'body: expected UTF-8');
  const text = new TextDecoder().decode(bytes);
  if (countOpeningBrackets(text) > MAX_CONTAINER_COUNT) {
    const message = `body may hold at most ${MAX_CONTAINER_COUNT} objects and arrays`;
    throw new HttpError(413, 'too_large', message);
  }
  const parseJson = promisify(request.server.getDefaultJsonParser('error', 'error'));
  const body = pushRequestSchema.safeParse(await parseJson(request, text));
  if (!body.success) throw new HttpError(422, 'invalid_request', formatFirstIssue(body.error));
  return body.data.changes;
}

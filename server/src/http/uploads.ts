import type { Readable } from 'node:stream';
import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import type { FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

function assertUploadSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new HttpError(
      413,
      'too_large',
      `The upload is larger than ${Math.floor(maxByteCount / 1024 ** 2)} MiB.`,
    );
  }
}

/** Returns the declared size of the body, or the limit when it has none. Throws 413 past the limit. */
export function getUploadByteCount(
  request: FastifyRequest,
  maxByteCount = MAX_UPLOAD_BYTES,
): number {
  const byteCount = Number(request.headers['content-length'] ?? maxByteCount);
  assertUploadSize(byteCount, maxByteCount);
  return byteCount;
}

/** Throws error as 400, because a body that cannot be read is a failure of the client. */
export function throwBodyError(error: Error): never {
  throw error instanceof HttpError
    ? error
    : new HttpError(400, 'bad_request', `invalid body: ${error.message}`);
}

/** Reads stream, which is the body of request or a part of it, into one allocation. */
export async function readUpload(
  request: FastifyRequest,
  stream: Readable,
  maxByteCount = MAX_UPLOAD_BYTES,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(getUploadByteCount(request, maxByteCount));
  let byteCount = 0;
  for await (const chunk of stream) {
    assertUploadSize(byteCount + chunk.length, maxByteCount);
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return bytes.subarray(0, byteCount);
}

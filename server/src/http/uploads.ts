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

/**
 * Runs read, which consumes the body of request, and closes the connection if the client stalls.
 * Throws 400 when read fails, because a body that cannot be read is a failure of the client.
 */
export async function readBody<TBody>(
  request: FastifyRequest,
  read: () => Promise<TBody>,
): Promise<TBody> {
  const { socket } = request;
  const previousTimeoutMs = socket.timeout ?? 0;
  socket.setTimeout(request.server.uploadIdleTimeoutMs);
  try {
    return await read();
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(400, 'bad_request', `invalid body: ${(error as Error).message}`);
  } finally {
    socket.setTimeout(previousTimeoutMs);
  }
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

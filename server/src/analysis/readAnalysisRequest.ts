import type { MultipartFile } from '@fastify/multipart';
import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { analysisInputsSchema } from '@thrum/core/records';
import type { FastifyRequest } from 'fastify';
import { formatFirstIssue } from '../http/errorHandler';
import { HttpError } from '../http/HttpError';
import { analysisFieldsSchema } from './analysisFields';
import type { AnalysisTask } from './analysisWorker';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 30, fieldSize: 200 };

interface MultipartForm {
  fileBytes?: Buffer;
  fields: Record<string, string>;
}

function createUploadSizeError(): HttpError {
  return new HttpError(
    413,
    'too_large',
    `The upload is larger than ${MAX_UPLOAD_BYTES / 1024 ** 2} MiB.`,
  );
}

/** Returns the declared size of the body, or the limit when it has none. Throws 413 past the limit. */
export function getUploadByteCount(request: FastifyRequest): number {
  const byteCount = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
  if (byteCount > MAX_UPLOAD_BYTES) throw createUploadSizeError();
  return byteCount;
}

function readFilePart(part: MultipartFile): Promise<Buffer> {
  // toBuffer alone reports the limit only after the client has sent the rest.
  part.file.once('limit', () => part.file.destroy(createUploadSizeError()));
  return part.toBuffer();
}

/** Field values are trimmed and in lower case. Empty ones are omitted. */
async function readMultipartForm(request: FastifyRequest): Promise<MultipartForm> {
  const form: MultipartForm = { fields: {} };
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') {
        form.fileBytes = await readFilePart(part);
      } else {
        const value = String(part.value).trim().toLowerCase();
        if (value !== '') form.fields[part.fieldname] = value;
      }
    }
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(400, 'bad_request', `invalid multipart body: ${(error as Error).message}`);
  }
  return form;
}

export async function readAnalysisRequest(request: FastifyRequest): Promise<AnalysisTask> {
  const { fileBytes, fields } = await readMultipartForm(request);
  if (fileBytes === undefined)
    throw new HttpError(422, 'invalid_request', 'the body has no file part');

  const parsed = analysisFieldsSchema.safeParse(fields);
  if (!parsed.success) throw new HttpError(422, 'invalid_request', formatFirstIssue(parsed.error));
  return { wavBytes: fileBytes, inputs: analysisInputsSchema.parse(parsed.data) };
}

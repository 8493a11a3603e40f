import { analysisInputsSchema } from '@thrum/core/records';
import type { FastifyRequest } from 'fastify';
import { formatFirstIssue } from '../http/formatFirstIssue';
import { HttpError } from '../http/HttpError';
import { readUpload, throwBodyError } from '../http/uploads';
import { analysisFieldsSchema } from './analysisFields';
import type { AnalysisTask } from './analysisWorker';

/** readUpload limits the file, because the parser's fileSize fails only after the whole body. */
const MULTIPART_LIMITS = { files: 1, fileSize: Infinity, fields: 30, fieldSize: 200 };

interface MultipartForm {
  fileBytes?: Uint8Array<ArrayBuffer>;
  fields: Record<string, string>;
}

/** Field values are trimmed and in lower case. Empty ones are omitted. */
async function readMultipartForm(request: FastifyRequest): Promise<MultipartForm> {
  // The parser would wait forever for a request that closed before it started.
  if (request.raw.destroyed) throw new Error('the client disconnected');

  const form: MultipartForm = { fields: {} };
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'file') {
      form.fileBytes = await readUpload(request, part.file);
    } else {
      const value = String(part.value).trim().toLowerCase();
      if (value !== '') form.fields[part.fieldname] = value;
    }
  }
  return form;
}

export async function readAnalysisRequest(request: FastifyRequest): Promise<AnalysisTask> {
  const { fileBytes, fields } = await readMultipartForm(request).catch(throwBodyError);
  if (fileBytes === undefined) {
    throw new HttpError(422, 'invalid_request', 'the body has no file part');
  }

  const parsed = analysisFieldsSchema.safeParse(fields);
  if (!parsed.success) throw new HttpError(422, 'invalid_request', formatFirstIssue(parsed.error));
  return { wavBytes: fileBytes, inputs: analysisInputsSchema.parse(parsed.data) };
}

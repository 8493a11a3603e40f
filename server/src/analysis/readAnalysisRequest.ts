import { analysisInputsSchema, type AnalysisInputs } from '@thrum/core/records';
import type { FastifyRequest } from 'fastify';
import { formatFirstIssue, HttpError } from '../http/HttpError';
import { readBody, readUpload } from '../http/uploads';
import { analysisFieldsSchema } from './analysisFields';

/** readUpload limits the file, because the parser's fileSize fails only after the whole body. */
const MULTIPART_LIMITS = { files: 1, fileSize: Infinity, fields: 30, fieldSize: 200 };

interface MultipartForm {
  fileBytes: Uint8Array<ArrayBuffer>;
  fields: Record<string, string>;
}

async function readParts(
  request: FastifyRequest,
  maxByteCount?: number,
): Promise<Partial<MultipartForm>> {
  // The parser would wait forever for a request that closed before it started.
  if (request.raw.destroyed) throw new Error('the client disconnected');

  const fields: MultipartForm['fields'] = {};
  let fileBytes: MultipartForm['fileBytes'] | undefined;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'file') {
      fileBytes = await readUpload(request, part.file, maxByteCount);
    } else {
      const value = String(part.value).trim().toLowerCase();
      if (value === '') continue;
      const name = part.fieldname;
      if (Object.hasOwn(fields, name) && fields[name] !== value) {
        const message = `${name}: expected one value, received ${fields[name]} and ${value}`;
        throw new HttpError(422, 'invalid_request', message);
      }
      fields[name] = value;
    }
  }
  return { fileBytes, fields };
}

/** Field values are trimmed and in lower case. Empty ones are omitted. */
export async function readMultipartForm(
  request: FastifyRequest,
  maxByteCount?: number,
): Promise<MultipartForm> {
  const { fileBytes, fields = {} } = await readBody(request, () =>
    readParts(request, maxByteCount),
  );
  if (fileBytes === undefined) {
    throw new HttpError(422, 'invalid_request', 'the body has no file part');
  }
  return { fileBytes, fields };
}

/** Refuses an unknown part, because a misspelled weightKg would change the stage unnoticed. */
export function parseAnalysisInputs(fields: MultipartForm['fields']): AnalysisInputs {
  const partNames = Object.keys(analysisFieldsSchema.shape);
  const unknownName = Object.keys(fields).find((name) => !partNames.includes(name));
  if (unknownName !== undefined) {
    const message = `${unknownName}: unknown part; expected one of ${partNames.join(', ')}`;
    throw new HttpError(422, 'invalid_request', message);
  }
  const parsedFields = analysisFieldsSchema.safeParse(fields);
  if (!parsedFields.success)
    throw new HttpError(422, 'invalid_request', formatFirstIssue(parsedFields.error));
  return analysisInputsSchema.parse(parsedFields.data);
}

import { isAxiosError, type AxiosError } from 'axios';
import { z } from 'zod';
import { getErrorResponse } from '../http/httpClient';

const MAX_CAUSE_DEPTH = 3;
const MAX_MESSAGE_LENGTH = 400;
const MAX_STACK_FRAME_COUNT = 3;

/** The parts of an error message that can hold a record's text or a file name derived from it. */
const PRIVATE_TEXT_PATTERNS = [
  // The bound values that drizzle appends to a failed query.
  /params:[^]*/g,
  // A URI or an absolute path, which can contain spaces, up to the reason that follows it.
  /(\b[a-z]+:\/\/|\/[\w.-]+\/).*?(?=: | \(|$)/gm,
  // Quoted text, except the 'Module.function' that an Expo error names.
  /".*"|“.*”|‘.*’|\B'(?!\w+\.\w{5,}').*'\B/g,
  /\S+\.(aiff?|csv|flac|m4a|mp3|ogg|pdf|wav|zip)\b/gi,
  /\S+@\S+/g,
];

const errorFieldsSchema = z.object({
  name: z.string().catch('Error'),
  code: z.union([z.string(), z.number()]).optional().catch(undefined),
  message: z.string(),
  stack: z.string().catch(''),
  cause: z.unknown().optional(),
});

function redactMessage(message: string): string {
  return PRIVATE_TEXT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message.slice(0, 10 * MAX_MESSAGE_LENGTH),
  )
    .replace(/\s+/g, ' ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Omits the headers and both bodies, which hold the token and records. */
function describeHttpError(error: AxiosError): string {
  const { method = '', url = '' } = error.config ?? {};
  const outcome = [error.response?.status, getErrorResponse(error)?.code ?? error.code];
  return [method.toUpperCase(), url.split('?')[0], ...outcome].filter(Boolean).join(' ');
}

function listFunctionNames(stack: string): string[] {
  const frames = stack.match(/^ +at [\w.$]+(?= \()/gm) ?? [];
  return frames.slice(0, MAX_STACK_FRAME_COUNT).map((frame) => frame.trim());
}

/** Returns one line with the name, code, redacted message and callers of error and its causes. */
export function describeError(error: unknown, causeDepth = 0): string {
  if (isAxiosError(error)) return describeHttpError(error);
  if (error instanceof z.ZodError) {
    const [{ code, path }] = error.issues;
    return `ZodError: ${code} at ${path.join('.')}`;
  }
  const fields = errorFieldsSchema.safeParse(error).data;
  if (fields === undefined) return redactMessage(String(error));

  const { name, code, message, stack, cause } = fields;
  const description = [
    code === undefined ? `${name}:` : `${name} ${code}:`,
    redactMessage(message),
    ...listFunctionNames(stack),
  ].join(' ');
  const hasCause = cause !== undefined && causeDepth < MAX_CAUSE_DEPTH;
  return hasCause ? `${description}; cause: ${describeError(cause, causeDepth + 1)}` : description;
}

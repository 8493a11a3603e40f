import type { ZodError } from 'zod';

/** An expected failure. Its code and message are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** Returns the first issue as "path: message". */
export function formatFirstIssue(error: ZodError): string {
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('/')}: ${message}` : message;
}

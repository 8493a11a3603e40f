import type { ZodError } from 'zod';

/** Returns the first issue as "path: message". */
export function formatFirstIssue(error: ZodError): string {
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('/')}: ${message}` : message;
}

/** Follows the standard `cause` property, and `inner` as set by @node-oauth/oauth2-server. */
export function getRootCause(error: Error): NodeJS.ErrnoException {
  const cause = 'inner' in error ? error.inner : error.cause;
  return cause instanceof Error ? getRootCause(cause) : error;
}

import { getErrorStatus, isTransientError } from '@/services/http/httpErrors';
import { UnsentChangesError } from '@/services/sync/errors';

/** Returns the text for users after an account or clinic request failed. */
export function describeRequestError(error: unknown): string {
  if (error instanceof UnsentChangesError) {
    return 'Some changes have not reached the clinic yet. Send or discard them from Patients first.';
  }
  const status = getErrorStatus(error);
  if (status === 429) return 'Too many attempts. Wait a few minutes, then try again.';
  if (status === 403) return 'Your role in this clinic doesn’t allow that.';
  if (isTransientError(error))
    return 'Couldn’t reach the server. Check your connection, then try again.';
  return 'Something went wrong. Please try again.';
}

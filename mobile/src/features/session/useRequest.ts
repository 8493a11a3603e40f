import { ALREADY_A_MEMBER_CODE, CLINIC_EXISTS_CODE, SIGN_UP_CLOSED_CODE } from '@thrum/core/api';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import { StorageFullError } from '@/services/database/errors';
import { logError } from '@/services/diagnostics/log';
import { getErrorResponse, getErrorStatus } from '@/services/http/httpClient';
import { ExportDownloadError } from '@/services/sharing/exportRecords';
import { UnsentChangesError } from '@/services/sync/errors';
import { describeSaveError } from '@/store/api';

const MESSAGE_BY_CODE: Partial<Record<string, string>> = {
  invalid_grant: 'That sign-in took too long and expired. Tap Sign in to try again.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes, then try again.',
  forbidden: 'Your role in this clinic doesn’t allow that.',
  role_fixed: 'Your clinic has other members now. Ask a veterinarian to change your role.',
  not_found: 'That is no longer on the server. Someone may have just changed it.',
  [CLINIC_EXISTS_CODE]: 'Your clinic is still on the server. Ask a vet there for an invite code.',
  [SIGN_UP_CLOSED_CODE]: 'This server doesn’t take new clinics. Join yours with an invite code.',
  [ALREADY_A_MEMBER_CODE]:
    'You can leave only a clinic with no patients and no other members, with a code from another clinic.',
};

/** Returns the text for users after an account or clinic request failed. */
export function describeRequestError(error: unknown): string {
  if (error instanceof UnsentChangesError) {
    return 'Some changes have not reached the clinic yet. Send or discard them from Patients first.';
  }
  if (error instanceof ExportDownloadError) {
    return 'The export didn’t finish. Check your connection and this phone’s free space, then try again.';
  }
  if (error instanceof StorageFullError) return describeSaveError(error);
  if (!isAxiosError(error)) return 'That didn’t work. If it happens again, share the diagnostics.';

  const status = getErrorStatus(error);
  if (status === null) return 'Couldn’t reach the server. Check your connection, then try again.';
  if (status >= 500) return 'The server is having a problem. Try again in a few minutes.';
  const message = MESSAGE_BY_CODE[getErrorResponse(error)?.code ?? ''];
  return message ?? `The server refused the request (error ${status}).`;
}

interface RequestState {
  isRunning: boolean;
  /** Text for users about the last failure. */
  errorMessage: string | null;
  runRequest(request: () => Promise<unknown>): Promise<void>;
}

/** Tracks an operation that can fail. It works before an account and its store exist. */
export function useRequest(): RequestState {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      logError('account request', error);
      setErrorMessage(describeRequestError(error));
    }
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runRequest };
}

/** Returns a rejection handler that calls onError for the API error code, and rethrows any other. */
export function handleErrorCode(code: string, onError: () => void): (error: unknown) => void {
  return (error) => {
    if (getErrorResponse(error)?.code !== code) throw error;
    onError();
  };
}

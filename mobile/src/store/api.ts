import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { MAX_RECORDING_COUNT } from '@thrum/core/records';
import type { Account } from '@/services/auth/account';
import { logError } from '@/services/diagnostics/log';
import type { Services } from '@/services/Services';

/** The store's thunk extra argument. */
export interface QueryContext extends Account {
  services: Services;
}

/**
 * Features inject their endpoints here. Queries provide tags; mutations invalidate none, because
 * every database change, local or synced, invalidates through getChangedTags.
 */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: [
    'Patient',
    'PatientList',
    'Visit',
    'VisitList',
    'UnassignedRecordings',
    'Members',
    'Preferences',
  ],
  // The default delays invalidation until every mutation has settled, and an analysis takes seconds.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type QueryFunction<TResult, TArgument> = (
  argument: TArgument,
  queryApi: { extra: unknown; endpoint: string },
) => Promise<{ data: TResult } | { error: SerializedError }>;

/** Adapts an operation that returns or throws to RTK Query's queryFn. */
export function createQueryFn<TResult, TArgument>(
  operation: (context: QueryContext, argument: TArgument) => Promise<TResult>,
): QueryFunction<TResult, TArgument> {
  return async (argument, { extra, endpoint }) => {
    try {
      return { data: await operation(extra as QueryContext, argument) };
    } catch (error) {
      logError(endpoint, error);
      return { error: miniSerializeError(error) };
    }
  };
}

/** Returns the text for users after a repository write failed. */
export function describeSaveError(error: unknown): string {
  switch (miniSerializeError(error).name) {
    case 'StorageFullError':
      return 'This phone’s storage is full. Free some space, then try again.';
    case 'RecordNotFoundError':
      return 'This record was deleted on another phone.';
    case 'VisitChangedError':
      return 'This visit has just changed. Check it, then try again.';
    case 'RecordingLimitError':
      return `A visit holds at most ${MAX_RECORDING_COUNT} recordings. Delete one, or start a new visit.`;
    case 'DatabaseDamagedError':
      return 'This phone’s copy of the records is damaged. Close Thrum and open it again to repair it.';
    default:
      return 'Couldn’t save. Nothing was changed; please try again.';
  }
}

import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import debounce from 'lodash.debounce';
import type { DatabaseChange } from '@/services/database/Connection';
import { api, type QueryContext } from './api';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** During a download, the lists refetch at most this often instead of after every page. */
const LIST_REFETCH_INTERVAL_MS = 500;

/** Queries refetch one at a time in this order, so an open visit precedes the slower lists. */
function getChangedTags(change: DatabaseChange): Tags {
  const tags: Tags = [];
  change.visitIds.forEach((id) => tags.push({ type: 'Visit', id }));
  change.patientIds.forEach((id) => tags.push({ type: 'Patient', id }));
  if (!change.hasMorePages) {
    if (change.patientIds.size > 0 || change.hasSummaryChange) tags.push('PatientList');
    if (change.visitIds.size > 0) tags.push('VisitList');
  }
  if (change.hasUnassignedChange) tags.push('UnassignedRecordings');
  if (change.hasMemberChange) tags.push('Members');
  if (change.hasPreferenceChange) tags.push('Preferences');
  return tags;
}

const rootReducer = combineSlices(api);

type RootState = ReturnType<typeof rootReducer>;

/** Each open account has its own store, so no cached row outlives a sign-out. */
export function createStore(context: QueryContext): Store<RootState> {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks would traverse every cached waveform on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  const throttleListRefetch = debounce(
    () => store.dispatch(api.util.invalidateTags(['PatientList', 'VisitList'])),
    LIST_REFETCH_INTERVAL_MS,
    { leading: true, maxWait: LIST_REFETCH_INTERVAL_MS },
  );
  context.subscribeToChanges((change) => {
    store.dispatch(api.util.invalidateTags(getChangedTags(change)));
    if (change.hasMorePages) throttleListRefetch();
  });
  return store;
}

import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { DatabaseChange } from '@/services/database/Connection';
import { api, type QueryContext } from './api';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** Queries refetch one at a time in this order, so an open visit precedes the slower lists. */
function getChangedTags(change: DatabaseChange): Tags {
  const tags: Tags = [];
  change.visitIds.forEach((id) => tags.push({ type: 'Visit', id }));
  change.patientIds.forEach((id) => tags.push({ type: 'Patient', id }));
  if (change.patientIds.size > 0 || change.hasSummaryChange) tags.push('PatientList');
  if (change.visitIds.size > 0) tags.push('VisitList');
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
  context.subscribeToChanges((change) => {
    store.dispatch(api.util.invalidateTags(getChangedTags(change)));
  });
  return store;
}

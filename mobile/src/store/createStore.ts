import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type QueryContext } from './api';
import { getChangedTags } from './getChangedTags';

const rootReducer = combineSlices(api);

type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, QueryContext, UnknownAction>;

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

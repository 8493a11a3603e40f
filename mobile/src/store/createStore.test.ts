import { setTimeout } from 'node:timers/promises';
import { ListenerSet } from '@/services/ListenerSet';
import { api, createQueryFn } from './api';
import { createStore, waitForVisitQueries } from './createStore';

const VISIT_CHANGE = { visitIds: new Set(['visit-1']), patientIds: new Set() };

let storedValue, changes, store;

const { getStoredValue } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Like a query of several reads, it can return a value that has changed since it was read. */
    getStoredValue: build.query({
      queryFn: createQueryFn(() => setTimeout(5, storedValue)),
      providesTags: [{ type: 'Visit', id: 'visit-1' }],
    }),
  }),
}).endpoints;

function writeValue(value) {
  storedValue = value;
  changes.notifyAll(VISIT_CHANGE);
}

function getCachedValue() {
  return getStoredValue.select()(store.getState()).data;
}

beforeEach(() => {
  storedValue = 1;
  changes = new ListenerSet();
  store = createStore({ subscribeToChanges: changes.subscribe });
});

describe('waitForVisitQueries', () => {
  it('resolves once the cache holds the change', async () => {
    await store.dispatch(getStoredValue.initiate());
    writeValue(2);

    await store.dispatch(waitForVisitQueries('visit-1'));

    expect(getCachedValue()).toBe(2);
  });

  it('waits for the second fetch of a query that was running at the change', async () => {
    await store.dispatch(getStoredValue.initiate());
    writeValue(2);
    await setTimeout(1);
    writeValue(3);

    await store.dispatch(waitForVisitQueries('visit-1'));

    expect(getCachedValue()).toBe(3);
  });
});

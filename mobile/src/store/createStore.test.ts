import { api } from './api';
import { createStore } from './createStore';

const PAGE = { patientIds: new Set(['patient-1']), visitIds: new Set(), hasMorePages: true };

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    readTagged: build.query({
      queryFn: (_tag, { extra }) => ({ data: extra.countRead() }),
      providesTags: (_data, _error, tag) => [tag],
    }),
  }),
});

/** Returns how often a query with tag refetches over changes that are 10 ms apart. */
async function countRefetches(tag, changes) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let publishChange;
  const countRead = vi.fn(() => null);
  const store = createStore({
    countRead,
    subscribeToChanges: (listener) => (publishChange = listener),
  });
  await store.dispatch(endpoints.readTagged.initiate(tag));

  for (const change of changes) {
    publishChange(change);
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.advanceTimersByTimeAsync(1000);
  return countRead.mock.calls.length - 1;
}

describe('createStore', () => {
  it('refetches the list after the first and the last of ten quick pages', async () => {
    expect(await countRefetches('PatientList', Array(10).fill(PAGE))).toBe(2);
  });

  it('refetches an open patient after every page that changes it', async () => {
    const tag = { type: 'Patient', id: 'patient-1' };

    expect(await countRefetches(tag, Array(10).fill(PAGE))).toBe(10);
  });

  it('refetches the list after every other change', async () => {
    const edit = { ...PAGE, hasMorePages: false };

    expect(await countRefetches('PatientList', Array(10).fill(edit))).toBe(10);
  });
});

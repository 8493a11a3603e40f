import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { AdmissionControl } from './AdmissionControl';

async function listAdmissions(maxPendingCount, byteCount, accountIds) {
  const admissionControl = new AdmissionControl(maxPendingCount);
  const results = await Promise.allSettled(
    accountIds.map((accountId) => admissionControl.runTask(accountId, byteCount, vi.fn())),
  );
  return results.map(({ status }) => status === 'fulfilled');
}

describe('AdmissionControl', () => {
  it('refuses a third upload of the maximum size', async () => {
    expect(await listAdmissions(Infinity, MAX_UPLOAD_BYTES, ['a', 'b', 'c'])).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('keeps half of the bytes for other accounts', async () => {
    expect(await listAdmissions(Infinity, MAX_UPLOAD_BYTES, ['a', 'a', 'b'])).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('keeps half of the count for other accounts', async () => {
    expect(await listAdmissions(4, 1, ['a', 'a', 'a', 'b'])).toEqual([true, true, false, true]);
  });
});

import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { AdmissionControl } from './AdmissionControl';

describe('AdmissionControl', () => {
  it('refuses a third upload of the maximum size', async () => {
    const admissionControl = new AdmissionControl(Infinity);

    const results = await Promise.allSettled(
      Array.from({ length: 3 }, () => admissionControl.runTask(MAX_UPLOAD_BYTES, vi.fn())),
    );

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  });
});

import { describe, expect, it } from 'vitest';
import { lowConfidenceReasonSchema } from '../records';
import { getLowConfidenceAdvice, getUnreadableAdvice } from './recordingAdvice';

describe('getUnreadableAdvice', () => {
  it.each([null, 'too_noisy', 'no_heartbeat', 'too_few_beats'])(
    'advises noise cancellation for reason %s',
    (reason) => {
      expect(getUnreadableAdvice(reason).steps).toContain('cancel_noise');
    },
  );

  it('advises checking the stethoscope, not noise cancellation, for silence', () => {
    expect(getUnreadableAdvice('silence').steps).toEqual(['check_stethoscope', 'hold_steady']);
  });
});

describe('getLowConfidenceAdvice', () => {
  it('gives each reason its own title', () => {
    const reasons = [...lowConfidenceReasonSchema.options, null];

    const titles = new Set(reasons.map((reason) => getLowConfidenceAdvice(reason).title));

    expect(titles.size).toBe(reasons.length);
  });
});

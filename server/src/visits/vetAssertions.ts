import { canReviewVisits } from '@thrum/core/clinical';
import type { User } from '@thrum/core/records';
import { RejectedChangeError } from '../sync/RejectedChangeError';

export function assertIsVet(user: User, message: string): void {
  if (!canReviewVisits(user)) throw new RejectedChangeError('vet_only', message);
}

/** A null signerId passes, because it names nobody else. */
export function assertIsSigner(user: User, signerId: string | null): void {
  if (signerId !== null && signerId !== user.id) {
    throw new RejectedChangeError(
      'invalid_signature',
      'A review or an adjustment must carry your own name.',
    );
  }
}

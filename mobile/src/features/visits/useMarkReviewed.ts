import type { Visit } from '@thrum/core/records';
import { useUser } from '@/features/session/sessionContext';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useReviewVisitMutation } from './visitsApi';

/** Returns a function that signs displayedVisit. It fails when the stored visit has since changed. */
export function useMarkReviewed(displayedVisit: Visit): () => Promise<boolean> {
  const user = useUser();
  const awaitMutation = useMutationFeedback();
  const [reviewVisit] = useReviewVisitMutation();
  return () => awaitMutation(reviewVisit({ displayedVisit, vetId: user.id }), 'Visit reviewed');
}

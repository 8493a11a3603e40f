import type { Visit } from '@thrum/core/records';
import { useUser } from '@/features/session/sessionContext';
import { useSaveFeedback } from './useSaveFeedback';
import { useReviewVisitMutation } from './visitsApi';

/** Returns a function that signs displayedVisit. It fails when the stored visit has since changed. */
export function useMarkReviewed(displayedVisit: Visit): () => Promise<boolean> {
  const user = useUser();
  const save = useSaveFeedback();
  const [reviewVisit] = useReviewVisitMutation();
  return () => save(reviewVisit({ displayedVisit, vetId: user.id }), 'Visit reviewed');
}

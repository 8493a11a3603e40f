import { useToast } from '@/components/hooks/useToast';
import { describeSaveError } from '@/store/describeSaveError';

type Save = (mutation: { unwrap(): Promise<unknown> }, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits a mutation, shows its outcome, and resolves true on success. */
export function useSaveFeedback(): Save {
  const showToast = useToast();
  return async (mutation, successMessage) => {
    try {
      await mutation.unwrap();
      if (successMessage !== undefined) showToast(successMessage);
      return true;
    } catch (error) {
      showToast(describeSaveError(error), 'danger');
      return false;
    }
  };
}

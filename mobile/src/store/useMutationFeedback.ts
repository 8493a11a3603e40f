import { useToast } from '@/components/molecules/Toast';
import { logError } from '@/services/diagnostics/log';
import { describeSaveError } from './api';

type AwaitMutation = (
  mutation: { unwrap(): Promise<unknown> },
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that awaits a mutation, shows its outcome, and resolves true on success. */
export function useMutationFeedback(): AwaitMutation {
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

/** Returns a handler that logs and shows the error of a write that is not an RTK Query mutation. */
export function useSaveErrorHandler(operation: string): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    logError(operation, error);
    showToast(describeSaveError(error), 'danger');
  };
}

import { ShowToastContext, type ShowToast } from '../templates/overlayContexts';
import { useRequiredContext } from './useRequiredContext';

/** Returns a stable function that shows a brief message, which stays up across navigation. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

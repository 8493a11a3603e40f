import { ShowToastContext, type ShowToast } from '../templates/overlayContexts';
import { useOverlayContext } from './useOverlayContext';

/** Returns a stable function that shows a brief message, which stays up across navigation. */
export function useToast(): ShowToast {
  return useOverlayContext(ShowToastContext);
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useIsScreenActive } from '@/navigation/useIsScreenActive';
import { useConnection } from './useConnection';

/**
 * Reconnects the last input when the screen becomes active and when that input reappears.
 * Returns true once the first attempt has settled.
 */
export function useAutoReconnect(isEnabled: boolean): boolean {
  const { state, lastInputId, reconnectInput } = useConnection();
  const shouldReconnect = useIsScreenActive() && isEnabled && lastInputId !== undefined;
  const isLastInputListed = state.inputs.some(({ id }) => id === lastInputId);
  const [hasAttempted, setHasAttempted] = useState(false);
  const attemptReconnection = useEffectEvent(reconnectInput);

  useEffect(() => {
    if (shouldReconnect) void attemptReconnection().then(() => setHasAttempted(true));
  }, [shouldReconnect, isLastInputListed]);

  return hasAttempted;
}

import { useEffect, useState } from 'react';
import { useServices } from '@/features/session/sessionContext';

/** Returns the operating system's view of connectivity; false until it first answers. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    void network.isConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
}

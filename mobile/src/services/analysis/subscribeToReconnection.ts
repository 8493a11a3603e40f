import { isAxiosError, type AxiosInstance } from 'axios';
import { isTransientError } from '../http/httpClient';
import type { NetworkMonitor } from '../Services';
import { ANALYSIS_PATH } from './requestAnalysis';

/**
 * Calls listener when network reports a connection, and at the first response since launch or
 * since an outage, which network can miss. Returns the function that unsubscribes.
 */
export function subscribeToReconnection(
  http: AxiosInstance,
  network: NetworkMonitor,
  listener: () => void,
): () => void {
  let isServerReachable = false;
  const interceptorId = http.interceptors.response.use(
    (response) => {
      if (!isServerReachable) listener();
      isServerReachable = true;
      return response;
    },
    (error: unknown) => {
      // An analysis that always fails would otherwise be retried after every sync.
      const isAnalysis = isAxiosError(error) && error.config?.url === ANALYSIS_PATH;
      if (isTransientError(error) && !isAnalysis) isServerReachable = false;
      throw error;
    },
  );
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    if (isConnected) listener();
  });
  return () => {
    http.interceptors.response.eject(interceptorId);
    unsubscribeFromNetwork();
  };
}

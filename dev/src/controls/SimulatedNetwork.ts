import { AxiosError, type AxiosInstance } from 'axios';
import { ListenerSet } from '@/services/ListenerSet';
import type { NetworkMonitor } from '@/services/Services';

/** Adds an airplane mode, and selects the analysis stand-in's fixture. */
export class SimulatedNetwork implements NetworkMonitor {
  /** Null selects the real analyzer. */
  analysisFixture: string | null = null;
  private isAirplaneMode = false;
  private readonly listeners = new ListenerSet<boolean>();

  constructor(private readonly deviceNetwork?: NetworkMonitor) {}

  async isConnected(): Promise<boolean> {
    return !this.isAirplaneMode && (this.deviceNetwork?.isConnected() ?? true);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    const unsubscribeFromDevice = this.deviceNetwork?.subscribe(listener);
    const unsubscribeFromAirplaneMode = this.listeners.subscribe(listener);
    return () => {
      unsubscribeFromDevice?.();
      unsubscribeFromAirplaneMode();
    };
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.isAirplaneMode = isAirplaneMode;
    this.listeners.notifyAll(!isAirplaneMode);
  }

  interceptRequests(http: AxiosInstance): AxiosInstance {
    http.interceptors.request.use((config) => {
      if (this.isAirplaneMode) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      if (this.analysisFixture !== null) {
        config.headers.set('x-analysis-fixture', this.analysisFixture);
      }
      return config;
    });
    return http;
  }
}

import { AxiosError, type AxiosInstance } from 'axios';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

/** Adds an airplane mode, and selects the analysis stand-in's fixture. */
export class SimulatedNetwork implements NetworkMonitor {
  /** Null selects the real analyzer. */
  analysisFixture: string | null = null;
  private isAirplaneMode = false;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly deviceNetwork?: NetworkMonitor) {}

  async isConnected(): Promise<boolean> {
    return !this.isAirplaneMode && (this.deviceNetwork?.isConnected() ?? true);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    const unsubscribeFromDevice = this.deviceNetwork?.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromDevice?.();
      this.listeners.delete(listener);
    };
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.isAirplaneMode = isAirplaneMode;
    this.listeners.forEach((listener) => listener(!isAirplaneMode));
  }

  interceptRequests(http: AxiosInstance): AxiosInstance {
    http.interceptors.request.use((config) => {
      if (this.isAirplaneMode)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (this.analysisFixture !== null)
        config.headers.set('x-analysis-fixture', this.analysisFixture);
      return config;
    });
    return http;
  }
}

/** The operating system's view of connectivity. A request can still fail while it reports true. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Returns the function that removes the listener. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

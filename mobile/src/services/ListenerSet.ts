export class ListenerSet<TValue = void> {
  private readonly listeners = new Set<(value: TValue) => void>();

  /** Returns the function that removes listener. */
  readonly subscribe = (listener: (value: TValue) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  notifyAll(value: TValue): void {
    this.listeners.forEach((listener) => listener(value));
  }

  removeAll(): void {
    this.listeners.clear();
  }
}

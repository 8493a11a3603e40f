import {
  INITIAL_STETHOSCOPE_STATE,
  type StethoscopeInput,
  type StethoscopeState,
} from './Stethoscope';

type Connection = 'none' | 'pending' | 'verified';
type StateListener = (state: StethoscopeState) => void;

/** Holds a StethoscopeState and derives its status, so that every implementation agrees on it. */
export class StethoscopeStateStore {
  private state = INITIAL_STETHOSCOPE_STATE;
  private connection: Connection = 'none';
  private readonly listeners = new Set<StateListener>();

  readonly getState = (): StethoscopeState => this.state;

  readonly subscribe = (listener: StateListener): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  getConnectedInputId(): string | null {
    return this.connection === 'verified' ? this.state.inputId : null;
  }

  setConnecting(): void {
    this.connection = 'pending';
    this.updateState({ batteryPct: null });
  }

  setConnected({ id, name }: StethoscopeInput): void {
    this.connection = 'verified';
    this.updateState({ inputId: id, deviceName: name });
  }

  setDisconnected(): void {
    this.connection = 'none';
    this.updateState({ batteryPct: null });
  }

  updateState(changes: Partial<Omit<StethoscopeState, 'status'>>): void {
    const { isSearching = this.state.isSearching } = changes;
    const nextState = { ...this.state, ...changes, status: this.deriveStatus(isSearching) };
    if (JSON.stringify(nextState) === JSON.stringify(this.state)) return;
    this.state = nextState;
    for (const listener of this.listeners) listener(this.state);
  }

  private deriveStatus(isSearching: boolean): StethoscopeState['status'] {
    if (this.connection === 'verified') return 'connected';
    return isSearching || this.connection === 'pending' ? 'searching' : 'disconnected';
  }
}

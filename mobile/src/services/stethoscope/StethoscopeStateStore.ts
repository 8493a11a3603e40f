import {
  INITIAL_STETHOSCOPE_STATE,
  type StethoscopeInput,
  type StethoscopeState,
} from './Stethoscope';

type StateListener = (state: StethoscopeState) => void;

/** Holds a StethoscopeState and derives its status, so that every implementation agrees on it. */
export class StethoscopeStateStore {
  private state = INITIAL_STETHOSCOPE_STATE;
  private isVerified = false;
  private readonly listeners = new Set<StateListener>();

  readonly getState = (): StethoscopeState => this.state;

  readonly subscribe = (listener: StateListener): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  getConnectedInputId(): string | null {
    return this.isVerified ? this.state.inputId : null;
  }

  setConnecting(pendingInputId: string): void {
    this.isVerified = false;
    this.updateState({ pendingInputId, batteryPct: null });
  }

  setConnected({ id, name }: StethoscopeInput): void {
    this.isVerified = true;
    this.updateState({ inputId: id, pendingInputId: null, deviceName: name });
  }

  setDisconnected(): void {
    this.isVerified = false;
    this.updateState({ pendingInputId: null, batteryPct: null });
  }

  updateState(changes: Partial<Omit<StethoscopeState, 'status'>>): void {
    const fields = { ...this.state, ...changes };
    const nextState = { ...fields, status: this.deriveStatus(fields) };
    if (JSON.stringify(nextState) === JSON.stringify(this.state)) return;
    this.state = nextState;
    for (const listener of this.listeners) listener(this.state);
  }

  private deriveStatus({
    isSearching,
    pendingInputId,
  }: StethoscopeState): StethoscopeState['status'] {
    if (this.isVerified) return 'connected';
    return isSearching || pendingInputId !== null ? 'searching' : 'disconnected';
  }
}

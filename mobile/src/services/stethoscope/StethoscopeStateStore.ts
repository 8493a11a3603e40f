import { isSameValue } from '@thrum/core/sync';
import { ListenerSet } from '../ListenerSet';
import {
  INITIAL_STETHOSCOPE_STATE,
  type StethoscopeInput,
  type StethoscopeState,
} from './Stethoscope';

/** Holds a StethoscopeState and derives its status, so that every implementation agrees on it. */
export class StethoscopeStateStore {
  private state = INITIAL_STETHOSCOPE_STATE;
  private isVerified = false;
  private readonly listeners = new ListenerSet<StethoscopeState>();

  readonly getState = (): StethoscopeState => this.state;

  readonly subscribe = this.listeners.subscribe;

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
    if (isSameValue(nextState, this.state)) return;
    this.state = nextState;
    this.listeners.notifyAll(this.state);
  }

  private deriveStatus({
    isSearching,
    pendingInputId,
  }: StethoscopeState): StethoscopeState['status'] {
    if (this.isVerified) return 'connected';
    return isSearching || pendingInputId !== null ? 'searching' : 'disconnected';
  }
}

import { ListenerSet } from '@/services/ListenerSet';
import type {
  Stethoscope,
  StethoscopeState,
  StreamListener,
} from '@/services/stethoscope/Stethoscope';
import { FAKE_INPUT } from './FakeStethoscope';

/** Adds the fake's input to a real stethoscope's list, and delegates to the one last chosen. */
export class CompositeStethoscope implements Stethoscope {
  private readonly real: Stethoscope;
  private readonly fake: Stethoscope;
  private readonly listeners = new ListenerSet<StethoscopeState>();
  private selected: Stethoscope;
  private state: StethoscopeState;

  constructor(real: Stethoscope, fake: Stethoscope) {
    this.real = real;
    this.fake = fake;
    this.selected = real;
    this.state = this.mergeStates();
    real.subscribe(() => this.publishState());
    fake.subscribe(() => this.publishState());
  }

  readonly getState = (): StethoscopeState => this.state;

  readonly subscribe = this.listeners.subscribe;

  async searchInputs(): Promise<void> {
    await Promise.all([this.real.searchInputs(), this.fake.searchInputs()]);
  }

  connectInput(inputId: string): Promise<boolean> {
    this.selected = inputId === FAKE_INPUT.id ? this.fake : this.real;
    const connection = this.selected.connectInput(inputId);
    this.publishState();
    return connection;
  }

  startStream(listener: StreamListener): () => void {
    return this.selected.startStream(listener);
  }

  waitUntilInactive(): Promise<void> {
    return this.selected.waitUntilInactive();
  }

  private mergeStates(): StethoscopeState {
    const states = [this.real.getState(), this.fake.getState()];
    return {
      ...this.selected.getState(),
      inputs: states.flatMap((state) => state.inputs),
      isSearching: states.some((state) => state.isSearching),
      isBluetoothOff: states.some((state) => state.isBluetoothOff),
      nearbyDeviceNames: states.flatMap((state) => state.nearbyDeviceNames),
    };
  }

  private publishState(): void {
    this.state = this.mergeStates();
    this.listeners.notifyAll(this.state);
  }
}

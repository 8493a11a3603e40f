import { ListenerSet } from '@/services/ListenerSet';
import type {
  Stethoscope,
  StethoscopeState,
  StreamListener,
} from '@/services/stethoscope/Stethoscope';
import { FAKE_INPUT } from './FakeStethoscope';

/** Adds the fake's input to a real stethoscope's list, and delegates to the one last chosen. */
export class CompositeStethoscope implements Stethoscope {
  private readonly realStethoscope: Stethoscope;
  private readonly fakeStethoscope: Stethoscope;
  private readonly listeners = new ListenerSet<StethoscopeState>();
  private selectedStethoscope: Stethoscope;
  private state: StethoscopeState;

  constructor(realStethoscope: Stethoscope, fakeStethoscope: Stethoscope) {
    this.realStethoscope = realStethoscope;
    this.fakeStethoscope = fakeStethoscope;
    this.selectedStethoscope = realStethoscope;
    this.state = this.mergeStates();
    realStethoscope.subscribe(() => this.publishState());
    fakeStethoscope.subscribe(() => this.publishState());
  }

  readonly getState = (): StethoscopeState => this.state;

  readonly subscribe = this.listeners.subscribe;

  async searchInputs(): Promise<void> {
    await Promise.all([this.realStethoscope.searchInputs(), this.fakeStethoscope.searchInputs()]);
  }

  connectInput(inputId: string): Promise<boolean> {
    this.selectedStethoscope =
      inputId === FAKE_INPUT.id ? this.fakeStethoscope : this.realStethoscope;
    const connection = this.selectedStethoscope.connectInput(inputId);
    this.publishState();
    return connection;
  }

  startStream(listener: StreamListener): () => void {
    return this.selectedStethoscope.startStream(listener);
  }

  waitUntilInactive(): Promise<void> {
    return this.selectedStethoscope.waitUntilInactive();
  }

  private mergeStates(): StethoscopeState {
    const states = [this.realStethoscope.getState(), this.fakeStethoscope.getState()];
    return {
      ...this.selectedStethoscope.getState(),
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

import { STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import { MIN_ANALYSIS_SEC, type Site } from '@thrum/core/records';
import type { Interruption } from '@/features/recording/interruptions';
import type { Capture, Recorder } from '@/features/recording/Recorder';
import { ListenerSet } from '@/services/ListenerSet';
import { createPlacementDetector, isChestpieceLifted, measureChestContact } from './chestContact';

type ExamPhase =
  | 'awaitingLift'
  | 'awaitingHeartbeat'
  | 'recording'
  | 'saving'
  | 'saveFailed'
  /** No site remains, but a retake can add one. */
  | 'complete'
  | 'stopped';

export interface ExamState {
  phase: ExamPhase;
  /** The current site, then those still to record. */
  remainingSites: readonly Site[];
  /** Why the last take ended early; null once the next one starts. */
  interruption: Interruption | null;
}

export interface ExamTake {
  site: Site;
  samples: Float32Array;
  isAnalyzable: boolean;
}

interface ExamOptions {
  recorder: Recorder;
  sites: readonly Site[];
  lengthSec: number;
  /** Resolves to whether the take was stored; never rejects. */
  saveTake(take: ExamTake): Promise<boolean>;
  /** Resolves when the cue has ended. The input is inactive while it runs. */
  playCue(): Promise<void>;
}

/** Records one site after another. Each starts on a heartbeat heard since the chestpiece moved. */
export class GuidedExam {
  private readonly options: ExamOptions;
  private readonly listeners = new ListenerSet();
  private state: ExamState;
  /** The site that was last recorded or skipped, until the chestpiece has left it. */
  private position: { site: Site; hasMoved(): boolean } | null = null;
  private unsavedTake: ExamTake | null = null;
  private isSkipRequested = false;
  private isStopRequested = false;

  constructor(options: ExamOptions) {
    this.options = options;
    this.state = { phase: 'awaitingHeartbeat', remainingSites: options.sites, interruption: null };
  }

  readonly getState = (): ExamState => this.state;

  readonly subscribe = this.listeners.subscribe;

  /** Follows the recorder's input. Returns the function that stops following it. */
  followInput(): () => void {
    return this.options.recorder.subscribe(() => this.handleInput());
  }

  /** Takes the user's word that the chestpiece is on the current site. */
  startSite(): void {
    if (this.isWaiting()) void this.recordSite();
  }

  /** Discards a take in progress. */
  skipSite(): void {
    const { recorder } = this.options;
    if (this.isWaiting()) {
      const [site, ...laterSites] = this.state.remainingSites;
      this.position ??= { site, hasMoved: createPlacementDetector(recorder) };
      this.awaitSites(laterSites);
    } else if (this.state.phase === 'recording') {
      this.isSkipRequested = true;
      recorder.stopCapture();
    }
  }

  /** Records site again, directly after the current one. */
  queueRetake(site: Site): void {
    const { remainingSites } = this.state;
    if (remainingSites.length === 0) return this.awaitSites([site]);
    if (remainingSites.includes(site)) return;
    const [currentSite, ...laterSites] = remainingSites;
    this.updateState({ remainingSites: [currentSite, site, ...laterSites] });
  }

  /** Keeps a take in progress if it is long enough to analyze. */
  stopExam(): void {
    this.isStopRequested = true;
    if (this.state.phase === 'recording') this.options.recorder.stopCapture();
    else if (this.isWaiting() || this.state.phase === 'complete') this.awaitSites([]);
  }

  async retrySave(): Promise<void> {
    const take = this.unsavedTake;
    if (take && (await this.options.saveTake(take))) this.advancePastTake(take);
  }

  /** Does not repeat the take's site, because its cue has told the user to move the chestpiece. */
  discardUnsavedTake(): void {
    if (this.unsavedTake) this.advancePastTake(this.unsavedTake);
  }

  private isWaiting(): boolean {
    return this.state.phase === 'awaitingLift' || this.state.phase === 'awaitingHeartbeat';
  }

  private handleInput(): void {
    const { recorder } = this.options;
    if (this.position?.hasMoved()) {
      this.position = null;
      if (this.isWaiting()) this.awaitSites(this.state.remainingSites);
    } else if (this.state.phase === 'awaitingHeartbeat' && recorder.getState().heartRateBpm) {
      void this.recordSite();
    }
  }

  private async recordSite(): Promise<void> {
    const { recorder, lengthSec } = this.options;
    const [site] = this.state.remainingSites;
    this.position = null;
    this.updateState({ phase: 'recording', interruption: null });
    const capture = await recorder.captureAudio(lengthSec);
    const contact = measureChestContact(recorder.inputBuffer, capture.samples);
    this.position = { site, hasMoved: () => isChestpieceLifted(recorder.inputBuffer, contact) };
    if (this.isSkipRequested) {
      this.isSkipRequested = false;
      this.awaitSites(this.state.remainingSites.slice(1));
    } else {
      await this.finishTake(site, capture);
    }
  }

  private async finishTake(site: Site, { samples, interruption }: Capture): Promise<void> {
    const { recorder, saveTake, playCue } = this.options;
    const isAnalyzable = samples.length >= MIN_ANALYSIS_SEC * STORED_SAMPLE_RATE_HZ;
    const take = { site, samples, isAnalyzable };
    const shouldSave = isAnalyzable || (interruption !== undefined && samples.length > 0);
    this.updateState({ phase: 'saving', interruption: interruption ?? null });

    const savePromise = shouldSave ? saveTake(take) : Promise.resolve(true);
    // The cue means "move on", so a site that must be repeated has none.
    if (isAnalyzable && !this.isStopRequested) {
      // The input also waits for the save, because drawing the live trace delays each query.
      await recorder.runWithoutInput(() => Promise.all([playCue(), savePromise]));
    }
    if (await savePromise) return this.advancePastTake(take);
    this.unsavedTake = take;
    this.updateState({ phase: 'saveFailed' });
  }

  private advancePastTake({ isAnalyzable }: ExamTake): void {
    this.unsavedTake = null;
    this.awaitSites(this.state.remainingSites.slice(isAnalyzable ? 1 : 0));
  }

  private awaitSites(remainingSites: readonly Site[]): void {
    if (this.isStopRequested) return this.updateState({ phase: 'stopped', remainingSites: [] });
    if (remainingSites.length === 0) return this.updateState({ phase: 'complete', remainingSites });
    this.options.recorder.resetHeartbeat();
    const needsLift = this.position !== null && this.position.site !== remainingSites[0];
    this.updateState({ phase: needsLift ? 'awaitingLift' : 'awaitingHeartbeat', remainingSites });
  }

  private updateState(changes: Partial<ExamState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.notifyAll();
  }
}

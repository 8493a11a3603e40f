import { Platform } from 'react-native';
import { audioRoute } from '../../../modules/audio-route';
import { logError } from '../diagnostics/log';

/** The system's route to one input. A Bluetooth link takes seconds to open, so it can be kept. */
export class InputLink {
  private inputId: string | null = null;
  private closeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to whether the system accepted the request. A kept link to inputId stays open. */
  async openLink(inputId: string, sampleRateHz: number): Promise<boolean> {
    clearTimeout(this.closeTimer);
    if (this.inputId !== inputId) await this.closeLink();
    this.inputId = inputId;
    const selection = audioRoute.selectInput(inputId, sampleRateHz);
    if (Platform.OS === 'ios') return selection;
    // Some manufacturers throw from setCommunicationDevice and still support the older API.
    const isAccepted = await selection.catch((error) => logError('select input', error));
    return isAccepted === true || audioRoute.selectScoInput(inputId);
  }

  /** Closes the link after holdMs, or at once on iOS, where it ends with the audio session. */
  async releaseLink(holdMs: number): Promise<void> {
    if (holdMs === 0 || Platform.OS === 'ios') return this.closeLink();
    clearTimeout(this.closeTimer);
    this.closeTimer = setTimeout(() => this.closeLink(), holdMs);
  }

  private async closeLink(): Promise<void> {
    if (this.inputId === null) return;
    this.inputId = null;
    await audioRoute.releaseInput().catch((error) => logError('release input', error));
  }
}

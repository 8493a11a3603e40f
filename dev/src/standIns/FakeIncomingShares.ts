import type { IncomingFiles, IncomingShares, PickedFile } from '@/services/Services';
import { ListenerSet } from '@/services/ListenerSet';

export function createIncomingFiles(files: PickedFile[], deleteCopies = () => {}): IncomingFiles {
  return {
    files: files.map(({ name, bytes }) => ({
      name,
      byteCount: bytes.length,
      readBytes: async () => bytes,
    })),
    deleteCopies,
  };
}

export class FakeIncomingShares implements IncomingShares {
  private readonly shares = new Set<IncomingFiles>();
  private readonly listeners = new ListenerSet();

  readonly subscribe = this.listeners.subscribe;

  async listShares(): Promise<IncomingFiles[]> {
    return [...this.shares];
  }

  /** Acts as another app that shares files with Thrum. */
  shareFiles(files: PickedFile[]): void {
    const share = createIncomingFiles(files, () => this.shares.delete(share));
    this.shares.add(share);
    this.listeners.notifyAll();
  }
}

import type { Services } from '@/services/Services';

/** What the browser preview exposes to end-to-end tests and the console, as window.thrum. */
export interface PreviewApi {
  services: Services;
  /** Opens a file chooser, and hands its files to the app as another app's share. */
  shareFiles(): Promise<void>;
  setControl(label: string, option: string): void;
}

declare global {
  interface Window {
    thrum: PreviewApi;
  }
}

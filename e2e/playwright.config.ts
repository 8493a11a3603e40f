import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/src/tooling/findChromium';

const [width, height] = (process.env.VIEWPORT ?? '390x844').split('x').map(Number);

export default defineConfig({
  globalSetup: './support/startServers.ts',
  fullyParallel: true,
  // A flow spends about a quarter of its time waiting, so three workers fill two cores.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width, height },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'tests' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
});

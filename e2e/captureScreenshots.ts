import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { resolveOutputDirectory } from './support/resolveOutputDirectory';

const outputDirectory = resolveOutputDirectory(
  'npm run capture-screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]',
);
const playwrightArguments = process.argv.slice(3);

const { status } = spawnSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('@playwright/test/cli'),
    'test',
    `--config=${join(import.meta.dirname, 'playwright.config.ts')}`,
    '--project=screenshots',
    ...playwrightArguments,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory } },
);
process.exitCode = status ?? 1;

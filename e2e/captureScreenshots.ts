import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('@playwright/test/cli'),
    'test',
    `--config=${join(import.meta.dirname, 'playwright.config.ts')}`,
    '--project=screenshots',
    ...playwrightArguments,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) } },
);
process.exitCode = status ?? 1;

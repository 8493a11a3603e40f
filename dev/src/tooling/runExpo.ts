import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const require = createRequire(import.meta.url);
const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');

/** Files that public/index.html and public/preview.css load from /vendor. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
];

/** The Expo CLI calls Promise.withResolvers, which Node 20 lacks. */
const NODE_ARGUMENTS = ['--import', '@ungap/with-resolvers', require.resolve('expo/bin/cli')];

/** Runs the Expo CLI on the development entry point, with no call to Expo's servers. */
export function runExpo(commandArguments: string[]): ChildProcess {
  for (const file of VENDOR_FILES) {
    cpSync(require.resolve(file), join(PROJECT_DIRECTORY, 'public/vendor', basename(file)));
  }
  return spawn(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

import { resolve } from 'node:path';

/** Returns the command's first argument as an absolute path, or prints usage and exits with 2. */
export function resolveOutputDirectory(usage: string): string {
  const directory = process.argv.at(2);
  if (directory === undefined) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  // npm runs scripts in the repository root and reports the caller's directory as INIT_CWD.
  return resolve(process.env.INIT_CWD ?? '', directory);
}

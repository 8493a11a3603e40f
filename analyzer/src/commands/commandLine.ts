import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

/** npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Returns the command's only argument as an absolute path, or throws usage. */
export function parsePathArgument(usage: string): string {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(usage);
  }
  return resolveArgumentPath(positionals[0]);
}

/** Reports a failure of command as its message and exit code 2. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 2;
  }
}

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

/** Prints usage for --help. Otherwise runs command, and reports its failure with exit code 2. */
export async function runCommand(usage: string, command: () => Promise<void>): Promise<void> {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    strict: false,
  });
  if (values.help) {
    console.log(usage);
    return;
  }
  // A worker's output is piped to stdout, which makes a closed pipe, as with `| head`, an error.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  try {
    await command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 2;
  }
}

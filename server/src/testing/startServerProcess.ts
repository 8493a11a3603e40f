import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

/** As in `npm start`. */
const NODE_ARGUMENTS = ['--max-semi-space-size=2', '--heap-growing-percent=30', '--import', 'tsx'];
const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Set when the environment has METRICS_PORT. */
  metricsUrl?: string;
  processId: number;
  /** Sends signal and returns the exit code, which is null when the signal ended the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, MAIN_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  let metricsUrl: string | undefined;
  const url = await new Promise<string>((resolve, reject) => {
    exitCode.then(
      (code) => reject(new Error(`the server exited with code ${code} before listening`)),
      reject,
    );
    createInterface(child.stdout).on('line', (line) => {
      metricsUrl ??= /metrics at (http:[^"]+)/.exec(line)?.[1];
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  return {
    url,
    metricsUrl,
    processId: Number(child.pid),
    stopProcess: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}

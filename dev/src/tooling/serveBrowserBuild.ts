import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './runExpo';

/** Metro limits this to the number of cores. Its default uses only one of two cores. */
const MAX_WORKER_COUNT = 4;

interface StaticServer {
  url: string;
  close(): Promise<void>;
}

/** Exports an optimized browser preview and serves it on a free loopback port. */
export async function serveBrowserBuild(): Promise<StaticServer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'thrum-preview-'));
  const exportProcess = runExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    String(MAX_WORKER_COUNT),
    '--output-dir',
    outputDirectory,
  ]);
  const [exitCode] = await once(exportProcess, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

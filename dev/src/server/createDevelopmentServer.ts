import cors from '@fastify/cors';
import { APP_REDIRECT_URI, REVISION_HEADER } from '@thrum/core/api';
import { createAnalyzerPool } from '@thrum/analyzer/pool';
import { createServer } from '@thrum/server';
import type { FastifyInstance } from 'fastify';
import { API_PORT } from '../ports';
import { sendAnalysisFixture } from './analysisStandIn';

const ANALYZER_WORKER_COUNT = 2;

/** Returns the real server with the analysis stand-in, accepting the browser preview at previewUrls. */
export function createDevelopmentServer(
  databaseUrl: string,
  previewUrls: string[],
): Promise<FastifyInstance> {
  return createServer({
    receiptSecret: 'development',
    databaseUrl,
    publicUrl: `http://localhost:${API_PORT}`,
    analyzer: createAnalyzerPool(ANALYZER_WORKER_COUNT),
    redirectUris: [APP_REDIRECT_URI, ...previewUrls],
    rateLimits: { signUpsPerAddress: 10_000 },
    logger: { level: 'warn' },
    async registerPlugins(server) {
      await server.register(cors, {
        origin: previewUrls,
        methods: ['GET', 'POST', 'PUT', 'DELETE'],
        exposedHeaders: ['x-audio-truncated', REVISION_HEADER],
        maxAge: 3600,
      });
      server.addHook('preHandler', sendAnalysisFixture);
    },
  });
}

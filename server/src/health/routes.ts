import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createDatabaseOutageError } from '../http/errorHandler';

const HEALTH_TIMEOUT_MS = 2_000;

export const healthRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server and its database answer',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      const timeout = setTimeout(HEALTH_TIMEOUT_MS, null, { ref: false });
      const result = await Promise.race([server.database.execute(sql`select 1`), timeout]);
      if (result === null) throw createDatabaseOutageError();
      return { status: 'ok' as const };
    },
  );
};

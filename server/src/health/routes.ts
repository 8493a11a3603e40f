import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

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
      await server.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};

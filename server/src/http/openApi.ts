import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@thrum/core/api';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import packageJson from '../../package.json' with { type: 'json' };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Replaces schema.body in the document, for a route whose handler validates the body. */
    documentedBody?: ZodType;
  }
}

/** Serves GET /openapi.json, generated from the schemas of the routes registered after this call. */
export async function registerOpenApi(server: FastifyInstance, publicUrl: string): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Thrum', version: packageJson.version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform: (operation) => {
      const { schema = {}, route } = operation;
      const body = route.config?.documentedBody ?? schema.body;
      const response = { default: errorResponseSchema, ...(schema.response as object) };
      return jsonSchemaTransform({ ...operation, schema: { ...schema, body, response } });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

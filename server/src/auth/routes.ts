import formBody from '@fastify/formbody';
import { sessionResponseSchema } from '@thrum/core/api';
import type { FastifyError } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { handleError } from '../http/errorHandler';
import { AuthorizationServer, tokenRequestSchema } from './AuthorizationServer';
import { publicPageRoutes } from './pages/publicPageRoutes';
import type { Operator } from './pages/renderPrivacyPage';
import { signInPageRoutes } from './pages/signInPageRoutes';
import { deleteSession, getBearerToken } from './sessions';

interface AuthOptions {
  redirectUris: string[];
  isSignUpClosed: boolean;
  operator: Operator;
}

export const authRoutes: FastifyPluginAsyncZod<AuthOptions> = async (
  server,
  { redirectUris, isSignUpClosed, operator },
) => {
  const authorizationServer = new AuthorizationServer(server.database, redirectUris);
  await server.register(formBody);
  await server.register(signInPageRoutes, { authorizationServer, isSignUpClosed });
  await server.register(publicPageRoutes, { operator });

  server.post(
    '/auth/session',
    {
      schema: {
        summary: 'Exchange an authorization code for a session token',
        security: [],
        consumes: ['application/x-www-form-urlencoded', 'application/json'],
        body: tokenRequestSchema,
        response: { 200: sessionResponseSchema },
      },
      // OAuth clients read error and error_description (RFC 6749, section 5.2).
      errorHandler: (error: FastifyError, request, reply) => {
        const { code, message } = handleError(error, request, reply);
        return { code, message, error: code, error_description: message };
      },
    },
    async (request) => ({
      access_token: await authorizationServer.exchangeCode(request.body),
      token_type: 'Bearer' as const,
    }),
  );

  server.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteSession(server.database, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};

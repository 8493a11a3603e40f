import { inviteRequestSchema, inviteSchema, memberListSchema } from '@thrum/core/api';
import { idSchema } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireMember } from '../me/profile';
import { listLostRevisions } from '../sync/syncQueries';
import { runClinicTransaction } from './clinicLock';
import { createInvite } from './invites';
import { listMembers, removeMember } from './members';

export const clinicRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get(
    '/clinic/members',
    { schema: { summary: 'List the members of the clinic', response: { 200: memberListSchema } } },
    async ({ profile }) => {
      const { clinicId } = requireMember(profile);
      const [members, lostRevisions] = await Promise.all([
        listMembers(database, clinicId),
        listLostRevisions(database, clinicId),
      ]);
      return { members, lostRevisions };
    },
  );

  server.delete(
    '/clinic/members/:id',
    {
      schema: {
        summary: 'Remove a member and revoke their sessions',
        params: z.object({ id: idSchema }),
        response: { 204: z.undefined() },
      },
    },
    async ({ profile, params }, reply) => {
      await runClinicTransaction(database, requireMember(profile), (transaction, user) =>
        removeMember(transaction, user, params.id),
      );
      return reply.code(204).send();
    },
  );

  server.post(
    '/clinic/invites',
    {
      schema: {
        summary: 'Create a single-use invite code',
        body: inviteRequestSchema,
        response: { 200: inviteSchema },
      },
    },
    async ({ profile, body }) =>
      runClinicTransaction(database, requireMember(profile), (transaction, user) =>
        createInvite(transaction, user, body.role),
      ),
  );
};

import {
  activityPageSchema,
  activityQuerySchema,
  clinicSchema,
  clinicUpdateSchema,
  inviteListSchema,
  inviteRequestSchema,
  inviteSchema,
  memberListSchema,
  memberUpdateSchema,
} from '@thrum/core/api';
import { clinicMemberSchema, idSchema } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireMember } from '../me/profile';
import { listLostRevisions } from '../sync/revisions';
import { listActivities } from './activity';
import { runClinicTransaction } from './clinicLock';
import { getClinic, updateClinic } from './clinics';
import { createInvite, listOpenInvites, revokeInvite } from './invites';
import { listFormerMembers, listMembers, removeMember, updateMember } from './members';

export const clinicRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.put(
    '/clinic',
    {
      schema: {
        summary: 'Change the name or settings of the clinic',
        body: clinicUpdateSchema,
        response: { 200: clinicSchema },
      },
    },
    async ({ profile, body }) =>
      runClinicTransaction(database, requireMember(profile), (transaction, user) =>
        updateClinic(transaction, user, body),
      ),
  );

  server.get(
    '/clinic/members',
    { schema: { summary: 'Get the clinic and its members', response: { 200: memberListSchema } } },
    async ({ profile }) => {
      const { clinicId } = requireMember(profile);
      return {
        clinic: await getClinic(database, clinicId),
        members: await listMembers(database, clinicId),
        formerMembers: await listFormerMembers(database, clinicId),
        lostRevisions: await listLostRevisions(database, clinicId),
        serverTime: new Date().toISOString(),
      };
    },
  );

  server.put(
    '/clinic/members/:id',
    {
      schema: {
        summary: 'Change the role of a member, or make them the creator',
        params: z.object({ id: idSchema }),
        body: memberUpdateSchema,
        response: { 200: clinicMemberSchema },
      },
    },
    async ({ profile, params, body }) =>
      runClinicTransaction(database, requireMember(profile), (transaction, user) =>
        updateMember(transaction, user, params.id, body),
      ),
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

  server.get(
    '/clinic/invites',
    { schema: { summary: 'List the unused invites', response: { 200: inviteListSchema } } },
    async ({ profile }) => ({ invites: await listOpenInvites(database, requireMember(profile)) }),
  );

  server.delete(
    '/clinic/invites/:id',
    {
      schema: {
        summary: 'Revoke an invite',
        params: z.object({ id: z.uuid() }),
        response: { 204: z.undefined() },
      },
    },
    async ({ profile, params }, reply) => {
      await runClinicTransaction(database, requireMember(profile), (transaction, user) =>
        revokeInvite(transaction, user, params.id),
      );
      return reply.code(204).send();
    },
  );

  server.get(
    '/clinic/activity',
    {
      schema: {
        summary: 'List deletions, reviews and membership changes',
        querystring: activityQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    async ({ profile, query }) => listActivities(database, requireMember(profile), query.before),
  );
};

import {
  secondOpinionLinkSchema,
  secondOpinionListSchema,
  secondOpinionRequestSchema,
  type Profile,
} from '@thrum/core/api';
import { canReviewVisits } from '@thrum/core/clinical';
import type { User } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runClinicTransaction } from '../clinic/clinicLock';
import { assertCanManageClinic } from '../clinic/clinics';
import { HttpError } from '../http/HttpError';
import { requireMember } from '../me/profile';
import { createSecondOpinion, listSecondOpinions, revokeSecondOpinion } from './secondOpinions';

function requireManager(profile: Profile): User {
  const user = requireMember(profile);
  assertCanManageClinic(user);
  return user;
}

export const secondOpinionRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.post(
    '/second-opinions',
    {
      schema: {
        summary: 'Create a link to one visit',
        body: secondOpinionRequestSchema,
        response: { 201: secondOpinionLinkSchema },
      },
    },
    async ({ profile, body }, reply) => {
      const { token, ...link } = await runClinicTransaction(
        database,
        requireMember(profile),
        (transaction, user) => {
          if (!canReviewVisits(user))
            throw new HttpError(403, 'forbidden', 'caller must have role vet');
          return createSecondOpinion(transaction, user, body);
        },
      );
      return reply.code(201).send({ ...link, path: `/opinion/${token}` });
    },
  );

  server.get(
    '/second-opinions',
    {
      schema: {
        summary: 'List the clinic’s open links',
        response: { 200: secondOpinionListSchema },
      },
    },
    async ({ profile }) => ({
      secondOpinions: await listSecondOpinions(database, requireManager(profile).clinicId),
    }),
  );

  server.delete(
    '/second-opinions/:id',
    { schema: { summary: 'Revoke a link', params: z.object({ id: z.uuid() }) } },
    async ({ profile, params }, reply) => {
      await revokeSecondOpinion(database, requireManager(profile).clinicId, params.id);
      return reply.code(204).send();
    },
  );
};
